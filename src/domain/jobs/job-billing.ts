import Big from "big.js";

import { createLineItem } from "@/domain/billing/line-items";
import type { Invoice, JobData, LineItem, Quote, QuoteData, TimeEntry } from "@/domain/entities";
import { mergeQuotes } from "@/domain/quotes/quotes";
import type { Settings } from "@/domain/settings";
import { groupBy } from "@/utils/collections";

import { createJobPartLineItem, type JobPartDetail } from "./job-parts";

export interface JobBillingSources {
  job: JobData;
  /** The job's vehicles that were not skipped. */
  servicedVehicleIds: string[];
  timeEntries: readonly Pick<TimeEntry, "id" | "data">[];
  parts: readonly JobPartDetail[];
  /** Each with the content that the client approved. */
  approvedQuotes: readonly Pick<Quote, "id" | "data">[];
  /** The invoices for the job or its quotes that are not void. */
  invoices: readonly Invoice[];
  settings: Settings;
}

export type JobVehicles = Pick<JobBillingSources, "job" | "servicedVehicleIds">;

export interface JobBill {
  lineItems: LineItem[];
  /** Work that an agreed price may already include. The owner decides whether to bill it. */
  offeredLineItems: LineItem[];
  quoteIds: string[];
  /** What the client approved along with the lines. Undefined without a quote. */
  quoteTerms?: Pick<QuoteData, "discountCents" | "taxRate" | "poNumber" | "notes">;
}

function isSameText(first: string | undefined, second: string | undefined): boolean {
  return Boolean(first) && first?.toLowerCase() === second?.toLowerCase();
}

function isSameItem(first: LineItem, second: LineItem): boolean {
  if (first.kind !== second.kind) return false;
  return (
    isSameText(first.partId, second.partId) ||
    isSameText(first.partNumber, second.partNumber) ||
    isSameText(first.description, second.description)
  );
}

/**
 * Returns a function that finds the `candidates` for the same item and vehicle as a line. A line
 * without a vehicle matches any vehicle. Grouping keeps the work linear in the size of a fleet.
 */
function createLineMatcher<T extends LineItem>(candidates: T[]): (line: LineItem) => T[] {
  const candidatesByVehicleId = groupBy(candidates, ({ vehicleId }) => vehicleId);
  return (line) => {
    const vehicleCandidates = line.vehicleId
      ? [line.vehicleId, undefined].flatMap((id) => candidatesByVehicleId.get(id) ?? [])
      : candidates;
    return vehicleCandidates.filter((candidate) => isSameItem(candidate, line));
  };
}

/** The id of the time entry or job part that `line` bills. */
function getSourceId(line: LineItem): string | undefined {
  return line.timeEntryId ?? line.jobPartId;
}

/** Identifies an offered line across recalculations of a job's bill. */
export function getOfferKey(line: LineItem): string {
  return getSourceId(line) ?? [line.vehicleId, line.kind, line.description].join("/");
}

/** Fleet Service repeats the flat-rate lines for each vehicle that was not skipped. */
export function createFlatRateLines({ job, servicedVehicleIds }: JobVehicles): LineItem[] {
  if (job.type !== "fleet_service") return job.flatRateLineItems;
  return servicedVehicleIds.flatMap((vehicleId) =>
    job.flatRateLineItems.map((line) => ({ ...line, vehicleId })),
  );
}

function createTimeLines({ job, timeEntries, settings }: JobBillingSources): LineItem[] {
  return timeEntries
    .filter(({ data }) => data.billable && data.minutes > 0)
    .map(({ id, data }) => ({
      ...createLineItem("labor", settings),
      description: data.description ?? job.title,
      qty: undefined,
      minutes: data.minutes,
      unitPriceCents: data.rateCents,
      vehicleId: data.vehicleId,
      timeEntryId: id,
    }));
}

/** A quote for some vehicles of a fleet says nothing about the price of the others. */
function isInQuoteScope({ vehicleId }: LineItem, quotedVehicleIds: readonly string[]): boolean {
  return !vehicleId || quotedVehicleIds.length === 0 || quotedVehicleIds.includes(vehicleId);
}

/** Returns what is left of `partLines` after each of `fixedLines` has covered its quantity once. */
function subtractCoveredParts(partLines: LineItem[], fixedLines: LineItem[]): LineItem[] {
  const findAllowances = createLineMatcher(
    fixedLines.map((line) => ({ ...line, remainingQty: new Big(line.qty ?? "1") })),
  );

  return partLines.flatMap((partLine) => {
    let uncoveredQty = new Big(partLine.qty ?? "1");
    for (const allowance of findAllowances(partLine)) {
      const { remainingQty } = allowance;
      const coveredQty = remainingQty.lt(uncoveredQty) ? remainingQty : uncoveredQty;
      allowance.remainingQty = remainingQty.minus(coveredQty);
      uncoveredQty = uncoveredQty.minus(coveredQty);
    }
    return uncoveredQty.gt(0) ? [{ ...partLine, qty: uncoveredQty.toFixed() }] : [];
  });
}

export function getSkippedVehicleIds({ job, servicedVehicleIds }: JobVehicles): Set<string> {
  const servicedIds = new Set(servicedVehicleIds);
  return new Set(job.vehicleIds.filter((id) => !servicedIds.has(id)));
}

