import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Supplier } from "@/domain/entities";
import { useSaveSupplier } from "@/hooks/inventory/use-suppliers";
import { supplierSchema, toSupplierFormValues } from "@/schemas/inventory-schemas";

interface SupplierSheetProps {
  /** The supplier to edit. Without it the form creates one. */
  supplier?: Supplier;
  defaultName?: string;
  onSaved: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, defaultName, onSaved, onClose }: SupplierSheetProps) {
  const form = useSchemaForm(
    supplierSchema,
    toSupplierFormValues(supplier?.data ?? { name: defaultName }),
  );
  const { control } = form;
  const saveSupplier = useSaveSupplier(supplier?.id);

  return (
    <FormSheet
      title={supplier ? "Edit supplier" : "New supplier"}
      form={form}
      submitLabel="Save supplier"
      onSubmit={async (data) => onSaved(await saveSupplier.mutateAsync(data))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Supplier name" preset="company" />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        preset="phone"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        preset="email"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="website"
        label="Website"
        preset="url"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="Account number, hours, who to ask for"
      />
    </FormSheet>
  );
}
