import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import {
  formatOdometer,
  formatUnitNumber,
  formatVehicleName,
  formatVehicleSelection,
} from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";
import { useVehicles } from "@/hooks/vehicles/use-vehicles";
import { joinDetails } from "@/utils/text";

import { NewVehicleSheet } from "./new-vehicle-sheet";

interface VehiclePickerFieldProps<TValues extends FieldValues, TParsed> extends EntityPickerProps<
  TValues,
  TParsed
> {
  /** The owner of the listed vehicles. The field is hidden while this is blank. */
  clientId: string;
  label?: string;
}

/** Picks or creates a client's vehicles: one if the value is an id, several if it is an id array. */
export function VehiclePickerField<TValues extends FieldValues, TParsed>({
  clientId,
  label = "Vehicle",
  ...fieldProps
}: VehiclePickerFieldProps<TValues, TParsed>) {
  const value: string | string[] = useWatch(fieldProps);
  const vehicleIds = [value].flat().filter(Boolean);
  const { data: firstVehicle } = useRecord("vehicle", vehicleIds.at(0));

  function useVehicleOptions(search: string) {
    return useVehicles({ clientId, search });
  }

  if (!clientId) return null;

  return (
    <PickerField
      {...fieldProps}
      clearable
      label={label}
      placeholder="Choose a vehicle"
      selectionLabel={formatVehicleSelection(vehicleIds.length, firstVehicle?.data)}
      useOptions={useVehicleOptions}
      getOption={({ id, data, currentOdometer }) => ({
        id,
        title: formatVehicleName(data),
        subtitle: joinDetails([
          formatUnitNumber(data.unitNumber),
          data.plate,
          formatOdometer(currentOdometer),
        ]),
      })}
      create={{
        label: "New vehicle",
        renderSheet: ({ onCreated, onClose }) => (
          <NewVehicleSheet
            clientId={clientId}
            onClose={onClose}
            onCreated={({ id }) => onCreated(id)}
          />
        ),
      }}
    />
  );
}
