import type { PartData } from "@/domain/entities";
import { makeOptional } from "@/schemas/fields";
import { type PartFormValues, partSchema, supplierSchema } from "@/schemas/inventory-schemas";

import {
  describeIssues,
  describeProblem,
  getNotes,
  getNumberText,
  getText,
  type MappedRow,
  type ParsedRow,
} from "./mapped-rows";

const PIECE_UNIT_PATTERN = /^(ea|each|pcs?|pieces?)\.?$/;
const EXPONENT_PATTERN = /^\d(\.\d+)?E\+\d+$/i;

const supplierNameSchema = makeOptional(supplierSchema.shape.name);

export interface ParsedPartRow extends ParsedRow<PartData> {
  openingQty: string;
}

export function getPartName(row: MappedRow): string {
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

/** Validates a row as the part form would. */
export function parsePart(row: MappedRow): ParsedPartRow {
  const { data: input, error } = partSchema.safeParse(toFormValues(row));
  const problems = [...(error ? describeIssues(row, error) : []), ...listCellProblems(row)];
  if (!input || problems.length > 0) return { row, openingQty: "0", problems };
  const { openingQty = "0", ...data } = input;
  return { row, data, openingQty, problems };
}
