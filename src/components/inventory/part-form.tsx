import { FormScreen } from "@/components/shared/form/form-screen";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Part, PartData } from "@/domain/entities";
import { useSavePart } from "@/hooks/inventory/use-parts";
import { partSchema, toPartFormValues } from "@/schemas/inventory-schemas";

import { PartFields } from "./part-fields";
import { SupplierPickerField } from "./supplier-picker-field";

interface PartFormProps {
  /** The part to edit. Without it the form creates one. */
  part?: Part;
  /** Pre-fills a new part. */
  draft?: Partial<PartData>;
  onSaved: (part: Part) => void;
}

export function PartForm({ part, draft, onSaved }: PartFormProps) {
  const form = useSchemaForm(partSchema, toPartFormValues(part?.data ?? draft));
  const { control } = form;
  const savePart = useSavePart(part?.id);

  return (
    <FormScreen
      title={part ? "Edit part" : "New part"}
      navigationButton="close"
      form={form}
      submitLabel="Save part"
      onSubmit={async (input) => onSaved(await savePart.mutateAsync(input))}
    >
      <PartFields form={form} isNew={!part} />
      <SupplierPickerField control={control} name="supplierId" label="Preferred supplier" />
      <TextField
        control={control}
        name="listingUrl"
        label="Listing link"
        preset="url"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="What it fits, where you keep it"
      />
    </FormScreen>
  );
}
