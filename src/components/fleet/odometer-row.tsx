import { useState } from "react";
import { useWatch } from "react-hook-form";

import { OdometerField } from "@/components/odometer/odometer-field";
import { Banner } from "@/components/shared/banner";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { ListRow } from "@/components/shared/list-row";
import { parseDecimal } from "@/domain/decimal";
import { type FleetVehicle, formatFleetVehicleName } from "@/domain/jobs/fleet";
import { isImplausibleIncrease } from "@/domain/vehicles/odometer";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { useSaveFleetVehicle } from "@/hooks/fleet/use-fleet";
import { useOdometerHistory } from "@/hooks/odometer/use-odometer-history";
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
        subtitle={
          fleetVehicle.notes ?? (reading ? "For this visit" : "Reading and notes for this visit")
        }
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
  const currentOdometer = useOdometerHistory(vehicle.id).data?.at(0)?.odometer ?? 0;
  const odometerText = useWatch({ control: form.control, name: "odometer" });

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
      {isImplausibleIncrease(currentOdometer, Number(parseDecimal(odometerText))) && (
        <Banner
          tone="warning"
          message="That's far above the last reading. Check for an extra digit."
        />
      )}
      <TextField
        control={form.control}
        name="notes"
        label="Vehicle notes"
        placeholder="Optional"
        preset="multiline"
        hint="Printed for the client."
      />
    </FormSheet>
  );
}
