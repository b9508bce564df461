import { useState } from "react";

import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment, PaymentMethod } from "@/domain/entities";
import { useToday } from "@/hooks/time/use-today";
import { type PaymentFormValues, toPaymentFormValues } from "@/schemas/payment-schema";

/** The values of `payment`, or else those of a new one, which stay as they were at mount. */
export function usePaymentFormValues(
  payment: Payment | undefined,
  defaultAmountCents: number,
  defaultMethod: PaymentMethod = "cash",
): PaymentFormValues {
  const today = useToday();
  const [newPayment] = useState<PaymentInput>({
    amountCents: defaultAmountCents,
    method: defaultMethod,
    date: today,
  });
  return toPaymentFormValues(payment?.data ?? newPayment);
}
