import type {
  MaintenanceRecordData,
  MaintenanceTemplateData,
  ReminderData,
} from "@/domain/entities";

import { DEFAULT_DATE, MISSING_RECORD_ID } from "./defaults";

export function buildMaintenanceTemplate(
  overrides: Partial<MaintenanceTemplateData> = {},
): MaintenanceTemplateData {
  return { name: "Oil and filter", service: "Oil and filter", intervalDays: 90, ...overrides };
}

export function buildMaintenanceRecord(
  overrides: Partial<MaintenanceRecordData> = {},
): MaintenanceRecordData {
  return {
    vehicleId: MISSING_RECORD_ID,
    service: "Oil and filter",
    date: DEFAULT_DATE,
    odometer: 52000,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<ReminderData> = {}): ReminderData {
  return {
    vehicleId: MISSING_RECORD_ID,
    templateId: MISSING_RECORD_ID,
    status: "sent",
    ...overrides,
  };
}
