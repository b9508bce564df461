import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { Blueprint } from "@/domain/entities";
import { useRecord } from "@/hooks/database/use-record";

import { blueprintPickerSource } from "./blueprint-picker-source";

interface BlueprintPickerFieldProps<TValues extends FieldValues, TParsed> extends EntityPickerProps<
  TValues,
  TParsed
> {
  /** Called after the user selects a different blueprint. */
  onSelect?: (blueprint: Blueprint) => void;
}

/** Picks a blueprint. The field's value is the blueprint's id, or "". */
export function BlueprintPickerField<TValues extends FieldValues, TParsed>(
  fieldProps: BlueprintPickerFieldProps<TValues, TParsed>,
) {
  const blueprintId: string = useWatch(fieldProps);
  const { data: selectedBlueprint } = useRecord("blueprint", blueprintId);

  return (
    <PickerField<TValues, TParsed, Blueprint>
      {...fieldProps}
      {...blueprintPickerSource}
      label="Blueprint"
      placeholder="Choose a blueprint"
      clearable
      selectionLabel={selectedBlueprint?.data.title}
    />
  );
}
