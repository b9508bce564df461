import { calculateInvoiceBalance, countDaysLate } from "../invoice-balance";

function calculateBalance(status, totalCents, amountsCents = []) {
  const payments = amountsCents.map((amountCents) => ({ amountCents }));
  return calculateInvoiceBalance({ status, totalCents }, payments);
}

describe("calculateInvoiceBalance", () => {
  it("keeps an empty draft a draft", () => {
    expect(calculateBalance("draft", 0).status).toBe("draft");
  });

  it("marks an issued invoice with a total of zero paid", () => {
    expect(calculateBalance("sent", 0).status).toBe("paid");
  });

  it("marks an invoice partial after a smaller payment", () => {
    expect(calculateBalance("sent", 30000, [10000])).toEqual({
      status: "partial",
      paidCents: 10000,
      creditCents: 0,
      balanceCents: 20000,
    });
  });

  it("marks an overpaid invoice paid, with a negative balance", () => {
    expect(calculateBalance("sent", 10000, [12000])).toMatchObject({
      status: "paid",
      balanceCents: -2000,
    });
  });

  it("keeps an invoice paid after a refund with a credit", () => {
    const payments = [{ amountCents: 10000 }, { amountCents: -4000, creditCents: 4000 }];

    expect(calculateInvoiceBalance({ status: "sent", totalCents: 10000 }, payments)).toEqual({
      status: "paid",
      paidCents: 6000,
      creditCents: 4000,
      balanceCents: 0,
    });
  });

  it("keeps an invoice paid after its excess is refunded without a credit", () => {
    expect(calculateBalance("sent", 10000, [12000, -2000])).toMatchObject({
      status: "paid",
      balanceCents: 0,
    });
  });

  it("ignores the credit of a provider's refund of an overpayment", () => {
    const payments = [
      { amountCents: 12000 },
      { amountCents: -2000, creditCents: 2000, providerRef: "re_1" },
    ];

    expect(calculateInvoiceBalance({ status: "sent", totalCents: 10000 }, payments)).toMatchObject({
      creditCents: 0,
      balanceCents: 0,
    });
  });

  it("gives a void invoice no balance", () => {
    expect(calculateBalance("void", 10000)).toMatchObject({ status: "void", balanceCents: 0 });
  });

  it.each(["draft", "void"])("counts a payment against an invoice stored as %s", (status) => {
    expect(calculateBalance(status, 10000, [4000]).status).toBe("partial");
  });
});

describe("countDaysLate", () => {
  it("is zero on the due date", () => {
    expect(countDaysLate({ status: "sent", dueAt: "2027-01-08" }, "2027-01-08")).toBe(0);
  });

  it("counts the days after the due date", () => {
    expect(countDaysLate({ status: "partial", dueAt: "2026-11-28" }, "2027-01-08")).toBe(41);
  });

  it.each(["draft", "paid", "void"])("is zero for a %s invoice", (status) => {
    expect(countDaysLate({ status, dueAt: "2026-11-28" }, "2027-01-08")).toBe(0);
  });
});
