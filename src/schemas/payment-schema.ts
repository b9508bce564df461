import { z } from "zod/v3";

import { PAYMENT_METHODS, type PaymentInput } from "@/domain/billing/invoices";
import { formatMoney, formatOptionalMoneyInput } from "@/domain/money";
import { sumPayments } from "@/domain/payments/payments";

import { createMoneySchema, createTextSchema, dateSchema, makeOptional } from "./fields";
import { amountOrZeroSchema } from "./record-fields";

export const paymentAmountSchema = createMoneySchema({
  requiredMessage: "Enter the amount.",
  minCents: 1,
});

export const paymentSchema = z.object({
  amountCents: paymentAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  date: dateSchema,
  reference: makeOptional(createTextSchema({ maxLength: 60 })),
});

export type PaymentFormValues = z.input<typeof paymentSchema>;

/** The amount is entered as a positive number, up to `refundableCents`. */
export function createRefundSchema(refundableCents: number): z.ZodEffects<typeof paymentSchema> {
  return paymentSchema.refine(({ amountCents }) => amountCents <= refundableCents, {
    path: ["amountCents"],
    message: `Enter no more than the ${formatMoney(refundableCents)} paid.`,
  });
}

export const splitPaymentSchema = paymentSchema
  .extend({
    allocations: z.array(z.object({ invoiceId: z.string(), amountCents: amountOrZeroSchema })),
  })
  .refine(({ amountCents, allocations }) => sumPayments(allocations) === amountCents, {
    path: ["amountCents"],
    message: "Make the amounts below add up to this payment.",
  });

export type SplitPaymentFormValues = z.input<typeof splitPaymentSchema>;

/** A refund's amount is shown without its sign. */
export function toPaymentFormValues(payment: PaymentInput): PaymentFormValues {
  return {
    amountCents: formatOptionalMoneyInput(Math.abs(payment.amountCents)),
    method: payment.method,
    date: payment.date,
    reference: payment.reference ?? "",
  };
}
