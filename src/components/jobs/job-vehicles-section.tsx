import { Fragment } from "react";

import { OdometerRow } from "@/components/fleet/odometer-row";
import { Divider } from "@/components/shared/divider";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { Section } from "@/components/shared/section";
import { VehicleRow } from "@/components/vehicles/vehicle-row";
import type { JobDetail } from "@/database/repositories/jobs/jobs";
import type { VehicleListItem } from "@/database/repositories/vehicles/vehicle-health";
import { useFleetVehicles } from "@/hooks/fleet/use-fleet";
import { formatCount } from "@/utils/text";

interface JobVehiclesSectionProps {
  job: JobDetail;
}

export function JobVehiclesSection({ job }: JobVehiclesSectionProps) {
  const { data: fleet = [] } = useFleetVehicles(job.id);
  const { vehicles } = job;
  if (vehicles.length === 0) return null;

  function renderVehicle(listItem: VehicleListItem) {
    const fleetVehicle = fleet.find(({ vehicle }) => vehicle.id === listItem.id);
    return (
      <Fragment key={listItem.id}>
        <VehicleRow vehicle={listItem} />
        <Divider inset />
        {fleetVehicle && <OdometerRow jobId={job.id} fleetVehicle={fleetVehicle} />}
      </Fragment>
    );
  }

  return (
    <Section title={vehicles.length === 1 ? "Vehicle" : formatCount(vehicles.length, "vehicle")}>
      <ExpandableListGroup items={vehicles} renderItem={renderVehicle} />
    </Section>
  );
}
