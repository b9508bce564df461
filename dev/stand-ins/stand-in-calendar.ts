import type { CalendarAdapter, CalendarEventDetails } from "@/adapters/calendar/calendar-adapter";

interface StandInCalendar extends CalendarAdapter {
  getEvents(): CalendarEventDetails[];
  setPermitted(isPermitted: boolean): void;
  setHidden(isHidden: boolean): void;
}

export function createStandInCalendar(): StandInCalendar {
  const events = new Set<CalendarEventDetails>();
  const state = { isPermitted: true, isHidden: false };

  return {
    hasPermission: async () => state.isPermitted,
    requestPermission: async () => state.isPermitted,
    isHidden: async () => state.isHidden,
    async listEvents({ startInstant, endInstant }) {
      if (state.isHidden) return [];
      return [...events]
        .filter(({ start, end }) => start < endInstant && end > startInstant)
        .map((event) => ({
          details: { ...event },
          update: async (details) => void Object.assign(event, details),
          delete: async () => void events.delete(event),
        }));
    },
    async createEvent(details) {
      events.add({ ...details });
    },
    async deleteCalendarIfEmpty() {
      if (state.isHidden) events.clear();
    },
    getEvents: () => [...events].map((event) => ({ ...event })),
    setPermitted(isPermitted) {
      state.isPermitted = isPermitted;
    },
    setHidden(isHidden) {
      state.isHidden = isHidden;
    },
  };
}
