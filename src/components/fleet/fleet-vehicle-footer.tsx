import { useAdapters } from "@/adapters/adapters-context";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import type { VehicleProgressStatus } from "@/domain/entities";
import { type FleetVehicle, formatFleetVehicleName } from "@/domain/jobs/fleet";
import { useSetVehicleStatus } from "@/hooks/fleet/use-fleet";

interface FleetVehicleFooterProps {
  jobId: string;
  fleetVehicle: FleetVehicle;
  hasNextVehicle: boolean;
  /** Called once the vehicle is saved as done or skipped. */
  onAdvance: (nextVehicleId: string | undefined) => void;
}

export function FleetVehicleFooter({
  jobId,
  fleetVehicle,
  hasNextVehicle,
  onAdvance,
}: FleetVehicleFooterProps) {
  const { haptics } = useAdapters();
  const { vehicle, status } = fleetVehicle;
  const setStatus = useSetVehicleStatus(
    { jobId, vehicleId: vehicle.id },
    formatFleetVehicleName(vehicle.data),
  );

  function saveAndAdvance(nextStatus: VehicleProgressStatus) {
    haptics.notifySelection();
    setStatus.mutate(nextStatus, { onSuccess: ({ nextVehicleId }) => onAdvance(nextVehicleId) });
  }

  return (
    <ButtonRow>
      {status !== "skipped" && (
        <Button
          label="Skip"
          variant="neutral"
          disabled={setStatus.isPending}
          onPress={() => saveAndAdvance("skipped")}
        />
      )}
      {status === "pending" ? (
        <Button
          label={hasNextVehicle ? "Done, next" : "Done"}
          icon="check"
          variant="success"
          loading={setStatus.isPending}
          onPress={() => saveAndAdvance("done")}
        />
      ) : (
        <Button
          label="Reopen vehicle"
          icon="replay"
          variant="tinted"
          onPress={() => setStatus.mutate("pending")}
        />
      )}
    </ButtonRow>
  );
}