/** The lines of `quotes`, without those of the vehicles `skippedIds`. */
export function listQuotedLines(
  quotes: JobBillingSources["approvedQuotes"],
  skippedIds: ReadonlySet<string>,
): LineItem[] {
  return quotes
    .flatMap(({ data }) => mergeQuotes([data]).lineItems)
    .filter(({ vehicleId }) => !vehicleId || !skippedIds.has(vehicleId));
}

/** The unbilled quoted lines of the vehicles that were serviced after an invoice skipped them. */
function listReopenedLines(sources: JobBillingSources, invoicedLines: LineItem[]): LineItem[] {
  const findInvoicedLines = createLineMatcher(invoicedLines);
  return sources.approvedQuotes.flatMap((quote) => {
    const invoice = sources.invoices.find(({ data }) => data.quoteIds.includes(quote.id));
    if (!invoice) return [];
    const invoicedIds = new Set(invoice.data.vehicles.map(({ vehicleId }) => vehicleId));
    const reopenedIds = new Set(sources.servicedVehicleIds.filter((id) => !invoicedIds.has(id)));
    const { lineItems } = mergeQuotes([quote.data]);
    return lineItems
      .filter(({ vehicleId }) => vehicleId && reopenedIds.has(vehicleId))
      .filter((line) => findInvoicedLines(line).length === 0);
  });
}

/** The quoted parts of the serviced vehicles, each less the quantity that is among `parts`. */
export function calculateRemainingQuotedParts(
  sources: JobVehicles & Pick<JobBillingSources, "approvedQuotes" | "parts">,
): LineItem[] {
  const quotedLines = listQuotedLines(sources.approvedQuotes, getSkippedVehicleIds(sources));
  return subtractCoveredParts(
    quotedLines.filter(({ kind }) => kind === "part"),
    sources.parts.map(createJobPartLineItem),
  );
}

/**
 * Decides what a job's next invoice holds. One source sets the price: approved quotes, or else the
 * flat rate, or else the time and parts recorded. A flat rate sets the price only for the line kinds
 * that it has, so parts are billed on top of one that is all labor. Whatever the other sources add
 * is only offered, as is work on a skipped vehicle, and all unquoted work once the job has an invoice.
 * The quoted lines of a skipped vehicle are omitted, and a quote with no other lines stays uninvoiced.
 */
export function calculateJobBill(sources: JobBillingSources): JobBill {
  const { approvedQuotes, invoices } = sources;
  const invoicedLines = invoices.flatMap(({ data }) => data.lineItems);
  const invoicedQuoteIds = new Set(invoices.flatMap(({ data }) => data.quoteIds));
  const invoicedSourceIds = new Set(invoicedLines.map(getSourceId));
  const isUninvoiced = (line: LineItem) => !invoicedSourceIds.has(getSourceId(line));

  const skippedIds = getSkippedVehicleIds(sources);
  const quotes = approvedQuotes.filter(
    (quote) => !invoicedQuoteIds.has(quote.id) && listQuotedLines([quote], skippedIds).length > 0,
  );
  const mergedQuote = quotes.length > 0 ? mergeQuotes(quotes.map(({ data }) => data)) : undefined;
  const quotedLines = listQuotedLines(quotes, skippedIds);
  const reopenedLines = listReopenedLines(sources, invoicedLines);
  const agreedLines = [
    ...invoicedLines.filter((line) => !getSourceId(line)),
    ...quotedLines,
    ...reopenedLines,
  ];
  const findAgreedLines = createLineMatcher(agreedLines);
  const flatRateLines = createFlatRateLines(sources).filter(
    (line) => findAgreedLines(line).length === 0,
  );

  const fixedLines = [...agreedLines, ...flatRateLines];
  const hasFixedLabor = fixedLines.some(({ kind }) => kind === "labor");
  const recordedLines = [
    ...(hasFixedLabor ? [] : createTimeLines(sources).filter(isUninvoiced)),
    ...subtractCoveredParts(
      sources.parts.map(createJobPartLineItem).filter(isUninvoiced),
      fixedLines,
    ),
  ];

  const isUnpriced = (line: LineItem) =>
    invoices.length === 0 && !(mergedQuote && isInQuoteScope(line, mergedQuote.vehicleIds));
  const flatRateKinds = new Set(flatRateLines.map(({ kind }) => kind));
  const servicedVehicleIds = new Set(sources.servicedVehicleIds);
  const billsRecordedLine = (line: LineItem) =>
    isUnpriced(line) &&
    !flatRateKinds.has(line.kind) &&
    (!line.vehicleId || servicedVehicleIds.has(line.vehicleId));
  return {
    lineItems: [
      ...quotedLines,
      ...flatRateLines.filter(isUnpriced),
      ...recordedLines.filter(billsRecordedLine),
    ],
    offeredLineItems: [
      ...reopenedLines,
      ...flatRateLines.filter((line) => !isUnpriced(line)),
      ...recordedLines.filter((line) => !billsRecordedLine(line)),
    ],
    quoteIds: quotes.map(({ id }) => id),
    quoteTerms: mergedQuote,
  };
}
