import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { StockedPart } from "@/domain/inventory/inventory";
import { useSavePart } from "@/hooks/inventory/use-parts";
import { partSchema, toPartFormValues } from "@/schemas/inventory-schemas";

import { PartFields } from "./part-fields";

interface NewPartSheetProps {
  defaultName: string;
  onCreated: (part: StockedPart) => void;
  onClose: () => void;
}

export function NewPartSheet({ defaultName, onCreated, onClose }: NewPartSheetProps) {
  const form = useSchemaForm(partSchema, toPartFormValues({ name: defaultName }));
  const savePart = useSavePart();

  return (
    <FormSheet
      title="New part"
      form={form}
      submitLabel="Save part"
      onSubmit={async (input) => onCreated(await savePart.mutateAsync(input))}
      onClose={onClose}
    >
      <PartFields form={form} isNew />
    </FormSheet>
  );
}
