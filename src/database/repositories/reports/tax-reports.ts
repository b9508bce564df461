import { and, inArray, lt, lte } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { listCategoryTotals } from "@/database/repositories/expenses/expenses";
import { getMileageSummary, mileageTables } from "@/database/repositories/expenses/mileage-log";
import { revenueEntries } from "@/database/schema/billing-projections";
import { expenseEntries } from "@/database/schema/expense-entries";
import { trips } from "@/database/schema/mileage";
import { addDays, type DateRange, getYearRange, type LocalDate, toInstant } from "@/domain/dates";
import { buildProfitAndLoss, type ProfitAndLoss } from "@/domain/reports/profit-and-loss";
import { splitRange } from "@/domain/reports/report-periods";
import type { RevenueBasis } from "@/domain/reports/revenue";
import {
  SALES_TAX_MEASURES,
  type SalesTaxTotals,
  sumMeasures,
} from "@/domain/reports/sales-totals";

import {
  getReceiptTotals,
  listTotalsByTaxRate,
  type SalesScope,
  type TaxRateTotals,
} from "./sales";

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

/** `rateTotals` holds the rates that have taxable sales or tax, lowest first. */
export async function getSalesTaxReport(
  reader: Reader,
  scope: SalesScope,
): Promise<SalesTaxReport> {
  const groups = await listTotalsByTaxRate(reader, scope);
  const rateTotals = groups
    .flatMap(({ taxRate, taxableCents, taxCents }) =>
      taxRate ? { taxRate, taxableCents, taxCents } : [],
    )
    .filter(({ taxableCents, taxCents }) => taxableCents !== 0 || taxCents !== 0)
    .sort((left, right) => Number(left.taxRate) - Number(right.taxRate));
  return { ...scope, totals: sumMeasures(SALES_TAX_MEASURES, groups), rateTotals };
}

export function listMonthlySalesTax(reader: Reader, scope: SalesScope): Promise<MonthlySalesTax[]> {
  return Promise.all(
    splitRange(scope.range, "month").map(async (range) => ({
      range,
      ...(await getSalesTaxReport(reader, { ...scope, range })).totals,
    })),
  );
}

export async function getProfitAndLoss(
  reader: Reader,
  { year, basis }: TaxYear,
): Promise<ProfitAndLoss> {
  const range = getYearRange(year);
  return buildProfitAndLoss({
    sales: await getReceiptTotals(reader, { basis, range }),
    categoryTotals: await listCategoryTotals(reader, range),
    mileage: await getMileageSummary(reader, year),
  });
}

/** Whether a sale, an expense or a trip is dated `endDate` or earlier. */
export async function hasTaxRecordsUntil(reader: Reader, endDate: LocalDate): Promise<boolean> {
  const sources = [
    {
      table: revenueEntries,
      // `basis` is the first column of the index on `date`.
      condition: and(
        inArray(revenueEntries.basis, ["payment", "invoice"]),
        lte(revenueEntries.date, endDate),
      ),
    },
    { table: expenseEntries, condition: lte(expenseEntries.date, endDate) },
    {
      table: trips,
      condition: and(lt(trips.start, toInstant(addDays(endDate, 1), "00:00")), isNotDeleted(trips)),
    },
  ];
  for (const { table, condition } of sources) {
    const rows = await reader.select().from(table).where(condition).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}
