import Big from "big.js";

import { calculateMarginPercent } from "@/domain/billing/margin";
import { formatPercent, roundToInteger } from "@/domain/decimal";
import type { JobType } from "@/domain/entities";
import { JOB_TYPE_LABELS } from "@/domain/jobs/jobs";
import { formatMoney } from "@/domain/money";
import { sumBy } from "@/utils/collections";

import type { RevenueBasis } from "./revenue";

/** Sums over revenue entries. Each is net of refunds, except `receiptsCents`. */
export interface SalesTotals {
  /** Equals exempt + untaxed + taxable, receipts + refunds, and invoiced + uninvoiced. */
  revenueCents: number;
  exemptCents: number;
  untaxedCents: number;
  taxableCents: number;
  taxCents: number;
  receiptsCents: number;
  /** Zero or negative. */
  refundsCents: number;
  /** Equals parts + labor + fees. */
  invoicedCents: number;
  /** Overpayments, and deposits without an issued invoice. */
  uninvoicedCents: number;
  partCents: number;
  laborCents: number;
  feeCents: number;
  /** `invoicedCents` less the cost of its lines. */
  profitCents: number;
  partProfitCents: number;
  laborProfitCents: number;
  feeProfitCents: number;
}

export type SalesMeasure = keyof SalesTotals;

export interface MarginFigure {
  label: string;
  profitMeasure: SalesMeasure;
  salesCents: number;
  profitCents: number;
}

/** An invoice without a job counts as one job, whose `jobType` is null. */
export interface JobTypeTotals {
  jobType: JobType | null;
  jobCount: number;
  invoicedCents: number;
}

export const MARGIN_MEASURES = [
  "invoicedCents",
  "partCents",
  "partProfitCents",
  "laborCents",
  "laborProfitCents",
  "feeCents",
  "feeProfitCents",
] as const satisfies SalesMeasure[];

const MARGIN_KINDS = [
  { label: "Parts", salesMeasure: "partCents", profitMeasure: "partProfitCents" },
  { label: "Labor", salesMeasure: "laborCents", profitMeasure: "laborProfitCents" },
  { label: "Fees", salesMeasure: "feeCents", profitMeasure: "feeProfitCents" },
] as const;

/** The lines of a sales tax return. The first equals the sum of the next three. */
export const SALES_TAX_LINES = [
  { measure: "revenueCents", label: "Gross sales", description: "Before tax, less refunds" },
  { measure: "exemptCents", label: "Exempt sales", description: "To tax-exempt clients" },
  { measure: "untaxedCents", label: "Untaxed sales", description: "Lines with no tax" },
  { measure: "taxableCents", label: "Taxable sales", description: "What the tax is on" },
] as const;

export const SALES_TAX_MEASURES = [
  ...SALES_TAX_LINES.map(({ measure }) => measure),
  "taxCents",
  "uninvoicedCents",
] as const satisfies SalesMeasure[];

export const TAX_LABELS: Record<RevenueBasis, string> = {
  payment: "Tax collected",
  invoice: "Tax invoiced",
};

export type MarginTotals = Pick<SalesTotals, (typeof MARGIN_MEASURES)[number]>;
export type SalesTaxTotals = Pick<SalesTotals, (typeof SALES_TAX_MEASURES)[number]>;

export function mapMeasures<Measure extends SalesMeasure, Value>(
  measures: readonly Measure[],
  getValue: (measure: Measure) => Value,
): Record<Measure, Value> {
  const entries = measures.map((measure) => [measure, getValue(measure)]);
  return Object.fromEntries(entries);
}

/** Adds up each of `measures` over `groups`. */
export function sumMeasures<Measure extends SalesMeasure>(
  measures: readonly Measure[],
  groups: readonly Record<NoInfer<Measure>, number>[],
): Record<Measure, number> {
  return mapMeasures(measures, (measure) => sumBy(groups, (group) => group[measure]));
}

/** The margin of each kind of line that has sales or costs. */
export function listKindMargins(totals: MarginTotals): MarginFigure[] {
  return MARGIN_KINDS.map(({ label, salesMeasure, profitMeasure }) => ({
    label,
    profitMeasure,
    salesCents: totals[salesMeasure],
    profitCents: totals[profitMeasure],
  })).filter(({ salesCents, profitCents }) => salesCents !== 0 || profitCents !== 0);
}

export function getBusinessMargin(totals: MarginTotals): MarginFigure {
  return {
    label: "All work",
    profitMeasure: "profitCents",
    salesCents: totals.invoicedCents,
    profitCents: sumBy(MARGIN_KINDS, ({ profitMeasure }) => totals[profitMeasure]),
  };
}

/** "64%", or a dash without sales. */
export function formatMargin({ salesCents, profitCents }: MarginFigure): string {
  const percent = calculateMarginPercent(salesCents, salesCents - profitCents);
  return percent === null ? "–" : formatPercent(percent);
}

/** Zero when `jobCount` is zero. */
export function calculateJobAverageCents({
  invoicedCents,
  jobCount,
}: Omit<JobTypeTotals, "jobType">): number {
  return jobCount === 0 ? 0 : roundToInteger(new Big(invoicedCents).div(jobCount));
}

export function formatJobType(jobType: JobType | null): string {
  return jobType ? JOB_TYPE_LABELS[jobType] : "Invoiced without a job";
}

export function formatUninvoicedNote({ uninvoicedCents }: SalesTaxTotals): string | undefined {
  if (uninvoicedCents === 0) return undefined;
  return `Untaxed sales include ${formatMoney(uninvoicedCents)} in deposits and overpayments. Once a deposit is invoiced, its tax is added to the date it was paid.`;
}
