import { buildJobPart } from "@test/builders/inventory";
import { buildTimeEntry } from "@test/builders/time";

import { calculateJobBudget } from "../job-budget";

const NOW = "2027-01-08T17:42:48.000Z";

function calculateBudget(budgetCents, records) {
  return calculateJobBudget(
    budgetCents,
    { timeEntries: [], parts: [], expensesCents: 0, ...records },
    NOW,
  );
}

describe("calculateJobBudget", () => {
  it("adds all labor, parts at cost and expenses", () => {
    const budget = calculateBudget(0, {
      timeEntries: [{ data: buildTimeEntry({ minutes: 30, rateCents: 9000, billable: false }) }],
      parts: [{ data: buildJobPart({ qty: "2", unitCostCents: 600 }) }],
      expensesCents: 300,
    });

    expect(budget.actualCents).toBe(6000);
  });

  it("counts the whole minutes of a running timer", () => {
    const data = buildTimeEntry({
      start: "2027-01-08T17:00:00.000Z",
      end: undefined,
      rateCents: 12000,
    });

    expect(calculateBudget(0, { timeEntries: [{ data }] }).laborCents).toBe(8400);
  });

  it.each([
    [10000, 10001, true],
    [10000, 10000, false],
    [0, 10000, false],
  ])(
    "with a budget of %i and a cost of %i, sets isOverBudget to %s",
    (budgetCents, expensesCents, expected) => {
      expect(calculateBudget(budgetCents, { expensesCents }).isOverBudget).toBe(expected);
    },
  );
});
