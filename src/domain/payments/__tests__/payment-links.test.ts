import { buildInvoice, buildPaymentLink } from "@test/builders/billing";

import { getLinkStage, validateLinkRequest } from "../payment-links";

function validateBalance(balanceCents, overrides = {}) {
  return () =>
    validateLinkRequest({ data: buildInvoice(overrides), deletedAt: null, balanceCents }, []);
}

describe("validateLinkRequest", () => {
  it.each([50, 99_999_999])("accepts a balance of %i cents", (balanceCents) => {
    expect(validateBalance(balanceCents)).not.toThrow();
  });

  it.each([49, 100_000_000])("names the range for a balance of %i cents", (balanceCents) => {
    expect(validateBalance(balanceCents)).toThrow("$0.50 to $999,999.99");
  });

  it("refuses a paid invoice", () => {
    expect(validateBalance(0)).toThrow("Nothing is left to pay");
  });

  it("refuses an invoice that another device voided", () => {
    expect(validateBalance(10000, { status: "void" })).toThrow("voided");
  });
});

describe("getLinkStage", () => {
  it("marks an active link for another balance as outdated", () => {
    expect(getLinkStage(buildPaymentLink({ amountCents: 10000 }), 5000)).toBe("outdated");
  });

  it("keeps a paid link paid at any balance", () => {
    expect(getLinkStage(buildPaymentLink({ status: "paid" }), 0)).toBe("paid");
  });
});
