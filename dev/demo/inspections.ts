import type { InspectionItem } from "@/domain/entities";
import { createChecklistItems } from "@/domain/inspections/inspection-checklist";
import { deriveInspectionId } from "@/domain/inspections/inspections";

import { type DemoRecord, getDemoId } from "./demo-record";
import { buildJobData, DEMO_JOBS, type DemoJobKey } from "./jobs";

type ResultsByItemName = Record<string, Partial<InspectionItem>>;

export const BRAKE_VISIT_NOTES =
  "The front brakes are worn out and need replacing today. The battery and the right front tire should last until your next oil change.";

export const BRAKE_VISIT_RESULTS: ResultsByItemName = {
  "Cabin air filter": { rating: undefined },
  Battery: { rating: "watch", measurement: "12.3", notes: "Five years old and slow to recover." },
  "Charging system": { measurement: "14.2" },
  "Left front tire": { measurement: "6" },
  "Right front tire": { rating: "watch", measurement: "4", notes: "Wearing on the inner edge." },
  "Right rear tire": { measurement: "7" },
  "Left rear tire": { measurement: "7" },
  "Spare tire": { rating: undefined },
  "Front pads": {
    rating: "needs_work",
    measurement: "1",
    notes: "The right inner pad is down to the metal.",
    photoIds: [getDemoId("photo", "wornRotor")],
  },
  "Front rotors": {
    rating: "needs_work",
    notes: "Scored too deeply to machine.",
    photoIds: [getDemoId("photo", "wornRotorCloseUp")],
  },
  "Rear pads or shoes": { measurement: "7" },
};

/** The whole checklist, rated good except as `results` says. */
export function buildDemoItems(results: ResultsByItemName): InspectionItem[] {
  return createChecklistItems().map((item) => ({ ...item, rating: "good", ...results[item.name] }));
}

function buildInspection(
  jobKey: DemoJobKey,
  results: ResultsByItemName,
  notes?: string,
): DemoRecord {
  const { vehicleIds, scheduledAt, completedAt } = buildJobData(DEMO_JOBS[jobKey]);
  const key = { jobId: getDemoId("job", jobKey), vehicleId: vehicleIds[0] };
  return {
    entity: "inspection",
    id: deriveInspectionId(key),
    data: { ...key, items: buildDemoItems(results), notes, completedAt },
    createdAt: scheduledAt,
  };
}

export function buildDemoInspections(): DemoRecord[] {
  return [
    buildInspection("danaBrakes", BRAKE_VISIT_RESULTS, BRAKE_VISIT_NOTES),
    buildInspection("danaOil", {
      "Front pads": { rating: "watch", measurement: "3.5", notes: "Plan on pads this winter." },
    }),
    buildInspection("leeOil", {}),
  ];
}
