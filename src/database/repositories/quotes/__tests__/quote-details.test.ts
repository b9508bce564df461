import { buildInvoice } from "@test/builders/billing";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { convertQuoteToInvoice } from "../quote-conversion";
import { findQuoteDetail, getApprovedTotalCents } from "../quote-details";

const { database, submitApproval, submitApprovedQuote, submitQuote } = setUpQuoteFixture();

describe("findQuoteDetail", () => {
  it("lists both invoices when two devices converted the quote", async () => {
    const quote = await submitApprovedQuote();
    await database.write((tx) => convertQuoteToInvoice(tx, quote.id));

    await database.createRecord("invoice", buildInvoice({ quoteIds: [quote.id] }));

    expect((await findQuoteDetail(database.reader, quote.id)).invoiceIds).toHaveLength(2);
  });
});

describe("getApprovedTotalCents", () => {
  it("sums only the authorized amounts", async () => {
    const quotes = [await submitApprovedQuote(), await submitQuote(), await submitQuote()];
    await submitApproval(quotes[1], { method: "phone", amountCents: 25000 });
    const quoteIds = quotes.map(({ id }) => id);

    expect(await getApprovedTotalCents(database.reader, quoteIds)).toBe(55000);
  });

  it("returns null without an approval", async () => {
    const quote = await submitQuote();

    expect(await getApprovedTotalCents(database.reader, [quote.id])).toBeNull();
  });
});
