import { buildPayment } from "@test/builders/billing";

import { allocateAmount, formatPaymentTitle } from "../payments";

describe("allocateAmount", () => {
  it("fills the limits in order", () => {
    expect(allocateAmount(25000, [10000, 20000, 5000])).toEqual([10000, 15000, 0]);
  });

  it("adds an excess to the last share", () => {
    expect(allocateAmount(32000, [10000, 20000])).toEqual([10000, 22000]);
  });
});

describe("formatPaymentTitle", () => {
  it.each([
    [{ method: "check", reference: "2207" }, "Check · 2207"],
    [{ quoteId: "quote" }, "Deposit · cash"],
    [{ quoteId: "quote", amountCents: -100 }, "Refund · cash"],
  ] as const)("formats %j as %s", (overrides, expected) => {
    expect(formatPaymentTitle(buildPayment(overrides))).toBe(expected);
  });
});
