import type { z } from "zod";

import type { InvoiceInput } from "@/domain/billing/invoices";

import { documentSchema, toDocumentFormValues } from "./document-schema";
import { dateSchema } from "./fields";

export const invoiceSchema = documentSchema
  .safeExtend({ issuedAt: dateSchema, dueAt: dateSchema })
  .refine(({ issuedAt, dueAt }) => dueAt >= issuedAt, {
    path: ["dueAt"],
    error: "Pick the invoice date or later.",
  });

export type InvoiceFormValues = z.input<typeof invoiceSchema>;
export type ParsedInvoiceForm = z.output<typeof invoiceSchema>;

export function toInvoiceFormValues(input: InvoiceInput): InvoiceFormValues {
  return { ...toDocumentFormValues(input), issuedAt: input.issuedAt, dueAt: input.dueAt };
}
