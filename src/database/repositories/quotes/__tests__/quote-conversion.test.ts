import { createRecord } from "@/database/records";
import { deleteDraftInvoice } from "@/database/repositories/billing/invoices";
import { tasks } from "@/database/schema/jobs";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { openTestDatabase } from "@test/storage/test-database";

import { convertQuoteToInvoice, convertQuoteToJob } from "../quote-conversion";
import { findQuoteDetail, listApprovedJobQuotes } from "../quote-details";
import { findQuoteEditorData } from "../quote-editor-data";
import { getQuoteTotals } from "../quote-queries";

const TODAY = "2027-01-08";

let database;
let clientId;

beforeEach(async () => {
  database = await openTestDatabase();
  clientId = (await runWrite(createRecord, "client", buildClient({ address: "418 Alder St" }))).id;
});

afterEach(() => database.close());

function runWrite(action, ...parameters) {
  return database.write((tx) => action(tx, ...parameters));
}

function writeQuote(overrides = {}) {
  const lineItems = [buildLineItem({ unitPriceCents: 30000 })];
  return runWrite(
    createRecord,
    "quote",
    buildQuote({ clientId, lineItems, taxRate: "0", ...overrides }),
  );
}

async function writeApprovedQuote(overrides = {}) {
  const quote = await writeQuote(overrides);
  await runWrite(
    createRecord,
    "quoteApproval",
    buildQuoteApproval({ quoteId: quote.id, quote: quote.data }),
  );
  return quote;
}

describe("convertQuoteToInvoice", () => {
  it("bills the quote with its approved supplements only", async () => {
    const quote = await writeApprovedQuote({ discountCents: 1000 });
    const supplement = await writeApprovedQuote({ parentQuoteId: quote.id, number: "Q-99999" });
    await writeQuote({ parentQuoteId: quote.id });

    const { data } = await runWrite(convertQuoteToInvoice, quote.id);

    expect(data).toMatchObject({ quoteIds: [quote.id, supplement.id], totalCents: 59000 });
  });

  it("refuses a second conversion", async () => {
    const quote = await writeApprovedQuote();
    await runWrite(convertQuoteToInvoice, quote.id);

    await expect(runWrite(convertQuoteToInvoice, quote.id)).rejects.toThrow(
      "already on an invoice",
    );
  });

  it("counts the quote as approved again once its invoice is deleted", async () => {
    const quote = await writeApprovedQuote();
    const invoice = await runWrite(convertQuoteToInvoice, quote.id);
    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(0);

    await runWrite(deleteDraftInvoice, invoice.id);

    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(30000);
  });

  it("counts the quote as invoiced when another device took a payment on the deleted draft", async () => {
    const quote = await writeApprovedQuote();
    const { id: invoiceId } = await runWrite(convertQuoteToInvoice, quote.id);
    await runWrite(deleteDraftInvoice, invoiceId);

    await runWrite(createRecord, "payment", buildPayment({ invoiceId }));

    expect((await getQuoteTotals(database.reader, TODAY)).approvedCents).toBe(0);
  });

  it("lists both invoices when two devices converted the quote", async () => {
    const quote = await writeApprovedQuote();
    await runWrite(convertQuoteToInvoice, quote.id);

    await runWrite(createRecord, "invoice", buildInvoice({ quoteIds: [quote.id] }));

    expect((await findQuoteDetail(database.reader, quote.id)).invoiceIds).toHaveLength(2);
  });
});

describe("convertQuoteToJob", () => {
  it("takes the title, the client's address and the pre-tax total", async () => {
    const quote = await writeApprovedQuote({ title: "Front brakes", taxRate: "8" });

    const { data } = await runWrite(convertQuoteToJob, quote.id);

    expect(data).toMatchObject({
      title: "Front brakes",
      address: "418 Alder St",
      budgetCents: 30000,
    });
  });

  it("adds a task for each labor line", async () => {
    const lineItems = [
      buildLineItem({ description: "Bleed brakes" }),
      buildLineItem({ kind: "part" }),
    ];
    const quote = await writeApprovedQuote({ lineItems });

    await runWrite(convertQuoteToJob, quote.id);

    expect(await database.reader.select().from(tasks)).toMatchObject([
      { data: { title: "Bleed brakes" } },
    ]);
  });

  it("links the locked quote to the job", async () => {
    const quote = await writeApprovedQuote();

    const job = await runWrite(convertQuoteToJob, quote.id);

    expect(await listApprovedJobQuotes(database.reader, job.id)).toMatchObject([{ id: quote.id }]);
  });

  it("makes the job's next quote a supplement", async () => {
    const quote = await writeApprovedQuote();
    const job = await runWrite(convertQuoteToJob, quote.id);

    const { initialInput } = await findQuoteEditorData(database.reader, { jobId: job.id }, TODAY);

    expect(initialInput).toMatchObject({
      parentQuoteId: quote.id,
      jobId: job.id,
      lineItems: [],
    });
  });
});
