import { z } from "zod";

import { PAYMENT_METHODS, type PaymentInput } from "@/domain/invoices";
import { formatOptionalMoneyInput } from "@/domain/money";

import { createMoneySchema, createTextSchema, dateSchema, makeOptional } from "./fields";

export const paymentSchema = z.object({
  amountCents: createMoneySchema({ requiredMessage: "Enter the amount paid.", minCents: 1 }),
  method: z.enum(PAYMENT_METHODS),
  date: dateSchema,
  reference: makeOptional(createTextSchema({ maxLength: 60 })),
});

export function toPaymentFormValues(payment: PaymentInput): z.input<typeof paymentSchema> {
  return {
    amountCents: formatOptionalMoneyInput(payment.amountCents),
    method: payment.method,
    date: payment.date,
    reference: payment.reference ?? "",
  };
}
