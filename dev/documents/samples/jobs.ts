import { renderFleetSummary } from "@/documents/jobs/fleet-summary-document";
import { renderWorkOrder } from "@/documents/jobs/work-order-document";
import type { JobPartData } from "@/domain/entities";
import type { FleetVehicle } from "@/domain/jobs/fleet";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import type { JobReport } from "@/domain/jobs/job-report";
import { createStepTasks } from "@/domain/jobs/tasks";
import { DEMO_CLIENTS } from "@dev/demo/clients";
import { buildJobData, DEMO_JOBS, type DemoJobKey, findDemoBlueprint } from "@dev/demo/jobs";
import { DEMO_VEHICLES, type DemoVehicleKey } from "@dev/demo/vehicles";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const MILES_SINCE_LAST_READING = 4120;
const SKIPPED_VEHICLE_KEY = "harborVan3";

const ENVELOPE = {
  revision: "",
  ancestorRevisions: [],
  createdAt: "",
  updatedAt: "",
  deletedAt: null,
  syncState: "synced" as const,
};

function buildFleetVehicle(key: DemoVehicleKey): FleetVehicle {
  const data = { ...DEMO_VEHICLES[key], clientId: "" };
  const fields = { vehicle: { ...ENVELOPE, id: key, data }, taskCount: 0, doneTaskCount: 0 };
  return key === SKIPPED_VEHICLE_KEY
    ? { ...fields, status: "skipped", notes: "Out on a call. Rebook for next week." }
    : { ...fields, status: "done", odometer: data.odometer + MILES_SINCE_LAST_READING };
}

function buildPart(name: string, fields: Partial<JobPartData>, unit?: string): JobPartDetail {
  const data = { jobId: "", qty: "1", unitCostCents: 0, unitPriceCents: 0, ...fields };
  return { ...ENVELOPE, id: name, data, name, partNumber: data.partNumber, unit };
}

function buildReport(jobKey: DemoJobKey, parts: JobPartDetail[]): JobReport {
  const vehicleKeys: DemoVehicleKey[] = DEMO_JOBS[jobKey].vehicleKeys;
  const job = { ...buildJobData(DEMO_JOBS[jobKey]), vehicleIds: vehicleKeys };
  const tasks = createStepTasks(findDemoBlueprint(job.blueprintId)?.steps ?? [], job);
  return {
    job,
    date: "2027-01-08",
    business: SAMPLE_BUSINESS,
    client: DEMO_CLIENTS[DEMO_VEHICLES[vehicleKeys[0]].clientKey],
    fleet: vehicleKeys.map(buildFleetVehicle),
    tasks: tasks.map((task, order) => ({
      ...task,
      jobId: "",
      order,
      done: task.vehicleId !== SKIPPED_VEHICLE_KEY && order < tasks.length - 1,
    })),
    parts,
    invoiceNumbers: [],
  };
}

const brakeReport = buildReport("danaBrakes", [
  buildPart("Ceramic brake pads", { partNumber: "CP-1521", partCondition: "new" }),
  buildPart("Front rotor", { partNumber: "BR-3160", partCondition: "new", qty: "2" }),
]);

const fleetReport = buildReport(
  "harborOil",
  ["harborVan1", "harborVan2", "harborVan4"].flatMap((vehicleId) => [
    buildPart("5W-30 full synthetic", { vehicleId, qty: "6" }, "qt"),
    buildPart("Oil filter", { vehicleId }),
  ]),
);

export const samples: DocumentSample[] = [
  { name: "work-order", render: () => renderWorkOrder({ ...brakeReport, approvedCents: 43618 }) },
  { name: "work-order-fleet", render: () => renderWorkOrder(fleetReport) },
  { name: "fleet-summary", render: () => renderFleetSummary(fleetReport) },
];
