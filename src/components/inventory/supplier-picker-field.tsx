import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { Supplier } from "@/domain/entities";
import { useRecord } from "@/hooks/database/use-record";
import { useSuppliers } from "@/hooks/inventory/use-suppliers";

import { SupplierSheet } from "./supplier-sheet";

interface SupplierPickerFieldProps<TValues extends FieldValues, TParsed> extends EntityPickerProps<
  TValues,
  TParsed
> {
  label?: string;
}

/** Picks a supplier or creates one. The field's value is the supplier's id, or "". */
export function SupplierPickerField<TValues extends FieldValues, TParsed>({
  label = "Supplier",
  ...fieldProps
}: SupplierPickerFieldProps<TValues, TParsed>) {
  const supplierId: string = useWatch(fieldProps);
  const { data: selectedSupplier } = useRecord("supplier", supplierId);

  return (
    <PickerField<TValues, TParsed, Supplier>
      {...fieldProps}
      label={label}
      placeholder="Optional"
      clearable
      selectionLabel={selectedSupplier?.data.name}
      useOptions={useSuppliers}
      getOption={({ id, data }) => ({ id, title: data.name, subtitle: data.phone })}
      create={{
        label: "New supplier",
        renderSheet: ({ search, onCreated, onClose }) => (
          <SupplierSheet
            defaultName={search}
            onSaved={({ id }) => onCreated(id)}
            onClose={onClose}
          />
        ),
      }}
    />
  );
}
