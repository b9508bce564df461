import { useState } from "react";
import { StyleSheet } from "react-native";

import { type CalendarSheet, CalendarSheets } from "@/components/calendar/calendar-sheets";
import { CalendarToolbar } from "@/components/calendar/calendar-toolbar";
import { RangeSummary } from "@/components/calendar/range-summary";
import { SwipeArea } from "@/components/calendar/swipe-area";
import { TimeGrid } from "@/components/calendar/time-grid";
import { WeekStrip } from "@/components/calendar/week-strip";
import { ErrorState } from "@/components/shared/error-state";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { IconButton } from "@/components/shared/icon-button";
import { Screen } from "@/components/shared/screen";
import { SurfaceView } from "@/components/shared/surface-view";
import { getPeriodRange, type LocalDate } from "@/domain/dates";
import { type CalendarPeriod, shiftDate, suggestStart } from "@/domain/schedule/calendar";
import { filterByDateRange } from "@/domain/schedule/calendar-layout";
import { useVisits } from "@/hooks/schedule/use-visits";
import { useToday } from "@/hooks/time/use-today";

export function CalendarScreen() {
  const today = useToday();
  const [date, setDate] = useState(today);
  const [period, setPeriod] = useState<CalendarPeriod>("day");
  const [sheet, setSheet] = useState<CalendarSheet>();

  const week = getPeriodRange(date, "week");
  const range = getPeriodRange(date, period);
  const { data: weekVisits, isError, refetch } = useVisits(week);
  const visits = weekVisits && filterByDateRange(weekVisits, range);

  function showDay(selectedDate: LocalDate) {
    setDate(selectedDate);
    setPeriod("day");
  }

  return (
    <Screen
      title="Calendar"
      scrollable={false}
      actions={
        <>
          <IconButton
            icon="today"
            accessibilityLabel="Go to today"
            onPress={() => setDate(today)}
          />
          <IconButton
            icon="settings"
            accessibilityLabel="Phone calendar"
            onPress={() => setSheet({ name: "mirror" })}
          />
        </>
      }
      floatingAction={
        <FloatingActionButton
          accessibilityLabel="Book a visit"
          onPress={() => setSheet({ name: "booking", start: suggestStart(date, new Date()) })}
        />
      }
    >
      <SurfaceView surface="header">
        <CalendarToolbar
          date={date}
          period={period}
          onDateChange={setDate}
          onPeriodChange={setPeriod}
        />
        <SwipeArea onSwipe={(step) => setDate(shiftDate(date, "week", step))}>
          <WeekStrip
            week={week}
            today={today}
            selectedDate={period === "day" ? date : undefined}
            visits={weekVisits ?? []}
            onSelect={showDay}
          />
        </SwipeArea>
      </SurfaceView>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <SwipeArea style={styles.fill} onSwipe={(step) => setDate(shiftDate(date, period, step))}>
          <RangeSummary range={range} today={today} visits={visits} />
          <SurfaceView surface="card" style={styles.fill}>
            <TimeGrid
              range={range}
              today={today}
              visits={visits}
              onSlotPress={(start) => setSheet({ name: "booking", start })}
              onVisitPress={(visit) => setSheet({ name: "visit", visit })}
            />
          </SurfaceView>
        </SwipeArea>
      )}
      {sheet && (
        <CalendarSheets
          sheet={sheet}
          visits={weekVisits ?? []}
          onSheetChange={setSheet}
          onBooked={setDate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
