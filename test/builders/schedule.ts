import type { AppointmentData, RoutePlanData } from "@/domain/entities";

import {
  DEFAULT_DATE,
  DEFAULT_END_TIMESTAMP,
  DEFAULT_TIMESTAMP,
  MISSING_RECORD_ID,
} from "./defaults";

export function buildAppointment(overrides: Partial<AppointmentData> = {}): AppointmentData {
  return {
    clientId: MISSING_RECORD_ID,
    start: DEFAULT_TIMESTAMP,
    end: DEFAULT_END_TIMESTAMP,
    ...overrides,
  };
}

export function buildRoutePlan(overrides: Partial<RoutePlanData> = {}): RoutePlanData {
  return { date: DEFAULT_DATE, stopIds: [], ...overrides };
}
