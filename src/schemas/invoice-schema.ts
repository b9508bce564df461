import type { z } from "zod/v3";

import type { InvoiceInput } from "@/domain/billing/invoices";

import { checkDiscount, documentSchema, toDocumentFormValues } from "./document-schema";
import { dateSchema } from "./fields";

export const invoiceSchema = documentSchema
  .extend({ issuedAt: dateSchema, dueAt: dateSchema })
  .superRefine(checkDiscount)
  .refine(({ issuedAt, dueAt }) => dueAt >= issuedAt, {
    path: ["dueAt"],
    message: "Pick the invoice date or later.",
  });

export type InvoiceFormValues = z.input<typeof invoiceSchema>;
export type ParsedInvoiceForm = z.output<typeof invoiceSchema>;

export function toInvoiceFormValues(input: InvoiceInput): InvoiceFormValues {
  return { ...toDocumentFormValues(input), issuedAt: input.issuedAt, dueAt: input.dueAt };
}
