import { getStockStatus, suggestPriceCents } from "../inventory";

describe("getStockStatus", () => {
  it.each([
    ["2.1", "in_stock"],
    ["2", "low"],
    ["0", "out"],
    ["-0.5", "negative"],
  ])("reads %s against a reorder level of 2 as %s", (qty, expectedStatus) => {
    expect(getStockStatus(qty, "2")).toBe(expectedStatus);
  });
});

describe("suggestPriceCents", () => {
  it.each([
    [1000, "30", 1300],
    [1005, "30", 1307],
    [600, "150", 1500],
    [600, "0", 600],
  ])("marks %i cents up by %s percent to %i", (costCents, partsMarkupPercent, expectedCents) => {
    expect(suggestPriceCents(costCents, { hourlyRateCents: 0, partsMarkupPercent })).toBe(
      expectedCents,
    );
  });
});
