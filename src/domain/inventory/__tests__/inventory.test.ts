import { calculatePartsCostCents, findOverdrawnQuantity } from "@/domain/jobs/job-parts";
import { buildJobPart } from "@test/builders/inventory";

import { getStockStatus, suggestPriceCents } from "../inventory";
import { buildEbaySearchUrl, createPartDraft } from "../part-listings";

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

describe("findOverdrawnQuantity", () => {
  it("allows the last of the stock", () => {
    expect(findOverdrawnQuantity({ stockQty: "5.7", qty: "5.7" })).toBeUndefined();
  });

  it("returns the negative stock that a larger quantity leaves", () => {
    expect(findOverdrawnQuantity({ stockQty: "5", qty: "5.7" })).toBe("-0.7");
  });

  it("counts only the increase of an edited quantity", () => {
    expect(findOverdrawnQuantity({ stockQty: "1", previousQty: "4", qty: "5" })).toBeUndefined();
  });

  it("allows a decrease while stock is negative", () => {
    expect(findOverdrawnQuantity({ stockQty: "-3", previousQty: "4", qty: "3" })).toBeUndefined();
  });
});

describe("calculatePartsCostCents", () => {
  it("rounds each part before adding", () => {
    const jobPart = { data: buildJobPart({ qty: "0.5", unitCostCents: 101 }) };

    expect(calculatePartsCostCents([jobPart, jobPart])).toBe(102);
  });
});

describe("part listings", () => {
  it("leaves the cost blank for a price in another currency", () => {
    const price = { value: "41.00", currency: "CAD" };

    const draft = createPartDraft({ title: "Rotor", url: "https://listings.example/1", price });

    expect(draft.unitCostCents).toBeUndefined();
  });

  it("puts the vehicle and the escaped search in the eBay address", () => {
    const url = buildEbaySearchUrl("pads & rotors", { year: 2019, make: "Honda", model: "CR-V" });

    expect(new URL(url).searchParams.get("_nkw")).toBe("2019 Honda CR-V pads & rotors");
  });
});
