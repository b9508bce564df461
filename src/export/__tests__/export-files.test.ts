import type { Database } from "@/database/database";
import { createExportContext } from "@test/documents/export-context";
import { seedClients } from "@test/fixtures/seed-clients";
import { openTestDatabase } from "@test/storage/test-database";

import { exportAllRecords, type ExportContext, exportTable } from "../export-files";
import { ExportCancelledError } from "../export-progress";
import { clientExportTable } from "../tables/clients";

const CLIENTS = { table: clientExportTable };

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

describe.each([
  ["one table", (context: ExportContext) => exportTable(context, CLIENTS, "csv")],
  ["all records", (context: ExportContext) => exportAllRecords(context, "2027-01-08")],
])("an export of %s", (_subject, runExport) => {
  it("reports progress after each batch", async () => {
    await seedClients(database, 1000);
    const context = createExportContext(database.reader);

    await runExport(context);

    expect(context.control.onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it("leaves no file after a cancellation", async () => {
    await seedClients(database, 1);
    const context = createExportContext(database.reader, AbortSignal.abort());

    await expect(runExport(context)).rejects.toThrow(ExportCancelledError);

    expect(context.files.listPaths()).toEqual([]);
  });
});
