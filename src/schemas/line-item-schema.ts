import { z } from "zod";

import type { LineItem } from "@/domain/entities";
import { LINE_ITEM_KINDS } from "@/domain/line-items";
import { formatMoneyInput, formatOptionalMoneyInput } from "@/domain/money";

import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  makeOptional,
} from "./fields";

const MAX_MINUTES = 999_999;

/** Exactly one of `qty` and `minutes` is defined, as on the line that is being edited. */
export const lineItemSchema = z.object({
  kind: z.enum(LINE_ITEM_KINDS),
  description: createTextSchema({ maxLength: 500, requiredMessage: "Enter a description." }),
  qty: createDecimalSchema().optional(),
  minutes: createIntegerSchema({ min: 1, max: MAX_MINUTES }).optional(),
  unitPriceCents: createMoneySchema({ requiredMessage: "Enter a price, or 0." }),
  unitCostCents: makeOptional(createMoneySchema()).transform((cents) => cents ?? 0),
  taxable: z.boolean(),
});

export function toLineItemFormValues(line: LineItem): z.input<typeof lineItemSchema> {
  // A new line has no price yet; a saved one can be free.
  const formatPrice = line.description === "" ? formatOptionalMoneyInput : formatMoneyInput;
  return {
    kind: line.kind,
    description: line.description,
    qty: line.qty,
    minutes: line.minutes?.toString(),
    unitPriceCents: formatPrice(line.unitPriceCents),
    unitCostCents: formatOptionalMoneyInput(line.unitCostCents),
    taxable: line.taxable,
  };
}
