import { ListRow } from "@/components/shared/list-row";
import type { QueuedRecord } from "@/database/repositories/sync/sync-queue";
import { formatRecordLabel } from "@/domain/sync/record-labels";
import { formatRejectionReason, formatWaitingTime } from "@/domain/sync/sync-queue-labels";
import { useTimerClock } from "@/hooks/time/use-timer-clock";
import { joinDetails } from "@/utils/text";

import { useOpenRecord } from "./use-open-record";

export function QueuedRecordRow({ record, error }: QueuedRecord) {
  const now = useTimerClock(record.updatedAt, "minute");
  const openRecord = useOpenRecord(record);
  const title = formatRecordLabel(record);

  if (error !== null) {
    const reason =
      record.entity === "syncConflict"
        ? "It can't be backed up. Review it to clear it."
        : formatRejectionReason(error);
    return (
      <ListRow
        icon="error-outline"
        iconTone="danger"
        title={title}
        subtitle={reason}
        onPress={openRecord}
      />
    );
  }
  return (
    <ListRow
      icon="cloud-upload"
      iconTone="warning"
      title={title}
      subtitle={joinDetails([
        record.deletedAt && "Deleted",
        formatWaitingTime(record.updatedAt, now),
      ])}
      onPress={record.deletedAt ? undefined : openRecord}
    />
  );
}
