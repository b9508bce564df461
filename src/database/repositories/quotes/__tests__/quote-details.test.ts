import { buildInvoice } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { convertQuoteToInvoice } from "../quote-conversion";
import { findApprovedTotal, findQuoteDetail } from "../quote-details";

const { database, submitApproval, submitApprovedQuote, submitQuote } = setUpQuoteFixture();

describe("findQuoteDetail", () => {
  it("lists both invoices when two devices converted the quote", async () => {
    const quote = await submitApprovedQuote();
    await database.write((tx) => convertQuoteToInvoice(tx, quote.id));

    await database.createRecord("invoice", buildInvoice({ quoteIds: [quote.id] }));

    expect((await findQuoteDetail(database.reader, quote.id)).invoiceIds).toHaveLength(2);
  });
});

describe("findApprovedTotal", () => {
  it("sums only the authorized amounts", async () => {
    const quotes = [await submitApprovedQuote(), await submitQuote(), await submitQuote()];
    await submitApproval(quotes[1], { method: "phone", amountCents: 25000 });
    const quoteIds = quotes.map(({ id }) => id);

    expect(await findApprovedTotal(database.reader, quoteIds)).toMatchObject({
      approvedCents: 55000,
    });
  });

  it("reports the tax that is added when a discount on parts spreads to untaxed extra work", async () => {
    const lineItems = [buildLineItem({ kind: "part", taxable: true, unitPriceCents: 10000 })];
    const quote = await submitApprovedQuote({ lineItems, discountCents: 2000, taxRate: "10" });
    const supplement = await submitApprovedQuote({
      lineItems: [buildLineItem({ taxable: false, unitPriceCents: 10000 })],
      taxRate: "10",
    });

    const { mergeTaxCents } = await findApprovedTotal(database.reader, [quote.id, supplement.id]);

    expect(mergeTaxCents).toBe(100);
  });

  it("returns null without an approval", async () => {
    const quote = await submitQuote();

    expect(await findApprovedTotal(database.reader, [quote.id])).toBeNull();
  });
});
