import { calculateDocumentTotals } from "../document-totals";

function buildLine(unitPriceCents, overrides = {}) {
  return { qty: "1", unitPriceCents, taxable: true, ...overrides };
}

function calculateTotals(lineItems, overrides = {}) {
  return calculateDocumentTotals({
    lineItems,
    discountCents: 0,
    taxRatePercent: "8.25",
    taxExempt: false,
    ...overrides,
  });
}

const PARTS_AND_LABOR = [buildLine(20000), buildLine(30000, { taxable: false })];

describe("calculateDocumentTotals", () => {
  it("rounds half a cent of tax up", () => {
    expect(calculateTotals([buildLine(5000)], { taxRatePercent: "7.25" }).taxCents).toBe(363);
  });

  it("rounds tax once per document", () => {
    expect(calculateTotals([buildLine(499), buildLine(499), buildLine(499)]).taxCents).toBe(124);
  });

  it("taxes only taxable lines", () => {
    expect(calculateTotals(PARTS_AND_LABOR).taxCents).toBe(1650);
  });

  it("shares a discount between taxable and untaxed lines", () => {
    expect(calculateTotals(PARTS_AND_LABOR, { discountCents: 5000 })).toEqual({
      subtotalCents: 50000,
      taxCents: 1485,
      totalCents: 46485,
    });
  });

  it("totals zero when a rounded line is fully discounted", () => {
    expect(calculateTotals([buildLine(6422, { qty: "2.25" })], { discountCents: 14450 })).toEqual({
      subtotalCents: 14450,
      taxCents: 0,
      totalCents: 0,
    });
  });

  it("caps a discount at the subtotal", () => {
    expect(calculateTotals([buildLine(1000)], { discountCents: 2500 }).totalCents).toBe(0);
  });

  it("charges no tax on an exempt document", () => {
    expect(calculateTotals([buildLine(5000, { qty: "2" })], { taxExempt: true })).toEqual({
      subtotalCents: 10000,
      taxCents: 0,
      totalCents: 10000,
    });
  });

  it("prices a timed line by its minutes", () => {
    const timedLine = { minutes: 50, unitPriceCents: 9500, taxable: false };

    expect(calculateTotals([timedLine]).totalCents).toBe(7917);
  });

  it("totals zero without lines", () => {
    expect(calculateTotals([])).toEqual({ subtotalCents: 0, taxCents: 0, totalCents: 0 });
  });
});
