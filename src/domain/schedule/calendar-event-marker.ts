import type { Instant } from "@/domain/dates";

/**
 * Identifies a mirrored event. It is stored in the event's notes, so it is written atomically with
 * the event, outlives the app's database, and reads the same on each phone that shares the calendar.
 */
export interface EventMarker {
  accountId: string;
  visitId: string;
  /** Random for each created event. Of several events for one visit, the lowest is kept. */
  copyId: string;
  /** `updatedAt` of the job or appointment from which the event was written. */
  updatedAt: Instant;
}

const MARKER_PATTERN = /jackstand\/([\w-]+)\/([\w-]+)\/([\w-]+)\/([\d:.T-]+Z)/;

export function formatEventMarker({ accountId, visitId, copyId, updatedAt }: EventMarker): string {
  return `jackstand/${accountId}/${visitId}/${copyId}/${updatedAt}`;
}

export function parseEventMarker(notes: string): EventMarker | undefined {
  const match = MARKER_PATTERN.exec(notes);
  if (!match) return undefined;
  const [, accountId, visitId, copyId, updatedAt] = match;
  return { accountId, visitId, copyId, updatedAt };
}
