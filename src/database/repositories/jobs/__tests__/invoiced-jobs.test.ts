import { getRecord } from "@/database/records";
import {
  deleteDraftInvoice,
  markInvoiceSent,
  restoreInvoice,
  voidInvoice,
} from "@/database/repositories/billing/invoices";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildJob } from "@test/builders/jobs";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { attachJobStatuses } from "../invoiced-jobs";

const { database, submitInvoice } = setUpBillingFixture();
let jobId;

beforeEach(async () => {
  const job = buildJob({ clientId: CLIENT_ID, status: "completed" });
  jobId = (await database.createRecord("job", job)).id;
});

async function readJobStatus() {
  const record = await getRecord(database.reader, "job", jobId);
  const [job] = await attachJobStatuses(database.reader, [record]);
  return job.status;
}

describe("a job with an invoice", () => {
  it("becomes invoiced", async () => {
    await submitInvoice({ jobId });

    expect(await readJobStatus()).toBe("invoiced");
  });

  it("stays invoiced after a newer edit from before the invoice", async () => {
    await submitInvoice({ jobId });

    await database.updateRecord("job", jobId, { status: "in_progress" });

    expect(await readJobStatus()).toBe("invoiced");
  });

  it("returns to completed when its invoice is voided", async () => {
    const { id } = await submitInvoice({ jobId });
    await database.write((tx) => markInvoiceSent(tx, id));

    await database.write((tx) => voidInvoice(tx, id));

    expect(await readJobStatus()).toBe("completed");
  });

  it("stays invoiced while it has another invoice", async () => {
    await submitInvoice({ jobId });
    const { id } = await submitInvoice({ jobId });

    await database.write((tx) => deleteDraftInvoice(tx, id));

    expect(await readJobStatus()).toBe("invoiced");
  });

  it("is invoiced again when its deleted draft is restored", async () => {
    const { id } = await submitInvoice({ jobId });
    await database.write((tx) => deleteDraftInvoice(tx, id));

    await database.write((tx) => restoreInvoice(tx, id));

    expect(await readJobStatus()).toBe("invoiced");
  });
});
