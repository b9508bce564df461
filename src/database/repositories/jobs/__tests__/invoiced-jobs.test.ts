import { createRecord, getRecord, updateRecord } from "@/database/records";
import { findInvoiceEditorData } from "@/database/repositories/billing/invoice-editor-data";
import {
  createInvoice,
  deleteDraftInvoice,
  markInvoiceSent,
  restoreInvoice,
  voidInvoice,
} from "@/database/repositories/billing/invoices";
import { addNumberBlock } from "@/database/repositories/sync/number-blocks";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildJob } from "@test/builders/jobs";
import { openTestDatabase } from "@test/storage/test-database";

import { attachJobStatuses } from "../invoiced-jobs";

const TODAY = "2027-01-08";

let database;
let clientId;
let jobId;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    await addNumberBlock(tx, "invoice", { firstNumber: 1, lastNumber: 20 });
    clientId = (await createRecord(tx, "client", buildClient())).id;
    const jobData = buildJob({ clientId, status: "completed", poNumber: "7731" });
    jobId = (await createRecord(tx, "job", jobData)).id;
  });
});

afterEach(() => database.close());

function createJobInvoice() {
  const input = { clientId, jobId, quoteIds: [], vehicleIds: [], lineItems: [buildLineItem()] };
  return database.write((tx) => createInvoice(tx, input));
}

async function readJobStatus() {
  const record = await getRecord(database.reader, "job", jobId);
  const [job] = await attachJobStatuses(database.reader, [record]);
  return job.status;
}

it("becomes invoiced", async () => {
  await createJobInvoice();

  expect(await readJobStatus()).toBe("invoiced");
});

it("stays invoiced after a newer edit from before the invoice", async () => {
  await createJobInvoice();

  await database.write((tx) => updateRecord(tx, "job", jobId, { status: "in_progress" }));

  expect(await readJobStatus()).toBe("invoiced");
});

it("returns to completed when its invoice is voided", async () => {
  const { id } = await createJobInvoice();
  await database.write((tx) => markInvoiceSent(tx, id));

  await database.write((tx) => voidInvoice(tx, id));

  expect(await readJobStatus()).toBe("completed");
});

it("stays invoiced while it has another invoice", async () => {
  await createJobInvoice();
  const { id } = await createJobInvoice();

  await database.write((tx) => deleteDraftInvoice(tx, id));

  expect(await readJobStatus()).toBe("invoiced");
});

it("is invoiced again when its deleted draft is restored", async () => {
  const { id } = await createJobInvoice();
  await database.write((tx) => deleteDraftInvoice(tx, id));

  await database.write((tx) => restoreInvoice(tx, id));

  expect(await readJobStatus()).toBe("invoiced");
});

it("supplies the client, PO number and payment terms of a new invoice", async () => {
  await database.write((tx) => updateRecord(tx, "client", clientId, { paymentTermsDays: 30 }));

  const { initialInput } = await findInvoiceEditorData(database.reader, { jobId }, TODAY);

  expect(initialInput).toMatchObject({ clientId, jobId, poNumber: "7731", dueAt: "2027-02-07" });
});
