import { ListRow } from "@/components/shared/list-row";
import { formatDuration, formatTime } from "@/domain/date-format";
import type { TimeEntry } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatHourlyRate } from "@/domain/schedule/time-entries";
import { joinDetails } from "@/utils/text";

interface TimeEntryRowProps {
  entry: TimeEntry;
  title: string;
  dateLabel?: string;
  /** Of the whole entry, or of its share of one date. */
  minutes: number;
  laborCents: number;
  onPress: () => void;
}

export function TimeEntryRow({
  entry,
  title,
  dateLabel,
  minutes,
  laborCents,
  onPress,
}: TimeEntryRowProps) {
  const { start, end = start, billable, rateCents } = entry.data;
  const period = dateLabel
    ? `${dateLabel}, ${formatTime(start)}`
    : `${formatTime(start)} – ${formatTime(end)}`;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([period, formatHourlyRate(rateCents)])}
      value={formatDuration(minutes)}
      valueCaption={billable ? formatMoney(laborCents) : "Not billable"}
      valueCaptionColor={billable ? "success" : "muted"}
      unsynced={entry.syncState !== "synced"}
      onPress={onPress}
    />
  );
}
