interface ExpenseCategoryRule {
  label: string;
  /** The line of IRS Schedule C (Form 1040). Line 48 totals Part V, "Other expenses". */
  scheduleCLine: string;
  /** A cost of the service vehicle that cannot be deducted on top of the standard mileage rate. */
  isCoveredByMileageRate?: boolean;
}

const RULES = {
  parts: { label: "Parts", scheduleCLine: "36" },
  supplies: { label: "Shop supplies", scheduleCLine: "22" },
  fuel: { label: "Fuel", scheduleCLine: "9", isCoveredByMileageRate: true },
  tools: { label: "Small tools", scheduleCLine: "22" },
  parking_tolls: { label: "Parking and tolls", scheduleCLine: "9" },
  vehicle_repairs: {
    label: "Service vehicle repairs",
    scheduleCLine: "9",
    isCoveredByMileageRate: true,
  },
  vehicle_insurance: {
    label: "Service vehicle insurance and tags",
    scheduleCLine: "9",
    isCoveredByMileageRate: true,
  },
  contract_labor: { label: "Sublet and contract labor", scheduleCLine: "11" },
  disposal: { label: "Waste disposal", scheduleCLine: "48" },
  phone: { label: "Phone and internet", scheduleCLine: "25" },
  insurance: { label: "Business insurance", scheduleCLine: "15" },
  advertising: { label: "Advertising", scheduleCLine: "8" },
  fees: { label: "Card and platform fees", scheduleCLine: "10" },
  office: { label: "Office and software", scheduleCLine: "18" },
  equipment: { label: "Large equipment", scheduleCLine: "13" },
  equipment_rental: { label: "Equipment rental", scheduleCLine: "20a" },
  equipment_repairs: { label: "Equipment repairs", scheduleCLine: "21" },
  rent: { label: "Shop or storage rent", scheduleCLine: "20b" },
  licenses: { label: "Licenses and taxes", scheduleCLine: "23" },
  professional: { label: "Legal and accounting", scheduleCLine: "17" },
  interest: { label: "Loan interest", scheduleCLine: "16b" },
  travel: { label: "Travel", scheduleCLine: "24a" },
  meals: { label: "Business meals", scheduleCLine: "24b" },
  other: { label: "Other", scheduleCLine: "48" },
} satisfies Record<string, ExpenseCategoryRule>;

export type ExpenseCategory = keyof typeof RULES;

export const EXPENSE_CATEGORY_RULES: Record<ExpenseCategory, ExpenseCategoryRule> = RULES;

function isExpenseCategory(category: string): category is ExpenseCategory {
  return Object.hasOwn(RULES, category);
}

/** Parts come only from purchases and job parts, so that none is entered twice. */
export const SELECTABLE_EXPENSE_CATEGORIES: ExpenseCategory[] = Object.keys(RULES)
  .filter(isExpenseCategory)
  .filter((category) => category !== "parts");

/** A stored category that this version does not know reads as "other". */
export function toExpenseCategory(storedCategory: string): ExpenseCategory {
  return isExpenseCategory(storedCategory) ? storedCategory : "other";
}

export function formatTaxTreatment(category: ExpenseCategory): string {
  const { scheduleCLine, isCoveredByMileageRate } = EXPENSE_CATEGORY_RULES[category];
  const line = `Schedule C line ${scheduleCLine}`;
  return isCoveredByMileageRate ? `${line}, unless you deduct mileage` : line;
}
