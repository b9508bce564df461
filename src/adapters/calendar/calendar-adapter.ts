import type { Instant, InstantRange } from "@/domain/dates";

export interface CalendarEventDetails {
  title: string;
  start: Instant;
  end: Instant;
  location: string;
  notes: string;
}

export interface CalendarEvent {
  details: CalendarEventDetails;
  update(details: CalendarEventDetails): Promise<void>;
  delete(): Promise<void>;
}

/**
 * The device's calendar named "Jackstand". Two phones can each create one in a shared cloud
 * account, so every calendar of that name is treated as part of it. No other calendar is read.
 */
export interface CalendarAdapter {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Android lists no events of a calendar that the user has hidden. */
  isHidden(): Promise<boolean>;
  /** `range` must be shorter than four years, the limit on iOS. */
  listEvents(range: InstantRange): Promise<CalendarEvent[]>;
  /** Creates the calendar too if there is none. */
  createEvent(details: CalendarEventDetails): Promise<void>;
  /** Deletes the calendar unless it lists an event in `range`. */
  deleteCalendarIfEmpty(range: InstantRange): Promise<void>;
}
