import type { FieldValues } from "react-hook-form";

import type { KeyboardFieldProps } from "@/components/shared/form/input-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { useOdometerHistory } from "@/hooks/odometer/use-odometer-history";

interface OdometerFieldProps<TValues extends FieldValues, TParsed> extends Omit<
  KeyboardFieldProps<TValues, TParsed>,
  "label"
> {
  vehicleId: string;
}

/** A new odometer reading. `hint` defaults to the vehicle's current reading. */
export function OdometerField<TValues extends FieldValues, TParsed>({
  vehicleId,
  hint,
  ...fieldProps
}: OdometerFieldProps<TValues, TParsed>) {
  const reading = formatOdometer(useOdometerHistory(vehicleId).data?.at(0)?.odometer ?? 0);

  return (
    <QuantityField
      {...fieldProps}
      label="Odometer"
      suffix="mi"
      hint={hint ?? (reading && `${reading} on file`)}
      integer
    />
  );
}
