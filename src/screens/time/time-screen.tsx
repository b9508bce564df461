import { useState } from "react";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { EmptyState } from "@/components/shared/empty-state";
import { ListGroup } from "@/components/shared/list-group";
import { PagedList } from "@/components/shared/paged-list";
import { PeriodControl } from "@/components/shared/period-control";
import { PeriodStepper } from "@/components/shared/period-stepper";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { RunningTimers } from "@/components/time/running-timers";
import { TimeEntryRow } from "@/components/time/time-entry-row";
import { TimeEntrySheet } from "@/components/time/time-entry-sheet";
import { TimeStats } from "@/components/time/time-stats";
import { TimeSummaryCard } from "@/components/time/time-summary-card";
import type { TimesheetRow } from "@/database/repositories/schedule/time-totals";
import { formatDate, formatDuration } from "@/domain/date-format";
import { getPeriodRange, type LocalDate } from "@/domain/dates";
import { formatTimeEntryTitle } from "@/domain/schedule/time-entries";
import {
  useDailyTimeTotals,
  useRunningTimers,
  useStartTimer,
  useTimesheet,
} from "@/hooks/time/use-time-entries";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { groupBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

export function TimeScreen({ route: { params } }: RootScreenProps<"Time">) {
  const today = useToday();
  const [period, setPeriod] = useState(params?.period ?? "week");
  const [selectedDate, setSelectedDate] = useState(params?.date);
  const [sheet, setSheet] = useState<{ entryId?: string }>();
  const range = getPeriodRange(selectedDate ?? today, period);
  const timesheetQuery = useTimesheet(range);
  const days = timesheetQuery.data && [...groupBy(timesheetQuery.data, ({ date }) => date)];
  const { data: dailyTotals = [] } = useDailyTimeTotals(range);
  const { data: timers = [] } = useRunningTimers();
  const startTimer = useStartTimer();

  function formatDayHeading(date: LocalDate): string {
    const totals = dailyTotals.find((day) => day.date === date);
    return joinDetails([formatDate(date, today), totals && formatDuration(totals.minutes)]);
  }

  function renderDay([date, rows]: [LocalDate, TimesheetRow[]]) {
    return (
      <>
        {period !== "day" && <Section title={formatDayHeading(date)} />}
        <ListGroup>
          {rows.map(({ entry, jobTitle, minutes, laborCents }) => (
            <TimeEntryRow
              key={entry.id}
              entry={entry}
              title={formatTimeEntryTitle(entry.data, jobTitle)}
              minutes={minutes}
              laborCents={laborCents}
              onPress={() => setSheet({ entryId: entry.id })}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      title="Time"
      scrollable={false}
      headerContent={<TimeStats today={today} />}
      headerTabs={
        <PeriodControl
          periods={["day", "week", "month", "year"]}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        <ButtonRow>
          <Button label="Add time" icon="add" variant="tinted" onPress={() => setSheet({})} />
          {timers.length === 0 && (
            <Button
              label="Start timer"
              icon="play-arrow"
              loading={startTimer.isPending}
              onPress={() => startTimer.mutate(undefined)}
            />
          )}
        </ButtonRow>
      }
    >
      <PagedList
        query={{ ...timesheetQuery, data: days }}
        keyExtractor={([date]) => date}
        renderItem={renderDay}
        header={
          <>
            <RunningTimers timers={timers} />
            <PeriodStepper period={period} range={range} today={today} onChange={setSelectedDate} />
            {dailyTotals.length > 0 && <TimeSummaryCard range={range} dailyTotals={dailyTotals} />}
          </>
        }
        empty={
          <EmptyState
            icon="timer"
            title="No time logged"
            message="Run the timer while you work, or add time you've already worked."
          />
        }
      />
      {sheet && <TimeEntrySheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
