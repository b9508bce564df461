import { useNavigation } from "@react-navigation/native";

import { useServiceActions } from "@/components/reminders/use-service-actions";
import { Badge } from "@/components/shared/badge";
import { ErrorState } from "@/components/shared/error-state";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import { useVehicleServices } from "@/hooks/maintenance/use-maintenance-records";
import { useAllMaintenanceTemplates } from "@/hooks/maintenance/use-maintenance-templates";

import { getServicePresentation } from "./service-presentation";

interface ServicesSectionProps {
  vehicleId: string;
  today: LocalDate;
}

/** When each recorded service is next due. Offers set-up while there is no template. */
export function ServicesSection({ vehicleId, today }: ServicesSectionProps) {
  const navigation = useNavigation();
  const { data: services = [], isError, refetch } = useVehicleServices(vehicleId);
  const needsTemplates = useAllMaintenanceTemplates().data?.length === 0;
  const actions = useServiceActions();
  if (isError) return <ErrorState onRetry={refetch} />;
  if (services.length === 0 && !needsTemplates) return null;

  function renderService(service: ServiceDetail) {
    const { badge, caption } = getServicePresentation(service, today);
    return (
      <ListRow
        key={service.id}
        title={service.template.name}
        subtitle={caption}
        trailing={<Badge {...badge} />}
        onPress={() => actions.openMenu(service)}
      />
    );
  }

  return (
    <Section title="Services">
      <ListGroup>
        {services.map(renderService)}
        {needsTemplates && (
          <ListRow
            icon="event-repeat"
            title="Set up service intervals"
            subtitle="See when each service is next due."
            onPress={() => navigation.navigate("Templates", { segment: "maintenance" })}
          />
        )}
      </ListGroup>
      {actions.sheets}
    </Section>
  );
}
