import { formatDecimal } from "@/domain/decimal";
import { EXPENSE_CATEGORY_RULES, type ExpenseCategory } from "@/domain/expenses/expense-categories";
import type { MileageSummary } from "@/domain/expenses/mileage-log";
import { multiplyCents } from "@/domain/money";
import { groupBy, sumBy } from "@/utils/collections";
import { formatCount } from "@/utils/text";

import type { SalesMeasure, SalesTotals } from "./sales-totals";

const DEDUCTIBLE_MEALS_SHARE = "0.5";
const VEHICLE_LINE = "9";
const PURCHASES_LINE = "36";

/** Titles of the lines of IRS Schedule C (Form 1040) that the app fills. */
const LINE_TITLES: Record<string, string> = {
  "1": "Gross receipts or sales",
  "2": "Returns and allowances",
  "8": "Advertising",
  "9": "Car and truck expenses",
  "10": "Commissions and fees",
  "11": "Contract labor",
  "15": "Insurance",
  "16b": "Other interest",
  "17": "Legal and professional services",
  "18": "Office expense",
  "20a": "Rent of vehicles and equipment",
  "20b": "Rent of other business property",
  "21": "Repairs and maintenance",
  "22": "Supplies",
  "23": "Taxes and licenses",
  "24a": "Travel",
  "24b": "Deductible meals",
  "25": "Utilities",
  "36": "Purchases",
  "48": "Other expenses",
};

export const NET_PROFIT_NOTE =
  "Net profit is before depreciation, a home office and any change in the value of inventory.";

/** The records behind an amount. */
export type StatementSource =
  | { kind: "sales"; measure: SalesMeasure }
  | { kind: "expenses"; category: ExpenseCategory }
  | { kind: "trips" };

export interface StatementItem {
  label: string;
  amountCents: number;
  source: StatementSource;
  /** How the amount was worked out, or why it is excluded. */
  note?: string;
}

export interface StatementLine {
  lineNumber: string;
  title: string;
  amountCents: number;
  items: StatementItem[];
}

export interface StatementSection {
  title: string;
  lines: StatementLine[];
  totalCents: number;
}

export interface ProfitAndLoss {
  income: StatementSection;
  costOfGoods: StatementSection;
  expenses: StatementSection;
  netProfitCents: number;
  /** Money received or spent that `netProfitCents` does not count. */
  excludedItems: StatementItem[];
  /** Problems that the mileage log can resolve. */
  warnings: string[];
}

interface CategoryAmount {
  category: ExpenseCategory;
  amountCents: number;
}

interface ProfitAndLossInput {
  sales: Pick<SalesTotals, "receiptsCents" | "refundsCents" | "taxCents">;
  categoryTotals: readonly CategoryAmount[];
  mileage: MileageSummary;
}

/** An item without `lineNumber` is excluded. */
interface ClassifiedItem extends StatementItem {
  lineNumber?: string;
}

function hasBusinessMiles(mileage: MileageSummary): boolean {
  return Number(mileage.businessMiles) > 0;
}

function classifySales(sales: ProfitAndLossInput["sales"]): ClassifiedItem[] {
  const createItem = (label: string, measure: keyof typeof sales): StatementItem => ({
    label,
    amountCents: sales[measure],
    source: { kind: "sales", measure },
  });
  return [
    { ...createItem("Sales", "receiptsCents"), lineNumber: "1" },
    { ...createItem("Refunds", "refundsCents"), lineNumber: "2" },
    { ...createItem("Sales tax", "taxCents"), note: "Owed to the state, so it isn't income" },
  ];
}

function classifyTrips(mileage: MileageSummary): ClassifiedItem[] {
  const commonFields = { lineNumber: VEHICLE_LINE, source: { kind: "trips" } } as const;
  return [
    {
      ...commonFields,
      label: "Standard mileage",
      amountCents: mileage.deductionCents,
      note: `${formatDecimal(mileage.businessMiles)} business miles`,
    },
    {
      ...commonFields,
      label: "Parking and tolls",
      amountCents: mileage.parkingAndTollsCents,
      note: "Logged on trips",
    },
  ];
}

