import { useState } from "react";

import { OdometerField } from "@/components/odometer/odometer-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { ListRow } from "@/components/shared/list-row";
import { type FleetVehicle, formatFleetVehicleName } from "@/domain/jobs/fleet";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { useSaveFleetVehicle } from "@/hooks/fleet/use-fleet";
import { fleetVehicleSchema } from "@/schemas/job-notes-schema";

interface OdometerRowProps {
  jobId: string;
  fleetVehicle: FleetVehicle;
}

/** The odometer reading and the notes that a job records for one vehicle. */
export function OdometerRow({ jobId, fleetVehicle }: OdometerRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  const reading = formatOdometer(fleetVehicle.odometer ?? 0);

  return (
    <>
      <ListRow
        icon="speed"
        title={reading ? "Odometer" : "Enter odometer"}
        subtitle={fleetVehicle.notes ?? "Reading and notes for this visit"}
        value={reading}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <OdometerSheet
          jobId={jobId}
          fleetVehicle={fleetVehicle}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

interface OdometerSheetProps extends OdometerRowProps {
  onClose: () => void;
}

function OdometerSheet({ jobId, fleetVehicle, onClose }: OdometerSheetProps) {
  const { vehicle, odometer, notes = "" } = fleetVehicle;
  const form = useSchemaForm(fleetVehicleSchema, { odometer: String(odometer ?? ""), notes });
  const saveVehicle = useSaveFleetVehicle({ jobId, vehicleId: vehicle.id });

  return (
    <FormSheet
      form={form}
      title={formatFleetVehicleName(vehicle.data)}
      submitLabel="Save reading"
      onSubmit={(input) => saveVehicle.mutateAsync(input).then(onClose)}
      onClose={onClose}
    >
      <OdometerField
        control={form.control}
        name="odometer"
        vehicleId={vehicle.id}

        autoFocus
      />
      <TextField
        control={form.control}
        name="notes"
        label="Vehicle notes"
        preset="multiline"
        hint="Printed for the client."
      />
    </FormSheet>
  );
}
