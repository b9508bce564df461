import { useCalendarReconciliation } from "@/hooks/calendar/use-calendar-reconciliation";

export function CalendarMirrorService() {
  useCalendarReconciliation();
  return null;
}
