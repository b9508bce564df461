import { z } from "zod/v3";

import { LINE_ITEM_KINDS, PART_CONDITIONS } from "@/domain/billing/line-items";
import type { LineQuantity } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { formatMoneyInput, formatOptionalMoneyInput } from "@/domain/money";

import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  type FieldSchema,
  makeOptional,
} from "./fields";
import { optionalIdSchema, partNumberSchema, priceSchema } from "./record-fields";

const MAX_MINUTES = 999_999;

/** The `vehicleId` form value that adds a copy of the line for each vehicle on the document. */
export const EACH_VEHICLE = "each";

function createLineItemSchema(quantitySchema: FieldSchema<LineQuantity>) {
  return z.object({
    kind: z.enum(LINE_ITEM_KINDS),
    description: createTextSchema({ maxLength: 500, requiredMessage: "Enter a description." }),
    quantity: quantitySchema,
    unitPriceCents: priceSchema,
    unitCostCents: makeOptional(createMoneySchema()).transform((cents) => cents ?? 0),
    taxable: z.boolean(),
    partNumber: partNumberSchema,
    partCondition: z
      .enum(["", ...PART_CONDITIONS])
      .transform((condition) => condition || undefined),
    vehicleId: optionalIdSchema,
  });
}

export const lineItemSchema = createLineItemSchema(
  createDecimalSchema().transform((qty) => ({ qty })),
);

export const timedLineItemSchema = createLineItemSchema(
  createIntegerSchema({ min: 1, max: MAX_MINUTES }).transform((minutes) => ({ minutes })),
);

type LineItemFormValues = z.input<typeof lineItemSchema>;
type ParsedLineItemForm = z.output<typeof lineItemSchema>;

export function toLineItemFormValues(
  line: LineItem,
  vehicleIds: readonly string[],
): LineItemFormValues {
  // A new line has no price yet; a saved one can be free.
  const formatPrice = line.description === "" ? formatOptionalMoneyInput : formatMoneyInput;
  return {
    kind: line.kind,
    description: line.description,
    quantity: String(line.minutes ?? line.qty ?? 1),
    unitPriceCents: formatPrice(line.unitPriceCents),
    unitCostCents: formatOptionalMoneyInput(line.unitCostCents),
    taxable: line.taxable,
    partNumber: line.partNumber ?? "",
    partCondition: line.partCondition ?? "",
    vehicleId: vehicleIds.find((vehicleId) => vehicleId === line.vehicleId) ?? "",
  };
}

/** Applies the form to `line`. Returns one line, or one per vehicle for `EACH_VEHICLE`. */
export function toLineItems(
  line: LineItem,
  { quantity, ...fields }: ParsedLineItemForm,
  vehicleIds: readonly string[],
): LineItem[] {
  const editedLine: LineItem = {
    ...line,
    ...fields,
    ...quantity,
    ...(fields.kind !== "part" && {
      partId: undefined,
      partNumber: undefined,
      partCondition: undefined,
    }),
  };
  return fields.vehicleId === EACH_VEHICLE
    ? vehicleIds.map((vehicleId) => ({ ...editedLine, vehicleId }))
    : [editedLine];
}
