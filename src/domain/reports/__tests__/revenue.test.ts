import { buildInvoice } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";

import { calculateCreditShares, calculatePaymentShares, calculateSaleAmounts } from "../revenue";

const PART = buildLineItem({ kind: "part", unitPriceCents: 20000, unitCostCents: 12000 });
const UNTAXED_LABOR = buildLineItem({ unitPriceCents: 30000, taxable: false });

function buildSale(overrides = {}) {
  return calculateSaleAmounts(buildInvoice({ lineItems: [PART], taxRate: "8", ...overrides }));
}

function listTaxShares(sale, amountsCents) {
  return calculatePaymentShares(sale, amountsCents).map(({ taxCents }) => taxCents);
}

describe("calculateSaleAmounts", () => {
  it("shares a discount among the lines in proportion", () => {
    const sale = buildSale({ lineItems: [PART, UNTAXED_LABOR], discountCents: 5000 });

    expect(sale).toMatchObject({
      revenueCents: 45000,
      taxableCents: 18000,
      partCents: 18000,
      laborCents: 27000,
      partCostCents: 12000,
    });
  });

  it("classifies every line of an exempt client as exempt", () => {
    const sale = buildSale({ lineItems: [PART, UNTAXED_LABOR], taxExempt: true });

    expect(sale).toMatchObject({ exemptCents: 50000, taxableCents: 0 });
  });

  it("has no taxable amount at a rate of zero", () => {
    expect(buildSale({ taxRate: "0" }).taxableCents).toBe(0);
  });
});

describe("calculatePaymentShares", () => {
  it("rounds cumulatively, so the shares add up to the tax", () => {
    expect(listTaxShares(buildSale(), [7200, 7200, 7200])).toEqual([533, 534, 533]);
  });

  it("assigns a partial payment its share of the cost", () => {
    expect(calculatePaymentShares(buildSale(), [10800])).toMatchObject([
      { partCents: 10000, partCostCents: 6000 },
    ]);
  });

  it("assigns only revenue to an overpayment", () => {
    const [, excess] = calculatePaymentShares(buildSale(), [21600, 2000]);

    expect(excess).toMatchObject({
      revenueCents: 2000,
      taxCents: 0,
      taxableCents: 0,
      partCents: 0,
    });
  });

  it("assigns negative tax to a refund", () => {
    expect(listTaxShares(buildSale(), [21600, -10800])).toEqual([1600, -800]);
  });

  it("assigns no tax when the total is zero", () => {
    expect(listTaxShares(buildSale({ lineItems: [] }), [500])).toEqual([0]);
  });
});

describe("calculateCreditShares", () => {
  it("reverses sales and tax but not cost", () => {
    expect(calculateCreditShares(buildSale(), [5400])).toMatchObject([
      { revenueCents: -5000, taxCents: -400, partCostCents: 0 },
    ]);
  });
});
