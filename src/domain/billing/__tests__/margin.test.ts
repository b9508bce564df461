import { calculateDocumentMargin, calculateMarginPercent } from "../margin";

describe("calculateMarginPercent", () => {
  it("divides the profit by the price", () => {
    expect(calculateMarginPercent(7200, 4150)).toBe(42);
  });

  it("is negative when the cost exceeds the price", () => {
    expect(calculateMarginPercent(1000, 1500)).toBe(-50);
  });

  it("has no value at price 0", () => {
    expect(calculateMarginPercent(0, 500)).toBeNull();
  });
});

describe("calculateDocumentMargin", () => {
  it("takes the discount out of the profit", () => {
    const lineItems = [{ qty: "2", unitPriceCents: 5000, unitCostCents: 3000 }];

    expect(calculateDocumentMargin({ lineItems, discountCents: 2000 })).toEqual({
      costCents: 6000,
      profitCents: 2000,
      marginPercent: 25,
    });
  });

  it("costs a timed line by its minutes", () => {
    const lineItems = [{ minutes: 30, unitPriceCents: 9000, unitCostCents: 4000 }];

    expect(calculateDocumentMargin({ lineItems, discountCents: 0 }).costCents).toBe(2000);
  });
});
