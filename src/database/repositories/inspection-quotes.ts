import type { Reader } from "@/database/database";
import { createBlueprintLineItems } from "@/domain/blueprints";
import type { Blueprint, InspectionItem, LineItem } from "@/domain/entities";
import { findChecklistItem } from "@/domain/inspection-checklist";
import { deriveInspectionId, formatMeasurement, listFindings } from "@/domain/inspections";
import { OPEN_JOB_STATUSES } from "@/domain/jobs";
import { createLineItem } from "@/domain/line-items";
import { joinDetails } from "@/utils/text";

import type { InspectionDetail } from "./inspection-queries";
import { listRecordsByName } from "./named-records";
import type { QuoteSource } from "./quote-editor-data";
import { getSettings } from "./settings";

const CANDIDATE_PAGE = { limit: 30, offset: 0 };

/** Of several priced matches, the one with the shortest title is the least specialized. */
async function findRepairBlueprint(
  reader: Reader,
  { name }: InspectionItem,
): Promise<Blueprint | undefined> {
  const search = findChecklistItem(name)?.repairSearch ?? name;
  const candidates = await listRecordsByName(reader, "blueprint", search, CANDIDATE_PAGE);
  return candidates
    .filter(({ data }) => data.lineItems.length > 0)
    .sort((first, second) => first.data.title.length - second.data.title.length)
    .at(0);
}

/** Findings that share a blueprint add its lines once. One without a blueprint adds an unpriced line. */
async function buildFindingLines(
  reader: Reader,
  { items, vehicle }: InspectionDetail,
): Promise<LineItem[]> {
  const unpricedLine = {
    ...createLineItem("labor", await getSettings(reader)),
    unitPriceCents: 0,
    vehicleId: vehicle.id,
  };
  const lineItems: LineItem[] = [];
  const addedBlueprintIds = new Set<string>();
  for (const finding of listFindings(items)) {
    const blueprint = await findRepairBlueprint(reader, finding);
    if (!blueprint) {
      lineItems.push({
        ...unpricedLine,
        description: joinDetails([finding.name, formatMeasurement(finding)]),
      });
    } else if (!addedBlueprintIds.has(blueprint.id)) {
      addedBlueprintIds.add(blueprint.id);
      lineItems.push(...createBlueprintLineItems(blueprint, vehicle.id));
    }
  }
  return lineItems;
}

/** The quote belongs to the job only while that is open; afterwards the findings are new work. */
export async function buildFindingsQuoteSource(
  reader: Reader,
  detail: InspectionDetail,
): Promise<QuoteSource> {
  const { key, job } = detail;
  return {
    inspectionId: deriveInspectionId(key),
    jobId: OPEN_JOB_STATUSES.includes(job.data.status) ? job.id : undefined,
    vehicleId: key.vehicleId,
    title: "Inspection findings",
    lineItems: await buildFindingLines(reader, detail),
  };
}
