import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { useServiceNames } from "@/hooks/maintenance/use-maintenance-templates";

interface IncludedServicesSectionProps {
  templateIds: readonly string[];
  isRecorded?: boolean;
}

/** The maintenance services of a job or a blueprint. Renders nothing without any. */
export function IncludedServicesSection({
  templateIds,
  isRecorded = false,
}: IncludedServicesSectionProps) {
  const serviceNames = useServiceNames(templateIds);
  if (!serviceNames) return null;

  return (
    <Section title="Maintenance services">
      <ListGroup>
        <ListRow
          icon="event-repeat"
          iconTone={isRecorded ? "success" : "info"}
          title={serviceNames}
          subtitle={
            isRecorded ? "Added to the maintenance records" : "Recorded when the job is finished"
          }
        />
      </ListGroup>
    </Section>
  );
}
