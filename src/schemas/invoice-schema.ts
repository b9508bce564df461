import { z } from "zod";

import { calculateSubtotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import type { InvoiceInput } from "@/domain/invoices";
import { formatOptionalMoneyInput } from "@/domain/money";

import {
  createMoneySchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  percentSchema,
} from "./fields";

export const discountSchema = makeOptional(createMoneySchema()).transform((cents) => cents ?? 0);

export const invoiceSchema = z
  .object({
    clientId: z.string().min(1, "Choose a client."),
    vehicleIds: z.array(z.string()),
    issuedAt: dateSchema,
    dueAt: dateSchema,
    // Each line has already passed `lineItemSchema`.
    lineItems: z.array(z.custom<LineItem>()),
    discountCents: discountSchema,
    taxRate: percentSchema,
    poNumber: makeOptional(createTextSchema({ maxLength: 40 })),
    notes: makeOptional(createTextSchema({ maxLength: 2000 })),
  })
  .refine(({ issuedAt, dueAt }) => dueAt >= issuedAt, {
    path: ["dueAt"],
    error: "Pick the invoice date or later.",
  })
  .refine(({ lineItems, discountCents }) => discountCents <= calculateSubtotalCents(lineItems), {
    path: ["discountCents"],
    error: "Enter no more than the subtotal.",
  });

export type InvoiceFormValues = z.input<typeof invoiceSchema>;
export type ParsedInvoiceForm = z.output<typeof invoiceSchema>;

export function toInvoiceFormValues(input: InvoiceInput): InvoiceFormValues {
  return {
    clientId: input.clientId,
    vehicleIds: input.vehicleIds,
    issuedAt: input.issuedAt,
    dueAt: input.dueAt,
    lineItems: input.lineItems,
    discountCents: formatOptionalMoneyInput(input.discountCents),
    taxRate: input.taxRate,
    poNumber: input.poNumber ?? "",
    notes: input.notes ?? "",
  };
}
