import dayjs from "dayjs";

import type { BlueprintData, JobData } from "@/domain/entities";
import { isJobDone } from "@/domain/jobs/jobs";
import { deriveRecordId } from "@/domain/record-ids";

import { DEMO_CLIENTS } from "./clients";
import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";
import { buildDemoBlueprints } from "./templates";
import { DEMO_VEHICLES, type DemoVehicleKey } from "./vehicles";

const JOB_DURATION_MINUTES = 60;

type DemoJob = Partial<JobData> &
  Pick<JobData, "title" | "status"> & {
    vehicleKeys: DemoVehicleKey[];
    dayOffset: number;
    time: string;
  };

export const DEMO_JOBS = {
  priyaBattery: {
    title: "Battery replacement",
    vehicleKeys: ["priyaCamry"],
    status: "completed",
    dayOffset: 0,
    time: "07:30",
  },
  danaBrakes: {
    title: "Front brakes",
    vehicleKeys: ["danaCrv"],
    status: "in_progress",
    dayOffset: 0,
    time: "09:00",
    budgetCents: 40000,
    blueprintId: deriveRecordId("blueprint", "front-brakes"),
    complaint: "Grinding at low speed, worse on the right.",
    cause: "Pads worn to the backing plate; both rotors scored.",
    notes: "Park on the street. The wheel lock key is in the glove box.",
  },
  harborOil: {
    title: "Fleet oil service",
    vehicleKeys: ["harborVan1", "harborVan2", "harborVan3", "harborVan4"],
    status: "scheduled",
    dayOffset: 0,
    time: "12:30",
    type: "fleet_service",
    blueprintId: deriveRecordId("blueprint", "oil-change"),
    poNumber: "7731",
    budgetCents: 52000,
  },
  leeNoStart: {
    title: "No-start diagnosis",
    vehicleKeys: ["leeF150"],
    status: "scheduled",
    dayOffset: 0,
    time: "15:30",
    type: "custom",
  },
  colleenCoolant: {
    title: "Coolant leak",
    vehicleKeys: ["colleenWrangler"],
    status: "scheduled",
    dayOffset: 1,
    time: "10:00",
    type: "custom",
  },
  foodBankInspection: {
    title: "Annual inspection",
    vehicleKeys: ["foodBankTruck"],
    status: "scheduled",
    dayOffset: 3,
    time: "08:00",
    type: "fleet_ops",
  },
  graceService: {
    title: "30,000-mile service",
    vehicleKeys: ["graceTelluride"],
    status: "scheduled",
    dayOffset: 4,
    time: "13:00",
  },
  tomCarburetor: {
    title: "Carburetor rebuild",
    vehicleKeys: ["tomMustang"],
    status: "scheduled",
    dayOffset: 6,
    time: "09:30",
    type: "custom",
    budgetCents: 65000,
  },
  miaAlternator: {
    title: "Alternator replacement",
    vehicleKeys: ["miaOutback"],
    status: "completed",
    dayOffset: -1,
    time: "14:00",
    type: "custom",
  },
  northsideBrakes: {
    title: "Brake inspection",
    vehicleKeys: ["northsideVan1", "northsideVan2"],
    status: "invoiced",
    dayOffset: -3,
    time: "08:00",
    type: "fleet_service",
  },
  marcusStarter: {
    title: "Starter replacement",
    vehicleKeys: ["marcusAltima"],
    status: "cancelled",
    dayOffset: -5,
    time: "11:00",
  },
  harborBrakes: {
    title: "Fleet brake service",
    vehicleKeys: ["harborVan1", "harborVan2", "harborVan3", "harborVan4"],
    status: "invoiced",
    dayOffset: -36,
    time: "08:00",
    type: "fleet_service",
    poNumber: "7690",
  },
  samWaterPump: {
    title: "Water pump",
    vehicleKeys: ["samSilverado"],
    status: "invoiced",
    dayOffset: -41,
    time: "10:00",
    type: "custom",
  },
  danaOil: {
    title: "Oil and filter",
    vehicleKeys: ["danaCrv"],
    status: "invoiced",
    dayOffset: -95,
    time: "09:00",
  },
  leeBattery: {
    title: "Battery and terminals",
    vehicleKeys: ["leeF150"],
    status: "invoiced",
    dayOffset: -116,
    time: "16:00",
  },
  leeOil: {
    title: "Oil and tire rotation",
    vehicleKeys: ["leeF150"],
    status: "invoiced",
    dayOffset: -172,
    time: "11:00",
  },
} satisfies Record<string, DemoJob>;

export type DemoJobKey = keyof typeof DEMO_JOBS;

export function findDemoBlueprint(blueprintId: string | undefined): BlueprintData | undefined {
  const data = buildDemoBlueprints().find(({ id }) => id === blueprintId)?.data;
  return data && "steps" in data ? data : undefined;
}

export function buildJobData({ vehicleKeys, dayOffset, time, ...fields }: DemoJob): JobData {
  const { clientKey } = DEMO_VEHICLES[vehicleKeys[0]];
  const scheduledAt = getDemoTimestamp(dayOffset, time);
  const endsAt = dayjs(scheduledAt).add(JOB_DURATION_MINUTES, "minute").toISOString();
  return {
    clientId: getDemoId("client", clientKey),
    vehicleIds: vehicleKeys.map((key) => getDemoId("vehicle", key)),
    type: "standard",
    budgetCents: 0,
    address: DEMO_CLIENTS[clientKey].address,
    scheduledAt,
    completedAt: isJobDone(fields.status) ? endsAt : undefined,
    flatRateLineItems: findDemoBlueprint(fields.blueprintId)?.lineItems ?? [],
    maintenanceTemplateIds: [],
    ...fields,
  };
}

export function buildDemoJobs(): DemoRecord[] {
  return Object.entries(DEMO_JOBS).map(([key, job]) => {
    const createdAt = getDemoTimestamp(Math.min(job.dayOffset, 0) - 2);
    return createDemoRecord("job", key, buildJobData(job), createdAt);
  });
}
