import { deleteRecord, getRecord, updateRecord } from "@/database/records";
import { voidInvoice } from "@/database/repositories/billing/invoices";
import { buildPayment } from "@test/builders/billing";
import { buildJobPart } from "@test/builders/inventory";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import {
  finishJob,
  fixture,
  insertRecord,
  setUpJobFixture,
  submitJob,
} from "@test/fixtures/job-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { billOfferedLineItems } from "../job-billing";
import { startWork } from "../job-status";
import { listJobs } from "../jobs";

setUpJobFixture();

describe("finishAndInvoiceJob", () => {
  it("stops the timer and bills its time", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    await fixture.database.write((tx) => startWork(tx, jobId));
    fixture.now = new Date("2027-01-08T17:50:00.000Z");

    expect((await finishJob(jobId)).data.lineItems).toMatchObject([{ minutes: 50 }]);
  });

  it("bills an approved quote on its terms", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    const quote = buildQuote({
      jobId,
      clientId: fixture.jobInput.clientId,
      discountCents: 1000,
      taxRate: "7.25",
    });
    const { id: quoteId } = await insertRecord("quote", quote);
    await insertRecord("quoteApproval", buildQuoteApproval({ quoteId, quote }));

    expect((await finishJob(jobId)).data).toMatchObject({
      quoteIds: [quoteId],
      totalCents: quote.totalCents,
    });
  });

  it("returns the same invoice when it is repeated", async () => {
    const jobId = await submitJob();
    const { id } = await finishJob(jobId);

    expect((await finishJob(jobId)).id).toBe(id);
  });

  it("completes a job with nothing to bill without an invoice", async () => {
    const jobId = await submitJob({ blueprintId: undefined });

    expect(await finishJob(jobId)).toBeUndefined();
    expect((await getRecord(fixture.database.reader, "job", jobId)).data.status).toBe("completed");
  });

  it("lists the job as invoiced", async () => {
    await finishJob(await submitJob());

    expect(
      await listJobs(fixture.database.reader, { status: "invoiced" }, FIRST_PAGE),
    ).toMatchObject([{ status: "invoiced" }]);
  });

  it("bills the work again after its invoice is voided", async () => {
    const jobId = await submitJob();
    const { id } = await finishJob(jobId);
    await fixture.database.write((tx) => voidInvoice(tx, id));

    expect((await finishJob(jobId)).data).toMatchObject({ status: "draft", totalCents: 6000 });
  });

  it.each([
    ["voided", (tx, id) => updateRecord(tx, "invoice", id, { status: "void" })],
    ["deleted", (tx, id) => deleteRecord(tx, "invoice", id)],
  ])(
    "does not bill again an invoice %s on one device and paid on another",
    async (_, removeInvoice) => {
      const jobId = await submitJob();
      const invoice = await finishJob(jobId);
      await fixture.database.write((tx) => removeInvoice(tx, invoice.id));
      await insertRecord("payment", buildPayment({ invoiceId: invoice.id }));

      expect((await finishJob(jobId)).id).toBe(invoice.id);
    },
  );
});

describe("billOfferedLineItems", () => {
  it("adds a part to the draft invoice once", async () => {
    const jobId = await submitJob();
    const part = await insertRecord("jobPart", buildJobPart({ jobId, unitPriceCents: 1200 }));
    const { id } = await finishJob(jobId);

    await fixture.database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));
    await fixture.database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));

    expect((await getRecord(fixture.database.reader, "invoice", id)).data.totalCents).toBe(7200);
  });
});
