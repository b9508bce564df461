import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { isLockedStage, type QuoteStatus } from "@/domain/quotes/quotes";

export type QuoteActionName =
  | "edit"
  | "addLines"
  | "send"
  | "markSent"
  | "extend"
  | "captureSignature"
  | "recordApproval"
  | "removeApproval"
  | "openOrCreateJob"
  | "convertToInvoice"
  | "openInvoice"
  | "addSupplement"
  | "copy"
  | "quoteAgain"
  | "decline"
  | "reopen"
  | "cancel"
  | "reinstate"
  | "delete";

interface QuoteActionLayout {
  header: QuoteActionName;
  /** The last one is the primary action. */
  footer: QuoteActionName[];
  menu: QuoteActionName[];
}

const PENDING_MENU: QuoteActionName[] = [
  "openOrCreateJob",
  "convertToInvoice",
  "extend",
  "copy",
  "decline",
  "delete",
];

const LAYOUTS: Record<QuoteStatus, QuoteActionLayout> = {
  draft: {
    header: "edit",
    footer: ["send", "captureSignature"],
    menu: ["recordApproval", "markSent", ...PENDING_MENU],
  },
  sent: {
    header: "edit",
    footer: ["recordApproval", "captureSignature"],
    menu: ["send", ...PENDING_MENU],
  },
  expired: { header: "edit", footer: ["recordApproval", "captureSignature"], menu: PENDING_MENU },
  declined: { header: "copy", footer: ["reopen", "quoteAgain"], menu: ["send", "delete"] },
  approved: {
    header: "send",
    footer: ["openOrCreateJob", "convertToInvoice"],
    menu: ["addSupplement", "copy", "cancel"],
  },
  cancelled: { header: "copy", footer: ["reinstate"], menu: ["copy"] },
  converted: { header: "send", footer: ["openInvoice"], menu: ["addSupplement", "copy"] },
};

export function getQuoteActionLayout(
  { stage, data, approval }: QuoteDetail,
  status: QuoteStatus,
): QuoteActionLayout {
  if (data.lineItems.length === 0 && !isLockedStage(stage)) {
    return { header: "edit", footer: ["addLines"], menu: ["delete"] };
  }
  const layout = LAYOUTS[status];
  const isApprovalRemovable = status === "approved" && approval?.data.method !== "signature";
  return isApprovalRemovable ? { ...layout, menu: [...layout.menu, "removeApproval"] } : layout;
}
