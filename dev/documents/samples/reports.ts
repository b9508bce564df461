import type { BusinessReport } from "@/database/repositories/reports/business-report";
import { renderBusinessReport } from "@/documents/reports/business-report-document";
import { renderSalesTaxReport, type SalesTaxDocument } from "@/documents/tax/sales-tax-document";
import { renderTaxSummary } from "@/documents/tax/tax-summary-document";
import { getYearRange } from "@/domain/dates";
import { summarizeTrips } from "@/domain/expenses/mileage-log";
import { buildProfitAndLoss } from "@/domain/reports/profit-and-loss";
import { listChartBuckets, splitRange } from "@/domain/reports/report-periods";
import {
  getBusinessMargin,
  listKindMargins,
  type SalesTaxTotals,
} from "@/domain/reports/sales-totals";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const YEAR = 2026;
const SCOPE = { basis: "payment", range: getYearRange(YEAR) } as const;
const MONTHS = splitRange(SCOPE.range, "month");

/** Each month's sales, as a percentage of those of an average month. */
const MONTHLY_SALES_PERCENTS = [72, 78, 95, 104, 112, 126, 131, 118, 103, 98, 85, 78];

function buildTaxTotals(salesPercent: number): SalesTaxTotals {
  return {
    revenueCents: 10000 * salesPercent,
    exemptCents: 500 * salesPercent,
    untaxedCents: 5500 * salesPercent,
    taxableCents: 4000 * salesPercent,
    taxCents: 330 * salesPercent,
    uninvoicedCents: 0,
  };
}

const YEAR_TOTALS = buildTaxTotals(100 * MONTHS.length);

const SALES_TAX: SalesTaxDocument = {
  business: SAMPLE_BUSINESS,
  report: { ...SCOPE, totals: YEAR_TOTALS, rateTotals: [{ taxRate: "8.25", ...YEAR_TOTALS }] },
  months: MONTHS.map((range, index) => ({
    range,
    ...buildTaxTotals(MONTHLY_SALES_PERCENTS[index]),
  })),
};

const STATEMENT = buildProfitAndLoss({
  sales: { receiptsCents: 12042000, refundsCents: -42000, taxCents: YEAR_TOTALS.taxCents },
  categoryTotals: [
    { category: "parts", amountCents: 3210455 },
    { category: "fuel", amountCents: 412090 },
    { category: "equipment", amountCents: 349900 },
    { category: "tools", amountCents: 128040 },
    { category: "supplies", amountCents: 96412 },
    { category: "meals", amountCents: 21850 },
    { category: "parking_tolls", amountCents: 6400 },
  ],
  mileage: {
    ...summarizeTrips([]),
    businessMiles: "12000",
    deductionCents: 891000,
    parkingAndTollsCents: 18425,
    unratedTripCount: 2,
  },
});

const MARGIN_TOTALS = {
  invoicedCents: 12000000,
  partCents: 5000000,
  partProfitCents: 1900000,
  laborCents: 6200000,
  laborProfitCents: 6200000,
  feeCents: 800000,
  feeProfitCents: 800000,
};

const REPORT: BusinessReport = {
  ...SCOPE,
  period: "year",
  revenueCents: YEAR_TOTALS.revenueCents,
  comparison: { range: getYearRange(YEAR - 1), revenueCents: 10000000, changePercent: 20 },
  buckets: listChartBuckets(SCOPE.range.startDate, "year").map((bucket, index) => ({
    ...bucket,
    revenueCents: SALES_TAX.months[index].revenueCents,
  })),
  businessMargin: getBusinessMargin(MARGIN_TOTALS),
  kindMargins: listKindMargins(MARGIN_TOTALS),
  jobTotals: { jobCount: 340, invoicedCents: 12000000 },
  jobTypeTotals: [
    { jobType: "standard", jobCount: 260, invoicedCents: 7800000 },
    { jobType: "fleet_service", jobCount: 80, invoicedCents: 4200000 },
  ],
  time: { minutes: 42000, billableMinutes: 31000, billableCents: 6200000 },
};

const TOP_CLIENTS = [
  { id: "harbor", name: "Harbor Plumbing", jobCount: 38, lifetimeValueCents: 1842000 },
];

export const samples: DocumentSample[] = [
  {
    name: "report-business",
    render: () =>
      renderBusinessReport({ business: SAMPLE_BUSINESS, report: REPORT, topClients: TOP_CLIENTS }),
  },
  { name: "report-sales-tax", render: () => renderSalesTaxReport(SALES_TAX) },
  {
    name: "report-tax-summary",
    render: () => renderTaxSummary({ ...SALES_TAX, year: YEAR, statement: STATEMENT }),
  },
];
