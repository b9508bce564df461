import { MAX_PDF_ROWS, PdfRowLimitError } from "@/domain/transfer/exports";
import { createExportContext } from "@test/documents/export-context";
import { readExportedText } from "@test/documents/exported-files";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedClients } from "@test/fixtures/seed-clients";

import { exportTable } from "../export-files";
import { clientExportTable } from "../tables/clients";

const CLIENTS = { table: clientExportTable };

const database = setUpDatabase();

it("escapes text in HTML", async () => {
  await seedClients(database, 1, { notes: 'Pads <worn> & 17" rotors' });
  const context = createExportContext(database.reader);

  const file = await exportTable(context, CLIENTS, "html");

  expect(await readExportedText(context.files, file)).toContain(
    "Pads &lt;worn&gt; &amp; 17&quot; rotors",
  );
});

it("refuses a PDF above the row limit", async () => {
  await seedClients(database, MAX_PDF_ROWS + 1);

  const result = exportTable(createExportContext(database.reader), CLIENTS, "pdf");

  await expect(result).rejects.toThrow(PdfRowLimitError);
});
