import { useOpenVisit } from "@/components/schedule/use-open-visit";
import { getVisitSummary } from "@/components/schedule/visit-summary";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { NumberMarker } from "@/components/shared/number-marker";
import { Section } from "@/components/shared/section";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { isJobDone } from "@/domain/jobs/jobs";

interface DoneStopsSectionProps {
  stops: readonly Stop[];
}

export function DoneStopsSection({ stops }: DoneStopsSectionProps) {
  const openVisit = useOpenVisit();
  const doneStops = stops.filter(({ status }) => isJobDone(status));
  if (doneStops.length === 0) return null;

  return (
    <Section title="Done today">
      <ListGroup>
        {doneStops.map((stop) => (
          <ListRow
            key={stop.id}
            leading={<NumberMarker value={stop.stopNumber} tone="success" />}
            title={stop.title}
            subtitle={getVisitSummary(stop).subtitle}
            unsynced={stop.syncState !== "synced"}
            onPress={() => openVisit(stop)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
