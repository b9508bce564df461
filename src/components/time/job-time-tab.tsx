import { useState } from "react";

import { EmptyState } from "@/components/shared/empty-state";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { QueryView } from "@/components/shared/query-view";
import { Row } from "@/components/shared/row";
import { Section } from "@/components/shared/section";
import { StatCard } from "@/components/shared/stat-card";
import { formatDate, formatDuration } from "@/domain/date-format";
import { toLocalDate } from "@/domain/dates";
import type { TimeEntry } from "@/domain/entities";
import { calculateLaborCents } from "@/domain/labor";
import { formatMoney } from "@/domain/money";
import { isTimerRunning } from "@/domain/schedule/time-entries";
import { useJobTimeEntries } from "@/hooks/time/use-time-entries";
import { useToday } from "@/hooks/time/use-today";
import { sumBy } from "@/utils/collections";

import { JobTimer } from "./job-timer";
import { TimeEntryRow } from "./time-entry-row";
import { TimeEntrySheet } from "./time-entry-sheet";

interface JobTimeTabProps {
  jobId: string;
}

export function JobTimeTab({ jobId }: JobTimeTabProps) {
  const entriesQuery = useJobTimeEntries(jobId);
  const [sheet, setSheet] = useState<{ entryId?: string }>();

  return (
    <>
      <JobTimer jobId={jobId} />
      <Section title="Time logged" action={{ label: "Add time", onPress: () => setSheet({}) }}>
        <QueryView query={entriesQuery}>
          {(entries) => (
            <LoggedTime
              entries={entries.filter((entry) => !isTimerRunning(entry)).reverse()}
              onEdit={(entryId) => setSheet({ entryId })}
            />
          )}
        </QueryView>
      </Section>
      {sheet && <TimeEntrySheet {...sheet} jobId={jobId} onClose={() => setSheet(undefined)} />}
    </>
  );
}

interface LoggedTimeProps {
  entries: TimeEntry[];
  onEdit: (entryId: string) => void;
}

function getMinutes({ data }: TimeEntry): number {
  return data.minutes;
}

function getLaborCents({ data }: TimeEntry): number {
  return calculateLaborCents(data.minutes, data.rateCents);
}

function LoggedTime({ entries, onEdit }: LoggedTimeProps) {
  const today = useToday();
  const billableEntries = entries.filter(({ data }) => data.billable);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="timer"
        title="No time logged yet"
        message="Time is listed here when you stop the timer. Use Add time for work you didn't time."
      />
    );
  }

  return (
    <>
      <Row wrap>
        <StatCard
          label="Time worked"
          value={formatDuration(sumBy(entries, getMinutes))}
          caption={`${formatDuration(sumBy(billableEntries, getMinutes))} billable`}
        />
        <StatCard
          label="Labor cost"
          value={formatMoney(sumBy(entries, getLaborCents))}
          caption={`${formatMoney(sumBy(billableEntries, getLaborCents))} billable`}
        />
      </Row>
      <ExpandableListGroup
        items={entries}
        renderItem={(entry) => (
          <TimeEntryRow
            key={entry.id}
            entry={entry}
            title={entry.data.description ?? "Labor"}
            dateLabel={formatDate(toLocalDate(entry.data.start), today)}
            minutes={getMinutes(entry)}
            laborCents={getLaborCents(entry)}
            onPress={() => onEdit(entry.id)}
          />
        )}
      />
    </>
  );
}
