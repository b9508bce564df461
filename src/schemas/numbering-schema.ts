import { z } from "zod/v3";

import type { NumberKind } from "@/api/api-types";
import type { Settings, SettingsChanges } from "@/domain/settings";

import { createIntegerSchema, makeOptional } from "./fields";

/** The settings that invoices and quotes each have. */
export const numberingSchema = z.object({
  prefix: z.string().trim().max(10, "Shorten this to 10 characters or fewer."),
  /** Blank leaves the counter as it is. */
  nextNumber: makeOptional(createIntegerSchema({ min: 1, max: 99_999_999 })),
  /** Days from issue until an invoice is due or a quote expires. */
  dayCount: createIntegerSchema({
    min: 0,
    max: 365,
    requiredMessage: "Enter a number of days, or 0.",
  }),
});

export type NumberingFormValues = z.input<typeof numberingSchema>;
export type ParsedNumbering = z.output<typeof numberingSchema>;

export function toNumberingFormValues(
  kind: NumberKind,
  { numbering, documents }: Settings,
  nextNumber: number | undefined,
): NumberingFormValues {
  return {
    prefix: kind === "invoice" ? numbering.invoicePrefix : numbering.quotePrefix,
    nextNumber: nextNumber?.toString() ?? "",
    dayCount: String(kind === "invoice" ? documents.paymentTermsDays : documents.quoteValidityDays),
  };
}

/** Omits `nextNumber`, because the server holds the counter. */
export function getNumberingChanges(
  kind: NumberKind,
  { prefix, dayCount }: ParsedNumbering,
): SettingsChanges {
  return kind === "invoice"
    ? { numbering: { invoicePrefix: prefix }, documents: { paymentTermsDays: dayCount } }
    : { numbering: { quotePrefix: prefix }, documents: { quoteValidityDays: dayCount } };
}
