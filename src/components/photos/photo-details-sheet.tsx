import { toChoiceOptions } from "@/components/shared/choice-options";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Photo } from "@/domain/entities";
import { PHOTO_KIND_LABELS, PHOTO_KINDS, type PhotoInput } from "@/domain/media/photos";
import { useUpdatePhoto } from "@/hooks/photos/use-job-photos";
import { photoSchema } from "@/schemas/photo-schema";

interface PhotoDetailsSheetProps {
  photo: Photo;
  onClose: () => void;
}

const KIND_OPTIONS = toChoiceOptions(PHOTO_KINDS, PHOTO_KIND_LABELS);

export function PhotoDetailsSheet({ photo, onClose }: PhotoDetailsSheetProps) {
  const { kind, caption = "" } = photo.data;
  const form = useSchemaForm(photoSchema, { kind, caption });
  const updatePhoto = useUpdatePhoto(photo.id);

  async function savePhoto(input: PhotoInput) {
    await updatePhoto.mutateAsync(input);
    onClose();
  }

  return (
    <FormSheet
      title="Edit photo"
      form={form}
      submitLabel="Save"
      onSubmit={savePhoto}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="kind" label="Tag" options={KIND_OPTIONS} />
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What does it show?"
        last
      />
    </FormSheet>
  );
}
