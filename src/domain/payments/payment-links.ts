import type { InvoiceData, PaymentLinkData, PaymentLinkStatus } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { RuleError } from "@/domain/rule-error";

export const MIN_LINK_AMOUNT_CENTS = 50;
export const MAX_LINK_AMOUNT_CENTS = 99_999_999;

/** An `outdated` link is for another balance, and stays payable until this device syncs. */
type PaymentLinkStage = PaymentLinkStatus | "outdated";

interface LinkedInvoice {
  data: Pick<InvoiceData, "number" | "status">;
  deletedAt: string | null;
  balanceCents: number;
}

/** Whether money can still arrive through the link. */
export function isLinkOpen({ status }: Pick<PaymentLinkData, "status">): boolean {
  return status === "active" || status === "processing";
}

export function getLinkStage(link: PaymentLinkData, balanceCents: number): PaymentLinkStage {
  return link.status === "active" && link.amountCents !== balanceCents ? "outdated" : link.status;
}

/** Throws a `RuleError` unless a link can be created for the invoice, whose links are `links`. */
export function validateLinkRequest(
  { data, deletedAt, balanceCents }: LinkedInvoice,
  links: readonly PaymentLinkData[],
): void {
  if (data.status === "void" || deletedAt) {
    throw new RuleError("This invoice was voided or deleted on another device.");
  }
  if (!data.number) throw new RuleError("Give this invoice a number first.");
  if (links.some(({ status }) => status === "processing")) {
    throw new RuleError(
      "The client has already paid by bank. That takes a few business days to arrive.",
    );
  }
  if (balanceCents <= 0) throw new RuleError("Nothing is left to pay on this invoice.");
  if (balanceCents < MIN_LINK_AMOUNT_CENTS || balanceCents > MAX_LINK_AMOUNT_CENTS) {
    const range = `${formatMoney(MIN_LINK_AMOUNT_CENTS)} to ${formatMoney(MAX_LINK_AMOUNT_CENTS)}`;
    throw new RuleError(`A link can take ${range}. Record this payment by hand.`);
  }
}
