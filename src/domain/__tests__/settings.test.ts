import { formatPaymentTerms, formatTaxSummary } from "../settings";

describe("formatTaxSummary", () => {
  it.each([
    ["0", true, true, "No sales tax"],
    ["8.25", false, false, "8.25% tax on parts"],
    ["8.25", true, false, "8.25% tax on parts and labor"],
    ["8.25", false, true, "8.25% tax on parts and fees"],
    ["8.25", true, true, "8.25% tax on everything"],
  ])(
    "describes rate %s, labor %s, fees %s as %j",
    (taxRate, laborTaxable, feesTaxable, expected) => {
      expect(formatTaxSummary({ taxRate, laborTaxable, feesTaxable })).toBe(expected);
    },
  );
});

describe("formatPaymentTerms", () => {
  it.each([
    [0, "Due on receipt"],
    [1, "1 day to pay"],
    [30, "30 days to pay"],
  ])("describes %d days as %j", (dayCount, expected) => {
    expect(formatPaymentTerms(dayCount)).toBe(expected);
  });
});
