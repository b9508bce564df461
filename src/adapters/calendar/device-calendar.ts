import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
} from "expo-calendar";
import { Platform } from "react-native";

import type { InstantRange } from "@/domain/dates";
import { surfaceColors } from "@/theme/colors";

import type { CalendarAdapter, CalendarEvent, CalendarEventDetails } from "./calendar-adapter";

const CALENDAR_TITLE = "Jackstand";

async function listAppCalendars(): Promise<ExpoCalendar[]> {
  // Without an entity type, iOS also requires the Reminders permission.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(
    ({ title, allowsModifications }) => title === CALENDAR_TITLE && allowsModifications,
  );
}

/** The default source can be a Google or Exchange account, which may reject a new calendar. */
function findIosSourceId(): string | undefined {
  const sources = getSourcesSync();
  const source =
    sources.find(({ type, name }) => type === SourceType.CALDAV && name === "iCloud") ??
    sources.find(({ type }) => type === SourceType.LOCAL);
  return source?.id;
}

function createAppCalendar(): Promise<ExpoCalendar> {
  const details = { title: CALENDAR_TITLE, color: surfaceColors.light.page.primary };
  if (Platform.OS === "ios") {
    return createCalendar({
      ...details,
      entityType: EntityTypes.EVENT,
      sourceId: findIosSourceId(),
    });
  }
  return createCalendar({
    ...details,
    name: CALENDAR_TITLE,
    ownerAccount: CALENDAR_TITLE,
    accessLevel: CalendarAccessLevel.OWNER,
    source: { name: CALENDAR_TITLE, type: SourceType.LOCAL, isLocalAccount: true },
  });
}

function listNativeEvents(
  calendar: ExpoCalendar,
  { startInstant, endInstant }: InstantRange,
): Promise<ExpoCalendarEvent[]> {
  return calendar.listEvents(new Date(startInstant), new Date(endInstant));
}

function toNativeDetails({ start, end, ...textFields }: CalendarEventDetails) {
  return { ...textFields, startDate: new Date(start), endDate: new Date(end), allDay: false };
}

function toCalendarEvent(event: ExpoCalendarEvent): CalendarEvent {
  return {
    details: {
      title: event.title,
      start: new Date(event.startDate).toISOString(),
      end: new Date(event.endDate).toISOString(),
      location: event.location ?? "",
      notes: event.notes ?? "",
    },
    update: (details) => event.update(toNativeDetails(details)),
    delete: () => event.delete(),
  };
}

export const deviceCalendar: CalendarAdapter = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,
  isHidden: async () => (await listAppCalendars()).some(({ isVisible }) => isVisible === false),

  async listEvents(range) {
    const calendars = await listAppCalendars();
    const events = await Promise.all(
      calendars.map((calendar) => listNativeEvents(calendar, range)),
    );
    return events.flat().map(toCalendarEvent);
  },

  async createEvent(details) {
    const calendar = (await listAppCalendars()).at(0) ?? (await createAppCalendar());
    await calendar.createEvent(toNativeDetails(details));
  },

  async deleteCalendarIfEmpty(range) {
    for (const calendar of await listAppCalendars()) {
      const events = await listNativeEvents(calendar, range);
      if (events.length === 0) await calendar.delete();
    }
  },
};
