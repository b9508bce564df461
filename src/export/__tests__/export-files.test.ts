import { createExportContext } from "@test/documents/export-context";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedClients } from "@test/fixtures/seed-clients";

import { exportAllRecords, type ExportContext, exportTable } from "../export-files";
import { ExportCancelledError } from "../export-progress";
import { clientExportTable } from "../tables/clients";

const CLIENTS = { table: clientExportTable };

const database = setUpDatabase();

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
