import { createCalendar, getCalendars } from "expo-calendar";
import { Platform } from "react-native";

import { deviceCalendar } from "../device-calendar";

jest.mock("expo-calendar", () => ({
  CalendarAccessLevel: { OWNER: "owner" },
  EntityTypes: { EVENT: "event" },
  SourceType: { CALDAV: "caldav", LOCAL: "local" },
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getSourcesSync: () => [
    { id: "google", type: "caldav", name: "Gmail" },
    { id: "icloud", type: "caldav", name: "iCloud" },
  ],
}));

const start = "2027-01-08T17:00:00.000Z";
const end = "2027-01-08T18:00:00.000Z";
const range = { startInstant: start, endInstant: end };
const details = { title: "Front brakes", start, end, location: "", notes: "" };
const nativeEvent = { title: "Front brakes", startDate: start, endDate: end, location: null };

function buildCalendar(title, events = []) {
  return {
    title,
    allowsModifications: true,
    listEvents: async () => events,
    createEvent: jest.fn(),
    delete: jest.fn(),
  };
}

it("lists the events of every Jackstand calendar and of no other", async () => {
  const titles = ["Jackstand", "Family", "Jackstand"];
  getCalendars.mockResolvedValue(titles.map((title) => buildCalendar(title, [nativeEvent])));

  expect(await deviceCalendar.listEvents(range)).toMatchObject([{ details }, { details }]);
});

it("creates a missing calendar in a source that accepts one", async () => {
  getCalendars.mockResolvedValue([buildCalendar("Family")]);
  createCalendar.mockResolvedValue(buildCalendar("Jackstand"));

  await deviceCalendar.createEvent(details);

  expect(createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.OS === "ios" ? { sourceId: "icloud" } : { source: { isLocalAccount: true } },
  );
});

it("deletes only an empty Jackstand calendar", async () => {
  const calendars = [
    buildCalendar("Jackstand"),
    buildCalendar("Jackstand", [nativeEvent]),
    buildCalendar("Family"),
  ];
  getCalendars.mockResolvedValue(calendars);

  await deviceCalendar.deleteCalendarIfEmpty(range);

  expect(calendars.map((calendar) => calendar.delete.mock.calls.length)).toEqual([1, 0, 0]);
});
