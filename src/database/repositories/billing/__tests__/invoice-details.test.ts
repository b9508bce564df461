import { randomUUID } from "node:crypto";

import { storeVersions } from "@/database/record-storage";
import { CLIENT_ID } from "@test/builders/defaults";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { getClientBalanceCents } from "../invoice-queries";
import { deleteDraftInvoice, voidInvoice } from "../invoices";

const QUOTE_ID = randomUUID();

const { database, createTaxedInvoice, readInvoice, submitDeposit, submitPayment, submitRefund } =
  setUpBillingFixture();

function convertQuote(overrides = {}) {
  return createTaxedInvoice({ quoteIds: [QUOTE_ID], ...overrides });
}

describe("a deposit", () => {
  beforeEach(() => submitDeposit(QUOTE_ID, 10800));

  it("lowers the balance of a draft without issuing it", async () => {
    const invoiceId = await convertQuote({ status: "draft" });

    expect(await readInvoice(invoiceId)).toMatchObject({ status: "draft", balanceCents: 10800 });
  });

  it("does not keep a deleted draft in force", async () => {
    const invoiceId = await convertQuote({ status: "draft" });

    await database.write((tx) => deleteDraftInvoice(tx, invoiceId));

    expect(await readInvoice(invoiceId)).toBeNull();
  });

  it("does not lower a later invoice once it is refunded on the quote", async () => {
    await submitRefund({ quoteId: QUOTE_ID }, 10800);

    expect((await readInvoice(await convertQuote())).balanceCents).toBe(21600);
  });

  it("leaves the credit of its refund on the invoice that was voided", async () => {
    const invoiceId = await convertQuote();
    await submitPayment(invoiceId, 10800);
    await submitRefund({ invoiceId }, 21600);
    await database.write((tx) => voidInvoice(tx, invoiceId));

    expect(await readInvoice(await convertQuote())).toMatchObject({
      paidCents: 0,
      balanceCents: 21600,
    });
  });

  describe("on a quote that another device converted earlier", () => {
    const earlierId = randomUUID();
    let laterId;

    beforeEach(async () => {
      laterId = await convertQuote();
      const later = await readInvoice(laterId);
      const data = { ...later.data, number: "INV-00021" };
      const earlier = { ...later, id: earlierId, createdAt: "2020-01-01T00:00:00.000Z", data };
      await database.write((tx) => storeVersions(tx, "invoice", [earlier], "synced"));
    });

    it("counts on the earlier invoice", async () => {
      expect((await readInvoice(earlierId)).paidCents).toBe(10800);
    });

    it("lowers the client's balance once", async () => {
      expect(await getClientBalanceCents(database.reader, CLIENT_ID)).toBe(10800 + 21600);
    });

    it("moves to the later invoice when the earlier is voided", async () => {
      await database.write((tx) => voidInvoice(tx, earlierId));

      expect(await getClientBalanceCents(database.reader, CLIENT_ID)).toBe(10800);
    });
  });
});
