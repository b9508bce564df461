import { ContactButtons } from "@/components/clients/contact-buttons";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { DetailLine } from "@/components/shared/detail-line";
import { Text } from "@/components/shared/text";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { formatPoNumber } from "@/domain/billing/po-number";
import { formatDateTime, formatDuration } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatFlatRate, JOB_TYPE_LABELS } from "@/domain/jobs/jobs";
import { joinDetails } from "@/utils/text";

interface JobVisitCardProps {
  job: JobListItem;
  today: LocalDate;
}

export function JobVisitCard({ job, today }: JobVisitCardProps) {
  const { type, poNumber, scheduledAt, completedAt, durationMinutes, address, notes } = job.data;
  const { phone, email } = job.client?.data ?? {};
  const destination = address ? { address, purpose: job.data.title, jobId: job.id } : undefined;
  const hasContactDetails = Boolean(phone || email || address);

  return (
    <Card
      footer={
        hasContactDetails && (
          <ContactButtons phone={phone} email={email} destination={destination} />
        )
      }
    >
      <Column gap="sm">
        <Column>
          <Text variant="caption" color="muted">
            {joinDetails([
              JOB_TYPE_LABELS[type],
              poNumber && formatPoNumber(poNumber),
              durationMinutes !== undefined && formatDuration(durationMinutes),
            ])}
          </Text>
          <Text variant="heading">
            {scheduledAt ? formatDateTime(scheduledAt, today) : "No date set"}
          </Text>
        </Column>
        <DetailLine icon="place" label="Address" value={address} />
        <DetailLine
          icon="sell"
          label="Price"
          value={formatFlatRate(job.data.flatRateLineItems, type)}
        />
        <DetailLine
          icon="check-circle"
          label="Status"
          value={completedAt && `Finished: ${formatDateTime(completedAt, today)}`}
        />
        <DetailLine icon="notes" label="Notes" value={notes} />
      </Column>
    </Card>
  );
}
