import type { ExpenseData } from "@/domain/entities";
import type { ExpenseCategory } from "@/domain/expenses/expense-categories";

import { createDemoRecord, type DemoRecord, getDemoDate, getDemoId } from "./demo-record";
import { getDemoMediaId } from "./media";

type DemoExpense = Omit<ExpenseData, "date"> & { category: ExpenseCategory; dayOffset: number };

const DEMO_EXPENSES: Record<string, DemoExpense> = {
  brakeCleaner: {
    dayOffset: 0,
    category: "supplies",
    amountCents: 1148,
    description: "Brake cleaner",
    vendor: "Midtown Hardware",
    jobId: getDemoId("job", "danaBrakes"),
    receiptRemoteId: getDemoMediaId("receipt"),
  },
  fuel: {
    dayOffset: -1,
    category: "fuel",
    amountCents: 7820,
    vendor: "Broadway Gas",
    receiptRemoteId: getDemoMediaId("receipt"),
  },
  toll: { dayOffset: -2, category: "parking_tolls", amountCents: 800, vendor: "City garage" },
  torqueWrench: {
    dayOffset: -3,
    category: "tools",
    amountCents: 18900,
    description: "Torque wrench",
    vendor: "Tool truck",
  },
  insurance: { dayOffset: -6, category: "insurance", amountCents: 14200, vendor: "Delta Mutual" },
  usedOil: { dayOffset: -12, category: "disposal", amountCents: 3500, description: "Used oil" },
  phone: { dayOffset: -20, category: "phone", amountCents: 6500 },
  earlierFuel: { dayOffset: -34, category: "fuel", amountCents: 8135, vendor: "Broadway Gas" },
};

export function buildDemoExpenses(): DemoRecord[] {
  return Object.entries(DEMO_EXPENSES).map(([key, { dayOffset, ...expense }]) =>
    createDemoRecord("expense", key, { ...expense, date: getDemoDate(dayOffset) }),
  );
}
