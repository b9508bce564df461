import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildJob } from "@test/builders/jobs";
import { openTestDatabase } from "@test/storage/test-database";

import { finishAndInvoiceJob } from "../job-billing";

let database;
let job;
let invoice;

beforeEach(async () => {
  database = await openTestDatabase();
  job = await database.write(async (tx) => {
    const { id: clientId } = await createRecord(tx, "client", buildClient());
    return createRecord(tx, "job", buildJob({ clientId, flatRateLineItems: [buildLineItem()] }));
  });
  invoice = await finishJob();
});

afterEach(() => database.close());

function finishJob() {
  return database.write((tx) => finishAndInvoiceJob(tx, job.id));
}

it.each([
  ["voided", (tx) => updateRecord(tx, "invoice", invoice.id, { status: "void" })],
  ["deleted", (tx) => deleteRecord(tx, "invoice", invoice.id)],
])(
  "does not bill again an invoice %s on one device and paid on another",
  async (_, removeInvoice) => {
    await database.write(removeInvoice);
    await database.write((tx) =>
      createRecord(tx, "payment", buildPayment({ invoiceId: invoice.id })),
    );

    expect((await finishJob()).id).toBe(invoice.id);
  },
);
