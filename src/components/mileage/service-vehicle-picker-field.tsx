import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import { getYear } from "@/domain/dates";
import type { ServiceVehicle } from "@/domain/entities";
import { useRecord } from "@/hooks/database/use-record";
import { useActiveServiceVehicles } from "@/hooks/mileage/use-service-vehicles";
import { useToday } from "@/hooks/time/use-today";

import { ServiceVehicleSheet } from "./service-vehicle-sheet";

/** Picks a service vehicle or creates one. The field's value is the vehicle's id, or "". */
export function ServiceVehiclePickerField<TValues extends FieldValues, TParsed>(
  fieldProps: EntityPickerProps<TValues, TParsed>,
) {
  const year = getYear(useToday());
  const vehicleId: string = useWatch(fieldProps);
  const { data: selectedVehicle } = useRecord("serviceVehicle", vehicleId);

  return (
    <PickerField<TValues, TParsed, ServiceVehicle>
      {...fieldProps}
      label="Service vehicle"
      placeholder="The vehicle you drove"
      selectionLabel={selectedVehicle?.data.name}
      useOptions={useActiveServiceVehicles}
      getOption={({ id, data }) => ({ id, title: data.name, subtitle: data.plate })}
      create={{
        label: "New service vehicle",
        renderSheet: ({ search, onCreated, onClose }) => (
          <ServiceVehicleSheet
            year={year}
            defaultName={search}
            onSaved={({ id }) => onCreated(id)}
            onClose={onClose}
          />
        ),
      }}
    />
  );
}
