import type { VisitListItem } from "@/database/repositories/schedule/visits";
import { type Instant, type LocalDate, toLocalDate } from "@/domain/dates";
import type { TimeInterval } from "@/domain/schedule/calendar-layout";

import { BookingSheet } from "./booking-sheet";
import { MirrorSheet } from "./mirror-sheet";
import { RescheduleSheet } from "./reschedule-sheet";
import { UnscheduledJobsSheet } from "./unscheduled-jobs-sheet";
import { VisitSheet } from "./visit-sheet";

export type CalendarSheet =
  | { name: "mirror" }
  | { name: "booking" | "unscheduledJobs"; start: Instant }
  | { name: "visit" | "reschedule"; visit: VisitListItem };

interface CalendarSheetsProps {
  sheet: CalendarSheet;
  /** Live query data, through which an open sheet follows a pull. */
  visits: readonly VisitListItem[];
  onSheetChange: (sheet: CalendarSheet | undefined) => void;
  onBooked: (date: LocalDate) => void;
}

export function CalendarSheets({ sheet, visits, onSheetChange, onBooked }: CalendarSheetsProps) {
  function closeSheet() {
    onSheetChange(undefined);
  }

  function handleSaved({ start }: TimeInterval) {
    closeSheet();
    onBooked(toLocalDate(start));
  }

  function getLatestVisit(visit: VisitListItem): VisitListItem {
    return visits.find(({ id }) => id === visit.id) ?? visit;
  }

  switch (sheet.name) {
    case "mirror":
      return <MirrorSheet onClose={closeSheet} />;
    case "booking":
      return (
        <BookingSheet
          start={sheet.start}
          onChooseJob={() => onSheetChange({ ...sheet, name: "unscheduledJobs" })}
          onClose={closeSheet}
        />
      );
    case "unscheduledJobs":
      return (
        <UnscheduledJobsSheet start={sheet.start} onSaved={handleSaved} onClose={closeSheet} />
      );
    case "visit":
      return (
        <VisitSheet
          visit={getLatestVisit(sheet.visit)}
          onReschedule={() => onSheetChange({ ...sheet, name: "reschedule" })}
          onClose={closeSheet}
        />
      );
    case "reschedule":
      return (
        <RescheduleSheet
          visit={getLatestVisit(sheet.visit)}
          onSaved={handleSaved}
          onClose={closeSheet}
        />
      );
  }
}
