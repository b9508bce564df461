import { buildJobPart } from "@test/builders/inventory";

import { calculatePartsCostCents, findOverdrawnQuantity } from "../job-parts";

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