function classifySpending(
  { category, amountCents }: CategoryAmount,
  usesMileageRate: boolean,
): ClassifiedItem[] {
  const {
    label,
    scheduleCLine: lineNumber,
    isCoveredByMileageRate,
  } = EXPENSE_CATEGORY_RULES[category];
  const item: StatementItem = { label, amountCents, source: { kind: "expenses", category } };

  if (isCoveredByMileageRate) {
    return usesMileageRate
      ? [{ ...item, note: "The mileage rate already covers it" }]
      : [{ ...item, lineNumber, note: "Actual cost" }];
  }
  switch (category) {
    case "equipment":
      return [{ ...item, note: `Depreciated separately, on line ${lineNumber}` }];
    case "parking_tolls":
      return [{ ...item, lineNumber, note: "Logged as expenses" }];
    case "parts":
      return [{ ...item, lineNumber, note: "Counted when bought" }];
    case "meals": {
      const deductibleCents = multiplyCents(amountCents, DEDUCTIBLE_MEALS_SHARE);
      return [
        { ...item, lineNumber, amountCents: deductibleCents, note: "The deductible half" },
        { ...item, amountCents: amountCents - deductibleCents, note: "Only half is deductible" },
      ];
    }
    default:
      return [{ ...item, lineNumber }];
  }
}

function sumAmounts(items: readonly { amountCents: number }[]): number {
  return sumBy(items, ({ amountCents }) => amountCents);
}

/** Groups the items that have a line, in the order of the form. */
function buildSection(title: string, items: readonly ClassifiedItem[]): StatementSection {
  const lines = [...groupBy(items, ({ lineNumber }) => lineNumber)]
    .flatMap(([lineNumber, lineItems]) =>
      lineNumber
        ? {
            lineNumber,
            title: LINE_TITLES[lineNumber],
            amountCents: sumAmounts(lineItems),
            items: lineItems,
          }
        : [],
    )
    .sort(
      (left, right) =>
        parseInt(left.lineNumber, 10) - parseInt(right.lineNumber, 10) ||
        left.lineNumber.localeCompare(right.lineNumber),
    );
  return { title, lines, totalCents: sumAmounts(lines) };
}

function listWarnings({ mileage, categoryTotals }: ProfitAndLossInput): string[] {
  const { unratedTripCount, incompleteTripIds, parkingAndTollsCents } = mileage;
  const categories = categoryTotals.map(({ category }) => category);
  const hasVehicleCosts = categories.some(
    (category) => EXPENSE_CATEGORY_RULES[category].isCoveredByMileageRate,
  );
  return [
    unratedTripCount > 0 &&
      `No mileage rate is set for ${formatCount(unratedTripCount, "trip")}, so those miles aren't deducted yet.`,
    incompleteTripIds.length > 0 &&
      `A purpose, destination or distance is missing from ${formatCount(incompleteTripIds.length, "trip")}.`,
    parkingAndTollsCents > 0 &&
      categories.includes("parking_tolls") &&
      "Parking and tolls are on both trips and expenses. Check that none is entered twice.",
    hasVehicleCosts &&
      !hasBusinessMiles(mileage) &&
      "No business miles are logged, so your vehicle's costs count in full. Only the business share is deductible.",
  ].filter((warning) => warning !== false);
}

/**
 * Arranges a year by Schedule C line. A year with business miles takes the standard mileage rate in
 * place of the service vehicle's running costs; a year without any takes those costs.
 */
export function buildProfitAndLoss(input: ProfitAndLossInput): ProfitAndLoss {
  const { sales, categoryTotals, mileage } = input;
  const hasAmount = ({ amountCents }: ClassifiedItem) => amountCents !== 0;
  const isPurchase = ({ lineNumber }: ClassifiedItem) => lineNumber === PURCHASES_LINE;
  const incomeItems = classifySales(sales).filter(hasAmount);
  const costItems = [
    ...classifyTrips(mileage),
    ...categoryTotals.flatMap((total) => classifySpending(total, hasBusinessMiles(mileage))),
  ].filter(hasAmount);

  const income = buildSection("Income", incomeItems);
  const costOfGoods = buildSection("Cost of goods sold", costItems.filter(isPurchase));
  const expenses = buildSection(
    "Expenses",
    costItems.filter((item) => !isPurchase(item)),
  );
  return {
    income,
    costOfGoods,
    expenses,
    netProfitCents: income.totalCents - costOfGoods.totalCents - expenses.totalCents,
    excludedItems: [...costItems, ...incomeItems].filter(({ lineNumber }) => !lineNumber),
    warnings: listWarnings(input),
  };
}

/** The sections that have lines, in display order. */
export function listSections({ income, costOfGoods, expenses }: ProfitAndLoss): StatementSection[] {
  return [income, costOfGoods, expenses].filter(({ lines }) => lines.length > 0);
}

export function formatNetLabel(netProfitCents: number): string {
  return netProfitCents < 0 ? "Net loss" : "Net profit";
}
