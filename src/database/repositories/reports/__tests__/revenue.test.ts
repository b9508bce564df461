import { randomUUID } from "node:crypto";

import { voidInvoice } from "@/database/repositories/billing/invoices";
import { getYearRange } from "@/domain/dates";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildQuote } from "@test/builders/quotes";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { getClientLifetimeValueCents, getRevenueTotals } from "../revenue";

const QUOTE_ID = randomUUID();

const { database, createTaxedInvoice, submitDeposit, submitPayment, submitRefund } =
  setUpBillingFixture();

describe("getRevenueTotals", () => {
  function getYearTotals(year = 2027) {
    return getRevenueTotals(database.reader, getYearRange(year));
  }

  it("splits three equal payments into the exact subtotal and tax", async () => {
    const invoiceId = await createTaxedInvoice();
    await submitPayment(invoiceId, 7200);
    await submitPayment(invoiceId, 7200);
    await submitPayment(invoiceId, 7200);

    expect(await getYearTotals()).toEqual({ revenueCents: 20000, taxCents: 1600 });
  });

  it("counts each payment in the year of its date", async () => {
    const invoiceId = await createTaxedInvoice();
    await submitPayment(invoiceId, 5400, "2026-12-31");
    await submitPayment(invoiceId, 16200, "2027-01-01");

    expect(await getYearTotals(2026)).toEqual({ revenueCents: 5000, taxCents: 400 });
  });

  it("subtracts a refund from revenue and tax in proportion", async () => {
    const invoiceId = await createTaxedInvoice();
    await submitPayment(invoiceId, 21600);

    await submitRefund({ invoiceId }, 5400);

    expect(await getYearTotals()).toEqual({ revenueCents: 15000, taxCents: 1200 });
  });

  describe("a deposit", () => {
    beforeEach(() => submitDeposit(QUOTE_ID, 10800));

    it("is revenue with no tax share before its quote is invoiced", async () => {
      expect(await getYearTotals()).toEqual({ revenueCents: 10800, taxCents: 0 });
    });

    it("takes its share of tax once the invoice is issued", async () => {
      await createTaxedInvoice({ quoteIds: [QUOTE_ID] });

      expect(await getYearTotals()).toEqual({ revenueCents: 10000, taxCents: 800 });
    });

    it("loses its tax share when the invoice is voided", async () => {
      const invoiceId = await createTaxedInvoice({ quoteIds: [QUOTE_ID] });

      await database.write((tx) => voidInvoice(tx, invoiceId));

      expect(await getYearTotals()).toEqual({ revenueCents: 10800, taxCents: 0 });
    });
  });
});

describe("getClientLifetimeValueCents", () => {
  it("excludes tax and unpaid amounts", async () => {
    await submitPayment(await createTaxedInvoice(), 10800);

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(10000);
  });

  it("excludes an invoice that moved to another client", async () => {
    const invoiceId = await createTaxedInvoice();
    await submitPayment(invoiceId, 21600);

    await database.updateRecord("invoice", invoiceId, { clientId: randomUUID() });

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(0);
  });

  it("includes a deposit once its quote arrives", async () => {
    await submitDeposit(QUOTE_ID, 10800);

    await database.createRecord("quote", buildQuote({ clientId: CLIENT_ID }), QUOTE_ID);

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(10800);
  });
});
