import { useNavigation } from "@react-navigation/native";

import { JOB_STATUS_TONES } from "@/components/jobs/job-status-badge";
import { getJobSummary } from "@/components/jobs/job-summary";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { NumberMarker } from "@/components/shared/number-marker";
import { RecordCard } from "@/components/shared/record-card";
import type { JobListItem } from "@/database/repositories/jobs";
import { formatTime } from "@/domain/date-format";
import { isJobDone } from "@/domain/jobs";
import { useContactActions } from "@/hooks/clients/use-contact-actions";

interface StopCardProps {
  job: JobListItem;
  stopNumber: number;
  /** The current stop also has its plate, Call, Navigate and Open job. */
  isCurrent: boolean;
}

export function StopCard({ job, stopNumber, isCurrent }: StopCardProps) {
  const navigation = useNavigation();
  const { callPhone, openDirections } = useContactActions();
  const { title, status, scheduledAt, address } = job.data;
  const { subtitle, plate } = getJobSummary(job);
  const phone = job.client?.data.phone;
  const tone = JOB_STATUS_TONES[status];
  const openJob = () => navigation.navigate("JobDetail", { jobId: job.id });

  return (
    <RecordCard
      tone={tone}
      title={title}
      subtitle={subtitle}
      plate={isCurrent ? plate : undefined}
      value={isJobDone(status) ? "Done" : scheduledAt && formatTime(scheduledAt)}
      valueVariant="bodyStrong"
      leading={<NumberMarker value={stopNumber} tone={tone} />}
      unsynced={job.syncState !== "synced"}
      onPress={openJob}
      footer={
        isCurrent && (
          <ButtonRow>
            {phone ? (
              <Button
                label="Call"
                icon="call"
                variant="neutral"
                size="small"
                onPress={() => callPhone(phone)}
              />
            ) : null}
            {address ? (
              <Button
                label="Navigate"
                icon="near-me"
                variant="neutral"
                size="small"
                onPress={() => openDirections(address)}
              />
            ) : null}
            <Button label="Open job" size="small" onPress={openJob} />
          </ButtonRow>
        )
      }
    />
  );
}
