import { type FieldValues, useWatch } from "react-hook-form";

import type { FieldProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { Blueprint } from "@/domain/entities";
import { useRecord } from "@/hooks/database/use-record";

import { blueprintPickerSource } from "./blueprint-picker-source";

interface BlueprintPickerFieldProps<TValues extends FieldValues, TParsed> extends Omit<
  FieldProps<TValues, TParsed, string | string[]>,
  "label"
> {
  label?: string;
  clearable?: boolean;
  /** Called after the user selects a different blueprint. */
  onSelect?: (blueprint: Blueprint) => void;
}

/** Picks a blueprint. The field's value is the blueprint's id, or "". */
export function BlueprintPickerField<TValues extends FieldValues, TParsed>({
  label = "Template",
  clearable = true,
  ...fieldProps
}: BlueprintPickerFieldProps<TValues, TParsed>) {
  const blueprintId: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const { data: selectedBlueprint } = useRecord("blueprint", blueprintId);

  return (
    <PickerField<TValues, TParsed, Blueprint>
      {...fieldProps}
      {...blueprintPickerSource}
      label={label}
      placeholder="Choose a template"
      clearable={clearable}
      selectionLabel={selectedBlueprint?.data.title}
    />
  );
}
