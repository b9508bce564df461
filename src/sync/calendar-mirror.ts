import { Mutex } from "async-mutex";

import type { Adapters } from "@/adapters/adapters";
import type {
  CalendarAdapter,
  CalendarEvent,
  CalendarEventDetails,
} from "@/adapters/calendar/calendar-adapter";
import type { Database } from "@/database/database";
import {
  findVisitUpdateTimes,
  getMirrorState,
  markEventsRemoved,
} from "@/database/repositories/schedule/calendar-mirror";
import { listVisits, type VisitListItem } from "@/database/repositories/schedule/visits";
import { addDays, type InstantRange, type LocalDate, toInstantRange } from "@/domain/dates";
import {
  type EventMarker,
  formatEventMarker,
  parseEventMarker,
} from "@/domain/schedule/calendar-event-marker";
import { groupBy, indexById } from "@/utils/collections";
import { isDeepEqual } from "@/utils/equality";
import { joinDetails } from "@/utils/text";

export const MIRRORED_PAST_DAYS = 30;
export const MIRRORED_FUTURE_DAYS = 365;

/** Events are read this far in each direction, to find those that have left the mirrored dates. */
const SCANNED_DAYS = 700;

const EVENT_NOTICE = "Booked in Jackstand. Changes made here are overwritten.";

interface MirrorContext {
  accountId: string;
  adapters: Pick<Adapters, "calendar" | "createId">;
  database: Database;
}

export type MirrorProblem = "denied" | "hidden" | "failed";

interface MirroredEvent extends CalendarEvent {
  marker: EventMarker;
}

// Concurrent runs would each create the events that both found missing.
const calendarMutex = new Mutex();

function getScanRange(today: LocalDate): InstantRange {
  return toInstantRange({
    startDate: addDays(today, -SCANNED_DAYS),
    endDate: addDays(today, SCANNED_DAYS),
  });
}

/** Ordered by `copyId`, so that every phone keeps the same one of a visit's duplicate events. */
async function listMirroredEvents(
  calendar: CalendarAdapter,
  accountId: string,
  today: LocalDate,
): Promise<MirroredEvent[]> {
  const events = await calendar.listEvents(getScanRange(today));
  return events
    .flatMap((event) => {
      const marker = parseEventMarker(event.details.notes);
      return marker?.accountId === accountId ? { ...event, marker } : [];
    })
    .sort((first, second) => first.marker.copyId.localeCompare(second.marker.copyId, "en-US"));
}

function buildEventDetails(visit: VisitListItem, marker: EventMarker): CalendarEventDetails {
  const client = visit.client?.data;
  return {
    title: joinDetails([visit.title, client?.name]),
    start: visit.start,
    end: visit.end,
    location: visit.address,
    notes: [client?.phone, EVENT_NOTICE, formatEventMarker(marker)].filter(Boolean).join("\n\n"),
  };
}

async function writeEvents(
  { accountId, adapters: { calendar, createId }, database: { reader } }: MirrorContext,
  today: LocalDate,
): Promise<void> {
  const events = await listMirroredEvents(calendar, accountId, today);
  const eventsByVisitId = groupBy(events, ({ marker }) => marker.visitId);
  const visits = await listVisits(reader, {
    startDate: addDays(today, -MIRRORED_PAST_DAYS),
    endDate: addDays(today, MIRRORED_FUTURE_DAYS),
  });
  const visitsById = indexById(visits);
  const visitIds = [...new Set([...visitsById.keys(), ...eventsByVisitId.keys()])];

  // Another phone may have written an event from a record, or a version of one, that this phone
  // has yet to pull. Such an event is left as it is.
  for (const [visitId, updatedAt] of await findVisitUpdateTimes(reader, visitIds)) {
    const visitEvents = eventsByVisitId.get(visitId) ?? [];
    if (visitEvents.some(({ marker }) => marker.updatedAt > updatedAt)) continue;

    const visit = visitsById.get(visitId);
    await deleteEvents(visit ? visitEvents.slice(1) : visitEvents);
    if (!visit) continue;

    const event = visitEvents.at(0);
    const copyId = event?.marker.copyId ?? createId();
    const details = buildEventDetails(visit, { accountId, visitId, copyId, updatedAt });
    if (!event) {
      await calendar.createEvent(details);
    } else if (!isDeepEqual(event.details, details)) {
      await event.update(details);
    }
  }
}

async function deleteEvents(events: readonly CalendarEvent[]): Promise<void> {
  for (const event of events) {
    await event.delete();
  }
}

async function deleteAccountEvents(
  calendar: CalendarAdapter,
  accountId: string,
  today: LocalDate,
): Promise<void> {
  await deleteEvents(await listMirroredEvents(calendar, accountId, today));
  await calendar.deleteCalendarIfEmpty(getScanRange(today));
}

/**
 * Makes the device calendar match the mirroring switch and the account's visits, and returns what
 * prevented that, if anything. It keeps no state of its own, so a run can stop at any point.
 */
export function reconcileCalendar(
  context: MirrorContext,
  today: LocalDate,
): Promise<MirrorProblem | undefined> {
  const { accountId, database } = context;
  const { calendar } = context.adapters;

  return calendarMutex.runExclusive(async () => {
    const state = await getMirrorState(database.reader);
    if (state === "enabled") {
      if (!(await calendar.hasPermission())) return "denied";
      if (await calendar.isHidden()) return "hidden";
      await writeEvents(context, today);
    } else if (state === "disabling" && (await calendar.hasPermission())) {
      await deleteAccountEvents(calendar, accountId, today);
      await database.write(markEventsRemoved);
    }
    return undefined;
  });
}

/** Removes the events of an account whose database no longer exists. */
export function removeMirroredEvents(
  calendar: CalendarAdapter,
  accountId: string,
  today: LocalDate,
): Promise<void> {
  return calendarMutex.runExclusive(async () => {
    if (await calendar.hasPermission()) await deleteAccountEvents(calendar, accountId, today);
  });
}
