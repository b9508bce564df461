import {
  type DetailsColumn,
  type DocumentPhoto,
  type LabeledValue,
  renderDetailsGrid,
  renderNotes,
  renderPhotos,
  renderSignature,
} from "@/documents/kit/blocks";
import type { Html, HtmlValue } from "@/documents/kit/html";
import { buildClientColumn, buildVehicleColumn } from "@/documents/kit/record-details";
import { formatDocumentName } from "@/domain/billing/documents";
import { formatTaxLabel, LINE_ITEM_KINDS } from "@/domain/billing/line-items";
import { formatFullDateTime } from "@/domain/date-format";
import { calculateSubtotalCents, getAppliedDiscountCents } from "@/domain/document-totals";
import type {
  ApprovalMethod,
  DocumentContent,
  LineItemKind,
  PhotoData,
  QuoteApprovalData,
} from "@/domain/entities";
import { PHOTO_KIND_LABELS, PHOTO_KINDS } from "@/domain/media/photos";
import { formatMoney } from "@/domain/money";
import { formatCount, joinDetails } from "@/utils/text";

const SUBTOTAL_LABELS: Record<LineItemKind, string> = {
  labor: "Labor",
  part: "Parts",
  fee: "Fees",
};

const APPROVAL_PHRASES: Record<ApprovalMethod, string> = {
  signature: "in person",
  phone: "by phone",
  text: "by text",
  email: "by e-mail",
};

function buildVehiclesColumn({ vehicles }: DocumentContent): DetailsColumn | undefined {
  if (vehicles.length === 0) return undefined;
  if (vehicles.length === 1) return buildVehicleColumn(vehicles[0]);
  return {
    title: "Fleet",
    heading: formatCount(vehicles.length, "vehicle"),
    lines: ["Listed below"],
  };
}

/** The client, the vehicle, and `summary` with the PO number and the exemption's tax ID. */
export function renderParties(
  content: DocumentContent,
  clientTitle: string,
  summary: DetailsColumn,
): Html {
  const { billTo, poNumber, taxExempt } = content;
  const values = [
    ...(summary.values ?? []),
    { label: "PO number", value: poNumber },
    { label: "Client tax ID", value: taxExempt && billTo?.taxId },
  ];
  return renderDetailsGrid([
    billTo && buildClientColumn(clientTitle, billTo),
    buildVehiclesColumn(content),
    { ...summary, values },
  ]);
}

/** The rows above the total: a subtotal per kind of line, their sum, the discount and the tax. */
export function listSubtotalRows(content: DocumentContent): LabeledValue[] {
  const { lineItems, subtotalCents, taxCents } = content;
  const kindRows = LINE_ITEM_KINDS.flatMap((kind) => {
    const lines = lineItems.filter((line) => line.kind === kind);
    if (lines.length === 0) return [];
    return { label: SUBTOTAL_LABELS[kind], value: formatMoney(calculateSubtotalCents(lines)) };
  });
  const appliedDiscountCents = getAppliedDiscountCents(content);
  return [
    ...kindRows,
    { label: "Subtotal", value: formatMoney(subtotalCents), emphasis: "strong" },
    { label: "Discount", value: appliedDiscountCents > 0 && formatMoney(-appliedDiscountCents) },
    { label: formatTaxLabel(content), value: formatMoney(taxCents) },
  ];
}

export function renderApproval(approval: QuoteApprovalData): HtmlValue {
  const { method, signerName, signerContact, signedAt, signaturePng, amountCents, quote } =
    approval;
  const title = "Client approval";
  const quoteName = formatDocumentName("Quote", quote.number);
  const statement = `${quoteName} approved ${APPROVAL_PHRASES[method]} for ${formatMoney(amountCents)}.`;
  const caption = joinDetails([signerName, signerContact, formatFullDateTime(signedAt)]);
  return signaturePng
    ? renderSignature({ title, statement, signaturePng, caption })
    : renderNotes([{ title, text: `${statement}\n${caption}` }]);
}

function listDocumentPhotos(photos: readonly PhotoData[]): DocumentPhoto[] {
  const sortedPhotos = PHOTO_KINDS.flatMap((kind) => photos.filter((photo) => photo.kind === kind));
  return sortedPhotos.flatMap(({ kind, remoteId, caption }) => {
    const label = kind === "other" ? undefined : PHOTO_KIND_LABELS[kind];
    return remoteId ? { mediaId: remoteId, label, caption } : [];
  });
}

/** The terms, the warranty and the photos, which end a quote or an invoice. */
export function renderAppendix(
  { terms, warranty }: DocumentContent,
  photos: readonly PhotoData[],
): HtmlValue {
  return [
    renderNotes([
      { title: "Terms", text: terms },
      { title: "Warranty", text: warranty },
    ]),
    renderPhotos("Photos", listDocumentPhotos(photos)),
  ];
}
