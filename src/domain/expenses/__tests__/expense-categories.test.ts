import { formatTaxTreatment, SELECTABLE_EXPENSE_CATEGORIES } from "../expense-categories";

describe("expense categories", () => {
  it.each(["fuel", "vehicle_repairs"] as const)(
    "marks %s as covered by the mileage rate",
    (category) => {
      expect(formatTaxTreatment(category)).toBe("Schedule C line 9, unless you deduct mileage");
    },
  );

  it("deducts parking and tolls on top of the mileage rate", () => {
    expect(formatTaxTreatment("parking_tolls")).toBe("Schedule C line 9");
  });

  it("does not offer parts, which are derived", () => {
    expect(SELECTABLE_EXPENSE_CATEGORIES).not.toContain("parts");
  });
});
