import { type DocumentInput, toDocumentInput } from "@/domain/billing/documents";
import { groupLinesByVehicle } from "@/domain/billing/line-items";
import { addDays, type LocalDate } from "@/domain/dates";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type {
  ApprovalMethod,
  LineItem,
  QuoteApprovalData,
  QuoteData,
  StoredQuoteStatus,
} from "@/domain/entities";
import type { Settings } from "@/domain/settings";
import { sumBy } from "@/utils/collections";

/** The part of a quote's status that does not depend on the date. */
export type QuoteStage = StoredQuoteStatus | "approved" | "cancelled" | "converted";

export type QuoteStatus = QuoteStage | "expired";

/** The fields of a quote that its editor sets. */
export interface QuoteInput
  extends
    DocumentInput,
    Pick<QuoteData, "title" | "expiresAt" | "parentQuoteId" | "declinedQuoteId"> {
  issuedAt: LocalDate;
}

export type ApprovalInput = Omit<QuoteApprovalData, "quoteId" | "quote">;

interface StagedQuote {
  stage: QuoteStage;
  data: QuoteData;
}

export const REMOTE_APPROVAL_METHODS = [
  "phone",
  "text",
  "email",
] as const satisfies ApprovalMethod[];

/** An approval takes precedence over the stored status, which another device can overwrite. */
export function getQuoteStage(
  { status, cancelledAt }: Pick<QuoteData, "status" | "cancelledAt">,
  { isApproved, isInvoiced }: { isApproved: boolean; isInvoiced: boolean },
): QuoteStage {
  if (isInvoiced) return "converted";
  if (!isApproved) return status;
  return cancelledAt ? "cancelled" : "approved";
}

/** Whether the client has not decided yet. Only such a quote expires. */
export function isPendingStage(stage: QuoteStage): boolean {
  return stage === "draft" || stage === "sent";
}

export function isLockedStage(stage: QuoteStage): boolean {
  return stage === "approved" || stage === "cancelled" || stage === "converted";
}

/** Whether the work may still go ahead and has no invoice yet. */
export function isOpenStage(stage: QuoteStage): boolean {
  return isPendingStage(stage) || stage === "approved";
}

/** A quote is valid through the whole of its last day. */
export function isExpiredOn(expiresAt: LocalDate, date: LocalDate): boolean {
  return date > expiresAt;
}

export function getQuoteStatus({ stage, data }: StagedQuote, today: LocalDate): QuoteStatus {
  return isPendingStage(stage) && isExpiredOn(data.expiresAt, today) ? "expired" : stage;
}

export function calculateExpiryDate(startDate: LocalDate, settings: Settings): LocalDate {
  return addDays(startDate, settings.documents.quoteValidityDays);
}

/** Returns the stored data if `quote` was sent to `clientId`; a save then keeps its snapshots. */
export function findSentData(
  quote: StagedQuote | undefined,
  clientId: string,
): QuoteData | undefined {
  return quote?.stage !== "draft" && quote?.data.clientId === clientId ? quote.data : undefined;
}

/** The title, or else the description of the first labor line or of the first line. */
export function getQuoteTitle({
  title,
  lineItems,
}: Pick<QuoteData, "title" | "lineItems">): string {
  const mainLine = lineItems.find(({ kind }) => kind === "labor") ?? lineItems.at(0);
  return title ?? mainLine?.description ?? "Untitled quote";
}

/** The lines that apply to `vehicleId`: its own, and those that name no vehicle. */
export function filterVehicleLines(
  { lineItems, vehicles }: QuoteData,
  vehicleId: string,
): LineItem[] {
  return groupLinesByVehicle(lineItems, vehicles)
    .filter(({ vehicle }) => vehicle === undefined || vehicle.vehicleId === vehicleId)
    .flatMap(({ entries }) => entries.map(({ line }) => line));
}

/**
 * Combines a quote and its supplements into the content of one invoice. The tax rate and PO number
 * are those of the first quote. The lines of a one-vehicle quote are assigned to that vehicle.
 */
export function mergeQuotes(quotes: readonly QuoteData[]): DocumentInput {
  const inputs = quotes.map(toDocumentInput);
  const notes = new Set(inputs.flatMap((input) => input.notes ?? []));
  return {
    ...inputs[0],
    vehicleIds: [...new Set(inputs.flatMap((input) => input.vehicleIds))],
    lineItems: inputs.flatMap(({ lineItems, vehicleIds }) =>
      vehicleIds.length === 1
        ? lineItems.map((line) => ({ ...line, vehicleId: vehicleIds[0] }))
        : lineItems,
    ),
    discountCents: sumBy(inputs, (input) => input.discountCents),
    notes: [...notes].join("\n\n") || undefined,
  };
}

/**
 * The tax that one invoice for `quotes` has above their separate taxes at the same rate. The invoice
 * rounds once, and shares each discount among the lines of every quote. Can be negative.
 */
export function calculateMergeTaxCents(quotes: readonly QuoteData[]): number {
  const [{ taxRate: taxRatePercent, taxExempt }] = quotes;
  const calculateTaxCents = ({ lineItems, discountCents }: DocumentInput | QuoteData) =>
    calculateDocumentTotals({ lineItems, discountCents, taxRatePercent, taxExempt }).taxCents;
  return calculateTaxCents(mergeQuotes(quotes)) - sumBy(quotes, calculateTaxCents);
}

/** The budget of a job that does the work of `quotes`: their total before tax. */
export function calculateQuotedBudgetCents(quotes: readonly { data: QuoteData }[]): number {
  return sumBy(quotes, ({ data }) => data.totalCents - data.taxCents);
}
