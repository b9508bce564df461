import type { BadgeProps } from "@/components/shared/badge";
import type { IconName } from "@/components/shared/icon";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { formatShortDate } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { ApprovalMethod } from "@/domain/entities";
import {
  getQuoteStatus,
  isExpiredOn,
  isPendingStage,
  type QuoteStatus,
} from "@/domain/quotes/quotes";

const STATUS_BADGES: Record<QuoteStatus, BadgeProps> = {
  draft: { label: "Draft", tone: "neutral" },
  sent: { label: "Sent", tone: "info" },
  expired: { label: "Expired", tone: "danger" },
  declined: { label: "Declined", tone: "neutral" },
  approved: { label: "Approved", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  converted: { label: "Converted", tone: "success" },
};

export const APPROVAL_METHOD_PRESENTATION: Record<
  ApprovalMethod,
  { label: string; summary: string; icon: IconName }
> = {
  signature: { label: "Signature", summary: "Signed", icon: "draw" },
  phone: { label: "Phone", summary: "By phone", icon: "call" },
  text: { label: "Text", summary: "By text", icon: "sms" },
  email: { label: "E-mail", summary: "By e-mail", icon: "mail" },
};

export function getQuoteBadge(quote: QuoteDetail, today: LocalDate): BadgeProps {
  const status = getQuoteStatus(quote, today);
  const isSigned = status === "approved" && quote.approval?.data.method === "signature";
  return isSigned ? { label: "Signed", tone: "success" } : STATUS_BADGES[status];
}

/** The date that matters at the quote's stage: "valid until Jan 20" or "approved Jan 6". */
export function formatQuoteDate(
  { stage, data, approval, issuedAt }: QuoteDetail,
  today: LocalDate,
): string {
  if (approval) return `approved ${formatShortDate(toLocalDate(approval.data.signedAt), today)}`;
  if (!isPendingStage(stage)) return `quoted ${formatShortDate(issuedAt, today)}`;
  if (data.expiresAt === today) return "expires today";
  const prefix = isExpiredOn(data.expiresAt, today) ? "expired" : "valid until";
  return `${prefix} ${formatShortDate(data.expiresAt, today)}`;
}
