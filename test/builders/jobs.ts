import type { JobData } from "@/domain/entities";

import { MISSING_RECORD_ID } from "./defaults";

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
