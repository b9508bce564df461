import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatLineItemDetail } from "@/domain/billing/line-items";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { formatFleetVehicleName } from "@/domain/jobs/fleet";
import { getOfferKey } from "@/domain/jobs/job-billing";
import { formatMoney } from "@/domain/money";
import { useRecord } from "@/hooks/database/use-record";
import { useBillOfferedLineItems, useOfferedLineItems } from "@/hooks/jobs/use-job-billing";
import { sumBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

interface UnbilledItemsSectionProps {
  jobId: string;
  /** Adds a warning with the total, for an invoice that is about to go out. */
  showsWarning?: boolean;
}

/** Offers the work on a job that its invoices leave out. Renders nothing when there is none. */
export function UnbilledItemsSection({ jobId, showsWarning }: UnbilledItemsSectionProps) {
  const { data: lines = [] } = useOfferedLineItems(jobId);
  const billLines = useBillOfferedLineItems(jobId);
  if (lines.length === 0) return null;
  const totalCents = sumBy(lines, calculateLineTotalCents);

  return (
    <Section
      title="On the job, not billed"
      action={
        lines.length > 1
          ? { label: "Bill all", onPress: () => billLines.mutate(lines.map(getOfferKey)) }
          : undefined
      }
    >
      {showsWarning && (
        <Banner
          tone="warning"
          message={`${formatMoney(totalCents)} isn't on this invoice. Add whatever the agreed price doesn't cover.`}
        />
      )}
      <ExpandableListGroup
        items={lines}
        renderItem={(line) => (
          <OfferRow
            key={getOfferKey(line)}
            line={line}
            onAdd={() => billLines.mutate([getOfferKey(line)])}
          />
        )}
      />
    </Section>
  );
}

interface OfferRowProps {
  line: LineItem;
  onAdd: () => void;
}

function OfferRow({ line, onAdd }: OfferRowProps) {
  const { data: vehicle } = useRecord("vehicle", line.vehicleId);

  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails([
        vehicle && formatFleetVehicleName(vehicle.data),
        formatLineItemDetail(line),
      ])}
      value={formatMoney(calculateLineTotalCents(line))}
      action={
        <Button
          label="Bill"
          variant="tinted"
          size="small"
          accessibilityLabel={`Bill ${line.description}`}
          onPress={onAdd}
        />
      }
    />
  );
}
