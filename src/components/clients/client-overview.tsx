import { useNavigation } from "@react-navigation/native";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobCard } from "@/components/jobs/job-card";
import { SentMessagesSection } from "@/components/messages/sent-messages-section";
import { Column } from "@/components/shared/column";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { PagedList } from "@/components/shared/paged-list";
import { Section } from "@/components/shared/section";
import { VehicleRow } from "@/components/vehicles/vehicle-row";
import type { ClientDetail } from "@/database/repositories/clients/clients";
import { useJobs } from "@/hooks/jobs/use-jobs";
import { useToday } from "@/hooks/time/use-today";
import { useVehicles } from "@/hooks/vehicles/use-vehicles";
import { formatCount } from "@/utils/text";

import { ClientContactCard } from "./client-contact-card";

const PREVIEW_VEHICLE_COUNT = 3;

interface ClientOverviewProps {
  client: ClientDetail;
  onShowAllVehicles: () => void;
}

export function ClientOverview({ client, onShowAllVehicles }: ClientOverviewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: vehicles = [] } = useVehicles({ clientId: client.id });
  const jobsQuery = useJobs({ clientId: client.id });
  const openVehicleForm = () => navigation.navigate("VehicleForm", { clientId: client.id });

  return (
    <PagedList
      query={jobsQuery}
      renderItem={(job) => <JobCard job={job} today={today} context="client" />}
      header={
        <Column gap="md">
          <ConflictBanner recordId={client.id} />
          <ClientContactCard client={client} />
          <Section title="Vehicles" action={{ label: "Add vehicle", onPress: openVehicleForm }}>
            <ListGroup>
              {vehicles.slice(0, PREVIEW_VEHICLE_COUNT).map((vehicle) => (
                <VehicleRow key={vehicle.id} vehicle={vehicle} />
              ))}
              {client.vehicleCount > PREVIEW_VEHICLE_COUNT && (
                <ListRow
                  title={`See all ${formatCount(client.vehicleCount, "vehicle")}`}
                  onPress={onShowAllVehicles}
                />
              )}
              {client.vehicleCount === 0 && (
                <ListRow
                  icon="directions-car"
                  title="No vehicles yet"
                  subtitle="Add one to track its service history."
                  onPress={openVehicleForm}
                />
              )}
            </ListGroup>
          </Section>
          <SentMessagesSection clientId={client.id} />
          <Section title="Service history" />
        </Column>
      }
      empty={
        <ListGroup>
          <ListRow
            icon="build"
            iconTone="neutral"
            title="No jobs yet"
            subtitle="Tap New job to book the first visit."
          />
        </ListGroup>
      }
    />
  );
}
