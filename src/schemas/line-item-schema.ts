import { z } from "zod";

import type { LineQuantity } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { LINE_ITEM_KINDS } from "@/domain/line-items";
import { formatMoneyInput, formatOptionalMoneyInput } from "@/domain/money";

import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  type FieldSchema,
  makeOptional,
} from "./fields";

const MAX_MINUTES = 999_999;

function createLineItemSchema(quantitySchema: FieldSchema<LineQuantity>) {
  return z.object({
    kind: z.enum(LINE_ITEM_KINDS),
    description: createTextSchema({ maxLength: 500, requiredMessage: "Enter a description." }),
    quantity: quantitySchema,
    unitPriceCents: createMoneySchema({ requiredMessage: "Enter a price, or 0." }),
    unitCostCents: makeOptional(createMoneySchema()).transform((cents) => cents ?? 0),
    taxable: z.boolean(),
  });
}

export const lineItemSchema = createLineItemSchema(
  createDecimalSchema().transform((qty) => ({ qty })),
);

export const timedLineItemSchema = createLineItemSchema(
  createIntegerSchema({ min: 1, max: MAX_MINUTES }).transform((minutes) => ({ minutes })),
);

export function toLineItemFormValues(line: LineItem): z.input<typeof lineItemSchema> {
  // A new line has no price yet; a saved one can be free.
  const formatPrice = line.description === "" ? formatOptionalMoneyInput : formatMoneyInput;
  return {
    kind: line.kind,
    description: line.description,
    quantity: String(line.minutes ?? line.qty ?? 1),
    unitPriceCents: formatPrice(line.unitPriceCents),
    unitCostCents: formatOptionalMoneyInput(line.unitCostCents),
    taxable: line.taxable,
  };
}
