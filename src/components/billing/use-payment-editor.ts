import { useState } from "react";

import type { Payment } from "@/domain/entities";
import { isRefund } from "@/domain/payments/payments";

type SheetKind = "payment" | "refund";

export interface PaymentEditor {
  /** Undefined while no sheet is open. */
  sheetKind?: SheetKind;
  /** The current version of the record that the open sheet corrects. */
  editedPayment?: Payment;
  openNewPayment: () => void;
  openNewRefund: () => void;
  editPayment: (payment: Payment) => void;
  closeSheet: () => void;
}

/** Tracks which sheet is open for `payments`. It closes if the record that it edits is deleted. */
export function usePaymentEditor(payments: readonly Payment[]): PaymentEditor {
  const [sheet, setSheet] = useState<{ kind: SheetKind; paymentId?: string }>();
  const editedPayment = payments.find(({ id }) => id === sheet?.paymentId);
  if (sheet?.paymentId && !editedPayment) setSheet(undefined);

  return {
    sheetKind: sheet?.kind,
    editedPayment,
    openNewPayment: () => setSheet({ kind: "payment" }),
    openNewRefund: () => setSheet({ kind: "refund" }),
    editPayment: ({ id, data }) =>
      setSheet({ kind: isRefund(data) ? "refund" : "payment", paymentId: id }),
    closeSheet: () => setSheet(undefined),
  };
}
