import { formatMoney } from "@/domain/money";
import { requestConfirmation } from "@/stores/dialog-store";

/** The hint under a payment's amount. `amountCents` is undefined while the text is not valid. */
export function describeRemainder(amountCents: number | undefined, dueCents: number): string {
  if (amountCents === undefined) return `The balance is ${formatMoney(dueCents)}`;
  if (amountCents === dueCents) return "Pays the balance in full";
  return amountCents < dueCents
    ? `Leaves ${formatMoney(dueCents - amountCents)} to pay`
    : `${formatMoney(amountCents - dueCents)} more than the balance`;
}

export function confirmOverpayment(
  amountCents: number,
  dueCents: number,
  invoiceName = "The invoice",
): Promise<boolean> {
  return requestConfirmation({
    title: "More than the balance",
    message: `This payment is ${formatMoney(amountCents - dueCents)} more than the ${formatMoney(dueCents)} owed. ${invoiceName} will show as overpaid.`,
    confirmLabel: "Record anyway",
    cancelLabel: "Change amount",
  });
}
