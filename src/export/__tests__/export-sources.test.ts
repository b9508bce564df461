import type { Database } from "@/database/database";
import { createRecord, writeRecords } from "@/database/records";
import { groupBy } from "@/utils/collections";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildPaymentLink } from "@test/builders/billing";
import { buildOdometerReading } from "@test/builders/vehicles";
import { createExportContext } from "@test/documents/export-context";
import { parseCsvRows } from "@test/documents/exported-csv";
import { readExportedText } from "@test/documents/exported-files";
import { openTestDatabase } from "@test/storage/test-database";

import { EXPORT_SOURCE_GROUPS } from "../export-sources";

let database: Database;

beforeAll(async () => {
  database = await openTestDatabase();
  const recordsByEntity = groupBy(buildDemoBusiness().records, ({ entity }) => entity);
  await database.write(async (tx) => {
    for (const [entity, records] of recordsByEntity) {
      await writeRecords(tx, entity, records);
    }
    await createRecord(tx, "odometerReading", buildOdometerReading());
    await createRecord(tx, "paymentLink", buildPaymentLink());
  });
});
afterAll(() => database.close());

function countBodyRows(markup: string) {
  return markup.match(/<tr class=/g)?.length;
}

describe.each(EXPORT_SOURCE_GROUPS.flatMap(({ sources }) => sources))("$title", (source) => {
  async function exportText(format: "csv" | "html" | "json") {
    const context = createExportContext(database.reader);
    return readExportedText(context.files, await source.createFile(context, format));
  }

  async function exportPdfMarkup() {
    const context = createExportContext(database.reader);
    await source.createFile(context, "pdf");
    return context.print.createdDocuments[0].markup;
  }

  it("has rows from the demo business", async () => {
    expect(parseCsvRows(await exportText("csv"))).not.toEqual([]);
  });

  it("has as many rows in every format", async () => {
    const rowCount = parseCsvRows(await exportText("csv")).length;

    expect({
      json: JSON.parse(await exportText("json")).length,
      html: countBodyRows(await exportText("html")),
      pdf: countBodyRows(await exportPdfMarkup()),
    }).toEqual({ json: rowCount, html: rowCount, pdf: rowCount });
  });
});
