import { z } from "zod";

import type { DocumentInput } from "@/domain/billing/documents";
import { calculateSubtotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { formatOptionalMoneyInput } from "@/domain/money";

import { createTextSchema, makeOptional, percentSchema } from "./fields";
import { amountOrZeroSchema, clientIdSchema, poNumberSchema } from "./record-fields";

/** The fields that the quote form and the invoice form share. */
export const documentSchema = z
  .object({
    clientId: clientIdSchema,
    vehicleIds: z.array(z.string()),
    // Each line has already passed `lineItemSchema`.
    lineItems: z.array(z.custom<LineItem>()),
    discountCents: amountOrZeroSchema,
    taxRate: percentSchema,
    poNumber: poNumberSchema,
    notes: makeOptional(createTextSchema({ maxLength: 2000 })),
  })
  .refine(({ lineItems, discountCents }) => discountCents <= calculateSubtotalCents(lineItems), {
    path: ["discountCents"],
    error: "Enter no more than the subtotal.",
  });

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
