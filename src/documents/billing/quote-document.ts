import {
  type BadgeContent,
  type LabeledValue,
  renderNotes,
  renderSignature,
  renderTotals,
} from "@/documents/kit/blocks";
import type { HtmlValue } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { formatFullDate } from "@/domain/date-format";
import type { PhotoData, QuoteApprovalData, QuoteData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";

import { listSubtotalRows, renderAppendix, renderApproval, renderParties } from "./content-blocks";
import { renderLineItems } from "./line-item-table";

export interface QuoteDocumentData {
  /** For an approved quote, the content that its approval holds. */
  quote: QuoteData;
  approval?: QuoteApprovalData;
  /** Whether the client called the work off after approving it. */
  isCancelled?: boolean;
  /** On a supplement, the number of the quote that it adds work to. */
  parentNumber?: string;
  photos: readonly PhotoData[];
}

function getStatusBadge({
  quote,
  approval,
  isCancelled,
}: QuoteDocumentData): BadgeContent | undefined {
  if (isCancelled) return { label: "Cancelled", tone: "neutral" };
  if (approval) return { label: "Approved", tone: "success" };
  return quote.status === "declined" ? { label: "Declined", tone: "neutral" } : undefined;
}

function renderApprovalArea({ quote, approval }: QuoteDocumentData): HtmlValue {
  if (approval) return renderApproval(approval);
  if (quote.status === "declined") return undefined;
  return renderSignature({
    title: "Client approval",
    statement: "I approve the work and the total shown.",
    caption: "Signature and date",
  });
}

export function renderQuoteDocument(data: QuoteDocumentData): PrintableDocument {
  const { quote, parentNumber, photos } = data;
  const totalLabel = quote.parentQuoteId ? "Additional total" : "Quote total";
  const totalText = formatMoney(quote.totalCents);
  const totalRows: LabeledValue[] = [
    ...listSubtotalRows(quote),
    { label: totalLabel, value: totalText, emphasis: "highlight" },
  ];
  return renderDocument({
    title: "Quote",
    reference: quote.number ?? "Draft",
    badge: getStatusBadge(data),
    business: quote.business,
    body: [
      renderParties(quote, "Prepared for", {
        title: totalLabel,
        figure: totalText,
        values: [
          { label: "Quote date", value: quote.issuedAt && formatFullDate(quote.issuedAt) },
          { label: "Valid until", value: formatFullDate(quote.expiresAt) },
          { label: "Adds to quote", value: parentNumber },
        ],
      }),
      renderLineItems(quote, quote.title),
      renderTotals(totalRows, [
        renderNotes([{ title: "Notes", text: quote.notes }]),
        renderApprovalArea(data),
      ]),
      renderAppendix(quote, photos),
    ],
  });
}
