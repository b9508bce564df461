import {
  useController,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";

import { ChipRow } from "@/components/shared/chip-row";
import type { IconName } from "@/components/shared/icon";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { TileGroup } from "@/components/shared/tile-group";

import { FieldFrame } from "./field-frame";
import type { FieldProps } from "./field-props";

type ChoiceLayout<TValue> =
  | { variant?: "segments" | "chips"; options: readonly { value: TValue; label: string }[] }
  | { variant: "tiles"; options: readonly { value: TValue; label: string; icon: IconName }[] };

type ChoiceFieldProps<
  TValues extends FieldValues,
  TParsed,
  TName extends FieldPathByValue<TValues, string>,
> = Omit<FieldProps<TValues, TParsed>, "name"> & { name: TName } & ChoiceLayout<
    NoInfer<FieldPathValue<TValues, TName>> & string
  >;

/** One choice among a few options that are all in view. Tiles show no label above them. */
export function ChoiceField<
  TValues extends FieldValues,
  TParsed,
  TName extends FieldPathByValue<TValues, string>,
>({ control, name, label, hint, variant, options }: ChoiceFieldProps<TValues, TParsed, TName>) {
  const { field, fieldState } = useController({ control, name });
  const groupProps = { accessibilityLabel: label, value: field.value, onChange: field.onChange };
  const errorMessage = fieldState.error?.message;

  if (variant === "tiles") {
    return (
      <FieldFrame hint={hint} errorMessage={errorMessage}>
        <TileGroup {...groupProps} options={options} />
      </FieldFrame>
    );
  }

  const Group = variant === "chips" ? ChipRow : SegmentedControl;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Group {...groupProps} options={options} />
    </FieldFrame>
  );
}
