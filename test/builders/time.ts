import type { TimeEntryData } from "@/domain/entities";

import { DEFAULT_END_TIMESTAMP, DEFAULT_TIMESTAMP } from "./defaults";

export function buildTimeEntry(overrides: Partial<TimeEntryData> = {}): TimeEntryData {
  return {
    start: DEFAULT_TIMESTAMP,
    end: DEFAULT_END_TIMESTAMP,
    billable: true,
    rateCents: 9000,
    minutes: 30,
    ...overrides,
  };
}
