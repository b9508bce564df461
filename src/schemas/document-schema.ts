import { z } from "zod/v3";

import type { DocumentInput } from "@/domain/billing/documents";
import { calculateSubtotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { formatOptionalMoneyInput } from "@/domain/money";

import { createTextSchema, makeOptional, percentSchema } from "./fields";
import { amountOrZeroSchema, clientIdSchema, poNumberSchema } from "./record-fields";

/** The fields that the quote form and the invoice form share. Both add `checkDiscount`. */
export const documentSchema = z.object({
  clientId: clientIdSchema,
  vehicleIds: z.array(z.string()),
  // Each line has already passed `lineItemSchema`.
  lineItems: z.array(z.custom<LineItem>()),
  discountCents: amountOrZeroSchema,
  taxRate: percentSchema,
  poNumber: poNumberSchema,
  notes: makeOptional(createTextSchema({ maxLength: 2000 })),
});

export function checkDiscount(
  { lineItems, discountCents }: z.output<typeof documentSchema>,
  context: z.RefinementCtx,
): void {
  if (discountCents > calculateSubtotalCents(lineItems)) {
    const message = "Enter no more than the subtotal.";
    context.addIssue({ code: "custom", path: ["discountCents"], message });
  }
}

export type DocumentFormValues = z.input<typeof documentSchema>;

export function toDocumentFormValues(input: DocumentInput): DocumentFormValues {
  return {
    clientId: input.clientId,
    vehicleIds: input.vehicleIds,
    lineItems: input.lineItems,
    discountCents: formatOptionalMoneyInput(input.discountCents),
    taxRate: input.taxRate,
    poNumber: input.poNumber ?? "",
    notes: input.notes ?? "",
  };
}
