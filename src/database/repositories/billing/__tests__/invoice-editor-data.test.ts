import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { findInvoiceEditorData } from "../invoice-editor-data";

const database = setUpDatabase();

it("fills in a new invoice from its job and client", async () => {
  const { id: clientId } = await database.createRecord(
    "client",
    buildClient({ paymentTermsDays: 30 }),
  );
  const { id: jobId } = await database.createRecord(
    "job",
    buildJob({ clientId, poNumber: "7731" }),
  );

  const { initialInput } = await findInvoiceEditorData(database.reader, { jobId }, "2027-01-08");

  expect(initialInput).toMatchObject({ clientId, jobId, poNumber: "7731", dueAt: "2027-02-07" });
});
