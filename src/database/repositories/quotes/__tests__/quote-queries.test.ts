import { deleteDraftInvoice } from "@/database/repositories/billing/invoices";
import { buildPayment } from "@test/builders/billing";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { convertQuoteToInvoice } from "../quote-conversion";
import { findQuoteEditorData } from "../quote-editor-data";
import { getQuoteTotals, listDeclinedQuotes, listQuotes } from "../quote-queries";
import { declineQuote } from "../quotes";

const YESTERDAY = "2027-01-07";
const TODAY = "2027-01-08";

const { database, submitApprovedQuote, submitDeclinedFleetQuote, submitQuote } =
  setUpQuoteFixture();

describe("listQuotes", () => {
  beforeEach(async () => {
    await submitQuote({ title: "Brakes" });
    await submitQuote({ title: "Clutch 100%", expiresAt: YESTERDAY });
    await submitApprovedQuote({ title: "Battery" });
    const { id } = await submitQuote({ title: "Shocks" });
    await database.write((tx) => declineQuote(tx, id));
  });

  it.each([
    [{ view: "open" }, ["Brakes"]],
    [{ view: "expired" }, ["Clutch 100%"]],
    [{ view: "approved", today: "2028-01-01" }, ["Battery"]],
    [{ view: "declined" }, ["Shocks"]],
    [{ view: "all" }, ["Shocks", "Battery", "Clutch 100%", "Brakes"]],
    [{ view: "all", search: "%" }, ["Clutch 100%"]],
  ] as const)("selects by %j", async (filter, expectedTitles) => {
    const quotes = await listQuotes(database.reader, { today: TODAY, ...filter }, FIRST_PAGE);

    expect(quotes.map(({ data }) => data.title)).toEqual(expectedTitles);
  });
});

describe("getQuoteTotals", () => {
  let invoiceId;

  beforeEach(async () => {
    const quote = await submitApprovedQuote();
    invoiceId = (await database.write((tx) => convertQuoteToInvoice(tx, quote.id))).id;
  });

  it("does not count an invoiced quote as approved", async () => {
    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(0);
  });

  it("counts the quote as approved again once its invoice is deleted", async () => {
    await database.write((tx) => deleteDraftInvoice(tx, invoiceId));

    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(30000);
  });

  it("counts the quote as invoiced when another device took a payment on the deleted draft", async () => {
    await database.write((tx) => deleteDraftInvoice(tx, invoiceId));

    await database.createRecord("payment", buildPayment({ invoiceId }));

    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(0);
  });
});

describe("listDeclinedQuotes", () => {
  let quoteId;
  let vehicleIds;

  beforeEach(async () => {
    ({ quoteId, vehicleIds } = await submitDeclinedFleetQuote());
    const source = { copiedQuoteId: quoteId, vehicleId: vehicleIds[0] };
    await submitQuote((await findQuoteEditorData(database.reader, source, TODAY)).initialInput);
  });

  it("omits work that was quoted again for the vehicle", async () => {
    expect(await listDeclinedQuotes(database.reader, vehicleIds[0])).toEqual([]);
  });

  it("keeps work that was quoted again for another vehicle", async () => {
    expect(await listDeclinedQuotes(database.reader, vehicleIds[1])).toMatchObject([
      { id: quoteId },
    ]);
  });
});
