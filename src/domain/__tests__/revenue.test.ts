import { calculateTaxShares } from "../revenue";

const INVOICE = { taxCents: 1600, totalCents: 21600 };

describe("calculateTaxShares", () => {
  it("rounds cumulatively, so the shares add up to the tax", () => {
    expect(calculateTaxShares(INVOICE, [7200, 7200, 7200])).toEqual([533, 534, 533]);
  });

  it("assigns no tax to an overpayment", () => {
    expect(calculateTaxShares(INVOICE, [21600, 2000])).toEqual([1600, 0]);
  });

  it("assigns negative tax to a refund", () => {
    expect(calculateTaxShares(INVOICE, [21600, -10800])).toEqual([1600, -800]);
  });

  it("assigns no tax when the total is zero", () => {
    expect(calculateTaxShares({ taxCents: 0, totalCents: 0 }, [500])).toEqual([0]);
  });
});
