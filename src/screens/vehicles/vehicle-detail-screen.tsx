import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { TroubleCodesSection } from "@/components/diagnostics/trouble-codes-section";
import { VehicleInspectionsSection } from "@/components/inspections/vehicle-inspections-section";
import { JobCard } from "@/components/jobs/job-card";
import { MaintenanceRecordsSection } from "@/components/maintenance/maintenance-records-section";
import { ServicesSection } from "@/components/maintenance/services-section";
import { DeclinedWorkSection } from "@/components/quotes/declined-work-section";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Column } from "@/components/shared/column";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { PagedList } from "@/components/shared/paged-list";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { VehicleDetails } from "@/components/vehicles/vehicle-details";
import { VehicleHeader } from "@/components/vehicles/vehicle-header";
import { VehicleMenu } from "@/components/vehicles/vehicle-menu";
import { useVehicleJobs } from "@/hooks/jobs/use-jobs";
import { useToday } from "@/hooks/time/use-today";
import { useRestoreVehicle, useVehicle } from "@/hooks/vehicles/use-vehicles";
import type { RootScreenProps } from "@/navigation/types";

export function VehicleDetailScreen({ navigation, route }: RootScreenProps<"VehicleDetail">) {
  const { vehicleId } = route.params;
  const today = useToday();
  const vehicleQuery = useVehicle(vehicleId);
  const jobsQuery = useVehicleJobs(vehicleId);
  const restoreVehicle = useRestoreVehicle();

  return (
    <QueryView query={vehicleQuery} screenTitle="Vehicle" notFoundTitle="Vehicle not found">
      {(vehicle) => (
        <Screen
          title="Vehicle"
          scrollable={false}
          actions={!vehicle.deletedAt && <VehicleMenu vehicle={vehicle} />}
          headerContent={<VehicleHeader vehicle={vehicle} />}
          footer={
            vehicle.deletedAt ? (
              <Button
                label="Restore vehicle"
                icon="restore"
                onPress={() => restoreVehicle.mutate(vehicleId)}
              />
            ) : (
              <ButtonRow>
                <Button
                  label="Scan OBD2"
                  icon="bluetooth"
                  variant="tinted"
                  onPress={() => navigation.navigate("ObdScan", { vehicleId })}
                />
                <Button
                  label="New job"
                  icon="add"
                  onPress={() => navigation.navigate("JobForm", { vehicleId })}
                />
              </ButtonRow>
            )
          }
        >
          <PagedList
            query={jobsQuery}
            renderItem={(job) => <JobCard job={job} today={today} context="vehicle" />}
            header={
              <Column gap="md">
                {vehicle.deletedAt !== null && (
                  <Banner tone="warning" icon="delete" message="This vehicle was deleted." />
                )}
                <ConflictBanner recordId={vehicleId} />
                <TroubleCodesSection vehicleId={vehicleId} today={today} />
                <ServicesSection vehicleId={vehicleId} today={today} />
                <MaintenanceRecordsSection vehicleId={vehicleId} />
                <VehicleInspectionsSection vehicleId={vehicleId} />
                <VehicleDetails vehicle={vehicle} today={today} />
                <DeclinedWorkSection vehicleId={vehicleId} today={today} />
                <Section title="Service history" />
              </Column>
            }
            empty={
              <ListGroup>
                <ListRow
                  icon="build"
                  iconTone="neutral"
                  title="No jobs yet"
                  subtitle="Tap New job to book its first service."
                />
              </ListGroup>
            }
          />
        </Screen>
      )}
    </QueryView>
  );
}
