import type { Reader } from "@/database/database";
import { listRecordsByName } from "@/database/repositories/named-records";
import { listApprovedJobQuotes } from "@/database/repositories/quotes/quote-details";
import type { QuoteSource } from "@/database/repositories/quotes/quote-editor-data";
import { getSettings } from "@/database/repositories/settings";
import { createLineItem } from "@/domain/billing/line-items";
import type { Blueprint, InspectionItem, LineItem } from "@/domain/entities";
import { findChecklistItem } from "@/domain/inspections/inspection-checklist";
import {
  deriveInspectionId,
  formatMeasurement,
  listFindings,
} from "@/domain/inspections/inspections";
import { createBlueprintLineItems } from "@/domain/jobs/blueprints";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { filterVehicleLines } from "@/domain/quotes/quotes";
import { joinDetails } from "@/utils/text";

import type { InspectionDetail } from "./inspection-queries";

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

/** The lines of the matching blueprint, or else one unpriced line. */
async function buildRepairLines(
  reader: Reader,
  finding: InspectionItem,
  vehicleId: string,
): Promise<LineItem[]> {
  const blueprint = await findRepairBlueprint(reader, finding);
  if (blueprint) return createBlueprintLineItems(blueprint, vehicleId);
  const description = joinDetails([finding.name, formatMeasurement(finding)]);
  const laborLine = createLineItem("labor", await getSettings(reader));
  return [{ ...laborLine, description, unitPriceCents: 0, vehicleId }];
}

/** Omits a repair that an earlier finding added, or that the client has approved on this job. */
async function buildFindingLines(
  reader: Reader,
  { key, items }: InspectionDetail,
): Promise<LineItem[]> {
  const approvedLines = (await listApprovedJobQuotes(reader, key.jobId))
    .filter(({ data }) => data.vehicles.some(({ vehicleId }) => vehicleId === key.vehicleId))
    .flatMap(({ data }) => filterVehicleLines(data, key.vehicleId));
  const lineItems: LineItem[] = [];
  const isQuoted = ({ description }: LineItem): boolean =>
    [...approvedLines, ...lineItems].some((line) => line.description === description);

  for (const finding of listFindings(items)) {
    const repairLines = await buildRepairLines(reader, finding, key.vehicleId);
    if (!repairLines.every(isQuoted)) lineItems.push(...repairLines);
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
