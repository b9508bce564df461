import type {
  JobData,
  PhotoData,
  TaskData,
  TimelineEventData,
  VehicleProgressData,
} from "@/domain/entities";

import { DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "./defaults";

export function buildJob(overrides: Partial<JobData> = {}): JobData {
  return {
    clientId: MISSING_RECORD_ID,
    vehicleIds: [],
    type: "custom",
    title: "Front brakes",
    status: "scheduled",
    budgetCents: 0,
    address: "",
    flatRateLineItems: [],
    maintenanceTemplateIds: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<TaskData> = {}): TaskData {
  return {
    jobId: MISSING_RECORD_ID,
    title: "Measure pads and rotors",
    done: false,
    order: 0,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoData> = {}): PhotoData {
  return { jobId: MISSING_RECORD_ID, kind: "before", takenAt: DEFAULT_TIMESTAMP, ...overrides };
}

export function buildTimelineEvent(overrides: Partial<TimelineEventData> = {}): TimelineEventData {
  return {
    jobId: MISSING_RECORD_ID,
    kind: "note",
    text: "Key is under the mat",
    at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildVehicleProgress(
  overrides: Partial<VehicleProgressData> = {},
): VehicleProgressData {
  return { jobId: MISSING_RECORD_ID, vehicleId: MISSING_RECORD_ID, status: "done", ...overrides };
}
