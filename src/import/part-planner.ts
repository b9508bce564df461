import { getSettings } from "@/database/repositories/settings";
import { listExistingRecords } from "@/database/repositories/transfer/imports";
import { formatQuantity, suggestPriceCents } from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import type { PlannedRecord, RowOutcome } from "@/domain/transfer/imports";
import { makeOptional } from "@/schemas/fields";
import { type PartFormValues, partSchema, supplierSchema } from "@/schemas/inventory-schemas";
import { joinDetails } from "@/utils/text";

import {
  createDuplicateIndex,
  describeDuplicate,
  getPartIdentity,
  toMatchKey,
} from "./duplicate-index";
import {
  describeIssues,
  describeProblem,
  getNotes,
  getNumberText,
  getText,
  type MappedRow,
} from "./mapped-rows";
import { createImportedOutcome, type PlanContext, type RowPlanner } from "./row-planner";

const PIECE_UNIT_PATTERN = /^(ea|each|pcs?|pieces?)\.?$/;
const EXPONENT_PATTERN = /^\d(\.\d+)?E\+\d+$/i;

const supplierNameSchema = makeOptional(supplierSchema.shape.name);

function getPartName(row: MappedRow): string {
  return getText(row, "partName") || getText(row, "partNumber");
}

function toFormValues(row: MappedRow): PartFormValues {
  return {
    name: getPartName(row),
    partNumber: getText(row, "partNumber"),
    unitCostCents: getNumberText(row, "unitCostCents") || "0",
    unitPriceCents: getNumberText(row, "unitPriceCents") || "0",
    openingQty: getNumberText(row, "openingQty"),
    reorderLevel: getNumberText(row, "reorderLevel"),
    unit: getText(row, "unit").toLowerCase().replace(PIECE_UNIT_PATTERN, ""),
    supplierId: "",
    listingUrl: "",
    notes: getNotes(row, "notes"),
  };
}

/** The problems that the part form's schema cannot find. */
function listCellProblems(row: MappedRow): string[] {
  const supplierIssues = supplierNameSchema.safeParse(getText(row, "supplier")).error?.issues ?? [];
  const problems = supplierIssues.map(({ message }) => describeProblem(row, "supplier", message));
  if (EXPONENT_PATTERN.test(getText(row, "partNumber"))) {
    problems.push(
      describeProblem(row, "partNumber", "The spreadsheet rounded it. Format the column as text."),
    );
  }
  return problems;
}

/** Plans each part with its opening count, and each supplier that is named but does not exist. */
export async function createPartPlanner({
  reader,
  createId,
  today,
}: PlanContext): Promise<RowPlanner> {
  const { pricing } = await getSettings(reader);
  const partIndex = createDuplicateIndex(
    getPartIdentity,
    await listExistingRecords(reader, "part"),
  );
  const existingSuppliers = await listExistingRecords(reader, "supplier");
  const supplierIdsByName = new Map(
    existingSuppliers.map(({ id, data }) => [toMatchKey(data.name), id]),
  );
  const parts: PlannedRecord<"part">[] = [];
  const suppliers: PlannedRecord<"supplier">[] = [];
  const stockCounts: PlannedRecord<"stockCount">[] = [];

  function resolveSupplierId(name: string): string {
    const existingId = supplierIdsByName.get(toMatchKey(name));
    if (existingId) return existingId;
    const id = createId();
    supplierIdsByName.set(toMatchKey(name), id);
    suppliers.push({ id, data: { name } });
    return id;
  }

  function planRow(row: MappedRow): RowOutcome {
    const { data: input, error } = partSchema.safeParse(toFormValues(row));
    const problems = [...(error ? describeIssues(row, error) : []), ...listCellProblems(row)];
    if (!input || problems.length > 0) return { status: "invalid", messages: problems };

    const { openingQty = "0", ...data } = input;
    const duplicate = partIndex.findDuplicate(data);
    if (duplicate)
      return {
        status: "duplicate",
        summary: data.partNumber,
        messages: [describeDuplicate(duplicate, "part")],
      };

    const supplierName = getText(row, "supplier");
    if (supplierName) data.supplierId = resolveSupplierId(supplierName);
    const messages: string[] = [];
    if (!getText(row, "unitCostCents")) messages.push("No cost in the file, so it's $0.00.");
    if (!getText(row, "unitPriceCents")) {
      data.unitPriceCents = suggestPriceCents(data.unitCostCents, pricing);
      messages.push("No price in the file, so it has your usual markup.");
    }

    const part = { id: createId(), data, rowNumber: row.rowNumber };
    parts.push(part);
    partIndex.addRecord(part);
    if (openingQty !== "0") {
      stockCounts.push({
        id: createId(),
        data: { partId: part.id, date: today, countedQty: openingQty, adjustmentQty: openingQty },
      });
    }
    const summary = joinDetails([
      `${formatQuantity(openingQty, data.unit)} in stock`,
      `Cost ${formatMoney(data.unitCostCents)}`,
      `Price ${formatMoney(data.unitPriceCents)}`,
    ]);
    return createImportedOutcome(summary, messages);
  }

  return {
    getTitle: getPartName,
    planRow,
    records: { supplier: suppliers, part: parts, stockCount: stockCounts },
  };
}
