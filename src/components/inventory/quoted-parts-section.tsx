import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatLineItemDetail } from "@/domain/billing/line-items";
import type { LineItem, Vehicle } from "@/domain/entities";
import { formatVehicleLabel } from "@/domain/vehicles/vehicles";
import { useRemainingQuotedParts } from "@/hooks/jobs/use-job-billing";
import { joinDetails } from "@/utils/text";

import type { JobPartDraft } from "./job-part-sheet";

interface QuotedPartsSectionProps {
  jobId: string;
  /** Limits the list to one vehicle of a fleet job. */
  vehicleId?: string;
  /** The vehicles to name in the rows. */
  vehicles: readonly Vehicle[];
  onSelect: (draft: JobPartDraft) => void;
}

/** Offers the approved parts that are not on the job yet. Renders nothing when there are none. */
export function QuotedPartsSection({
  jobId,
  vehicleId,
  vehicles,
  onSelect,
}: QuotedPartsSectionProps) {
  const { data: allLines = [] } = useRemainingQuotedParts(jobId);
  const lines = allLines.filter((line) => !vehicleId || line.vehicleId === vehicleId);
  if (lines.length === 0) return null;

  function renderLine(line: LineItem, index: number) {
    const vehicle = vehicles.find(({ id }) => id === line.vehicleId);
    return (
      <ListRow
        key={index}
        icon="add"
        title={line.description}
        subtitle={joinDetails([
          vehicle && formatVehicleLabel(vehicle.data),
          formatLineItemDetail(line),
        ])}
        onPress={() => onSelect({ ...line, jobId, name: line.description })}
      />
    );
  }

  return (
    <Section title="Quoted, not added yet">
      <ExpandableListGroup items={lines} renderItem={renderLine} />
    </Section>
  );
}
