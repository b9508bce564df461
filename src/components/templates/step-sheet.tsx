import { Button } from "@/components/shared/button";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { stepSchema } from "@/schemas/blueprint-schema";

interface StepSheetProps {
  text: string;
  onSave: (text: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepSheet({ text, onSave, onRemove, onClose }: StepSheetProps) {
  const form = useSchemaForm(stepSchema, { text });

  return (
    <FormSheet
      title="Edit step"
      form={form}
      submitLabel="Save step"
      onSubmit={(step) => onSave(step.text)}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label="Step" preset="multiline" />
      <Button label="Remove step" variant="destructiveLink" onPress={onRemove} />
    </FormSheet>
  );
}
