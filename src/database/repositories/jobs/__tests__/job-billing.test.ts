import { deleteRecord, getRecord, updateRecord } from "@/database/records";
import { voidInvoice } from "@/database/repositories/billing/invoices";
import { buildPayment } from "@test/builders/billing";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildJobPart } from "@test/builders/inventory";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { setUpJobFixture } from "@test/fixtures/job-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { saveFleetVehicle, setVehicleStatus } from "../fleet";
import { billOfferedLineItems } from "../job-billing";
import { startWork } from "../job-status";
import { listJobs } from "../jobs";

const { database, finishJob, submitFleetJob, submitJob } = setUpJobFixture();

describe("finishAndInvoiceJob", () => {
  it("bills the time of a running timer", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    await database.write((tx) => startWork(tx, jobId));
    database.setNow("2027-01-08T17:50:00.000Z");

    expect((await finishJob(jobId)).data.lineItems).toMatchObject([{ minutes: 50 }]);
  });

  it("bills an approved quote on its terms", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    const quote = buildQuote({
      jobId,
      clientId: CLIENT_ID,
      discountCents: 1000,
      taxRate: "7.25",
    });
    const { id: quoteId } = await database.createRecord("quote", quote);
    await database.createRecord("quoteApproval", buildQuoteApproval({ quoteId, quote }));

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

  it("writes no invoice for a job with nothing to bill", async () => {
    const jobId = await submitJob({ blueprintId: undefined });

    expect(await finishJob(jobId)).toBeUndefined();
  });

  it("completes a job with nothing to bill", async () => {
    const jobId = await submitJob({ blueprintId: undefined });

    await finishJob(jobId);

    expect((await getRecord(database.reader, "job", jobId)).data.status).toBe("completed");
  });

  it("lists the job as invoiced", async () => {
    await finishJob(await submitJob());

    expect(await listJobs(database.reader, { status: "invoiced" }, FIRST_PAGE)).toMatchObject([
      { status: "invoiced" },
    ]);
  });

  it("bills the work again after its invoice is voided", async () => {
    const jobId = await submitJob();
    const { id } = await finishJob(jobId);
    await database.write((tx) => voidInvoice(tx, id));

    expect((await finishJob(jobId)).data).toMatchObject({ status: "draft", totalCents: 6000 });
  });

  it.each([
    ["voided", (tx, id) => updateRecord(tx, "invoice", id, { status: "void" })],
    ["deleted", (tx, id) => deleteRecord(tx, "invoice", id)],
  ])(
    "does not bill again an invoice %s on one device and paid on another",
    async (_description, removeInvoice) => {
      const jobId = await submitJob();
      const invoice = await finishJob(jobId);
      await database.write((tx) => removeInvoice(tx, invoice.id));
      await database.createRecord("payment", buildPayment({ invoiceId: invoice.id }));

      expect((await finishJob(jobId)).id).toBe(invoice.id);
    },
  );
});

describe("finishAndInvoiceJob on Fleet Service", () => {
  it("leaves a skipped vehicle off the invoice", async () => {
    const { jobId, vehicleIds, firstVehicleKey } = await submitFleetJob(2);
    await database.write((tx) => setVehicleStatus(tx, firstVehicleKey, "skipped"));

    const { data } = await finishJob(jobId);

    const expectedEntries = [{ vehicleId: vehicleIds[1] }];
    expect(data).toMatchObject({ lineItems: expectedEntries, vehicles: expectedEntries });
  });

  it("prints the job's odometer reading on the invoice", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(1);
    await database.write((tx) => saveFleetVehicle(tx, firstVehicleKey, { odometer: 88430 }));

    expect((await finishJob(jobId)).data.vehicles).toMatchObject([{ odometer: 88430 }]);
  });

  it("invoices 500 vehicles under the job's PO number", async () => {
    const { jobId } = await submitFleetJob(500);

    expect((await finishJob(jobId)).data).toMatchObject({
      totalCents: 3_000_000,
      poNumber: "7731",
    });
  });
});

describe("billOfferedLineItems", () => {
  it("adds a part to the draft invoice once", async () => {
    const jobId = await submitJob();
    const part = await database.createRecord(
      "jobPart",
      buildJobPart({ jobId, unitPriceCents: 1200 }),
    );
    const { id } = await finishJob(jobId);

    await database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));
    await database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));

    expect((await getRecord(database.reader, "invoice", id)).data.totalCents).toBe(7200);
  });
});
