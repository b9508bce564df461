import type { Reader } from "@/database/database";
import { revenueEntries } from "@/database/schema/billing-projections";
import { expenseEntries } from "@/database/schema/expense-entries";
import { type DateRange, getYearRange } from "@/domain/dates";
import { buildProfitAndLoss, type ProfitAndLoss } from "@/domain/profit-and-loss";
import { splitRange } from "@/domain/report-periods";
import type { RevenueBasis } from "@/domain/revenue";
import { SALES_TAX_MEASURES, type SalesTaxTotals } from "@/domain/sales-totals";

import { listCategoryTotals } from "./expenses";
import { getMileageSummary, mileageTables } from "./mileage-log";
import { getSalesTotals, listTaxRateTotals, type SalesScope, type TaxRateTotals } from "./sales";

export interface TaxYear {
  year: number;
  basis: RevenueBasis;
}

export interface SalesTaxReport extends SalesScope {
  totals: SalesTaxTotals;
  rateTotals: TaxRateTotals[];
}

export interface MonthlySalesTax extends SalesTaxTotals {
  range: DateRange;
}

/** Every table that `getProfitAndLoss` reads. */
export const profitAndLossTables = [revenueEntries, expenseEntries, ...mileageTables];

export async function getSalesTaxReport(
  reader: Reader,
  scope: SalesScope,
): Promise<SalesTaxReport> {
  return {
    ...scope,
    totals: await getSalesTotals(reader, scope, SALES_TAX_MEASURES),
    rateTotals: await listTaxRateTotals(reader, scope),
  };
}

export function listMonthlySalesTax(reader: Reader, scope: SalesScope): Promise<MonthlySalesTax[]> {
  return Promise.all(
    splitRange(scope.range, "month").map(async (range) => ({
      range,
      ...(await getSalesTotals(reader, { ...scope, range }, SALES_TAX_MEASURES)),
    })),
  );
}

export async function getProfitAndLoss(
  reader: Reader,
  { year, basis }: TaxYear,
): Promise<ProfitAndLoss> {
  const range = getYearRange(year);
  return buildProfitAndLoss({
    sales: await getSalesTotals(reader, { basis, range }, [
      "receiptsCents",
      "refundsCents",
      "taxCents",
    ]),
    categoryTotals: await listCategoryTotals(reader, range),
    mileage: await getMileageSummary(reader, year),
  });
}
