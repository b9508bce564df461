import type { Database } from "@/database/database";
import { createRecord, deleteRecord, writeRecords } from "@/database/records";
import { MAX_PDF_ROWS, PdfRowLimitError } from "@/domain/transfer/exports";
import { groupBy } from "@/utils/collections";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInPrint } from "@dev/stand-ins/stand-in-print";
import { importCsv } from "@test/actions/import-actions";
import { buildInvoice, buildPaymentLink } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildOdometerReading, buildVehicle } from "@test/builders/vehicles";
import { exportCsvRows, parseCsvRows } from "@test/documents/exported-csv";
import { readExportedText } from "@test/documents/exported-files";
import { openTestDatabase } from "@test/storage/test-database";

import { exportAllRecords, exportTable } from "../export-files";
import { ExportCancelledError } from "../export-progress";
import { EXPORT_SOURCE_GROUPS } from "../export-sources";
import { clientExportTable, vehicleExportTable } from "../tables/clients";
import { partExportTable } from "../tables/inventory";
import { invoiceExportTable } from "../tables/invoices";

const CLIENTS = { table: clientExportTable };

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(2027, 0, 8, 23, 30) });
});
afterEach(() => database.close());

function createContext(signal = new AbortController().signal) {
  const files = createStandInFiles();
  return {
    reader: database.reader,
    readImage: async () => undefined,
    files,
    print: createStandInPrint(files),
    control: { signal, onProgress: jest.fn() },
  };
}

function seedClients(clientCount: number, overrides = {}) {
  return database.write((tx) =>
    writeRecords(
      tx,
      "client",
      Array.from({ length: clientCount }, () => ({
        id: tx.createId(),
        data: buildClient(overrides),
      })),
    ),
  );
}

async function exportClients(format: "csv" | "html" | "json") {
  const context = createContext();
  return readExportedText(context.files, await exportTable(context, CLIENTS, format));
}

function countBodyRows(markup: string) {
  return markup.match(/<tr class=/g)?.length;
}

it.each(EXPORT_SOURCE_GROUPS.flatMap(({ sources }) => sources))(
  "writes as many rows of $title in every format",
  async (source) => {
    await database.write(async (tx) => {
      for (const [entity, records] of groupBy(
        buildDemoBusiness().records,
        (record) => record.entity,
      )) {
        await writeRecords(tx, entity, records);
      }
      await createRecord(tx, "odometerReading", buildOdometerReading());
      await createRecord(tx, "paymentLink", buildPaymentLink());
    });
    const context = createContext();
    const exportText = async (format: "csv" | "html" | "json") =>
      readExportedText(context.files, await source.createFile(context, format));

    const rowCount = parseCsvRows(await exportText("csv")).length;
    await source.createFile(context, "pdf");

    expect(rowCount).toBeGreaterThan(0);
    expect(JSON.parse(await exportText("json"))).toHaveLength(rowCount);
    expect(countBodyRows(await exportText("html"))).toBe(rowCount);
    expect(countBodyRows(context.print.createdDocuments[0].markup)).toBe(rowCount);
  },
);

it("includes the first and last day of a range, and no others", async () => {
  await database.write(async (tx) => {
    for (const issuedAt of ["2026-11-30", "2026-12-31", "2026-12-01", "2027-01-01"]) {
      await createRecord(tx, "invoice", buildInvoice({ issuedAt }));
    }
  });

  const rows = await exportCsvRows(database.reader, {
    table: invoiceExportTable,
    range: { startDate: "2026-12-01", endDate: "2026-12-31" },
  });

  expect(rows.map((row) => row.Date)).toEqual(["2026-12-01", "2026-12-31"]);
});

it.each([
  ["2027-01-08", 1],
  ["2027-01-09", 0],
])("selects clients by the local date added: %s has %i", async (date, expectedCount) => {
  await seedClients(1);

  const rows = await exportCsvRows(database.reader, {
    ...CLIENTS,
    range: { startDate: date, endDate: date },
  });

  expect(rows).toHaveLength(expectedCount);
});

it("leaves out a deleted client and their vehicle", async () => {
  const [{ id }] = await seedClients(1);
  await database.write(async (tx) => {
    await createRecord(tx, "vehicle", buildVehicle({ clientId: id }));
    await deleteRecord(tx, "client", id);
  });

  expect(await exportCsvRows(database.reader, CLIENTS)).toEqual([]);
  expect(await exportCsvRows(database.reader, { table: vehicleExportTable })).toEqual([]);
});

it("writes valid JSON across batches whose rows share a sort key", async () => {
  await seedClients(1201);

  expect(JSON.parse(await exportClients("json"))).toHaveLength(1201);
});

it("escapes text in HTML", async () => {
  await seedClients(1, { notes: 'Pads <worn> & 17" rotors' });

  expect(await exportClients("html")).toContain("Pads &lt;worn&gt; &amp; 17&quot; rotors");
});

it("reports progress after each batch", async () => {
  await seedClients(1000);
  const context = createContext();

  await exportTable(context, CLIENTS, "csv");

  expect(context.control.onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it("leaves no file after a cancellation", async () => {
  await seedClients(1);
  const context = createContext(AbortSignal.abort());

  await expect(exportTable(context, CLIENTS, "csv")).rejects.toThrow(ExportCancelledError);

  expect(context.files.listPaths()).toEqual([]);
});

it("refuses a PDF above the row limit", async () => {
  await seedClients(MAX_PDF_ROWS + 1);

  await expect(exportTable(createContext(), CLIENTS, "pdf")).rejects.toThrow(PdfRowLimitError);
});

it("writes every entity's stored records to one JSON file", async () => {
  const [{ id, data }] = await seedClients(1);
  const context = createContext();

  const text = await readExportedText(context.files, await exportAllRecords(context, "2027-01-08"));

  expect(JSON.parse(text)).toMatchObject({ client: [{ id, data }], invoice: [], taxSettings: [] });
});

describe("importing an exported file", () => {
  it("restores clients, with text that looks like a formula", async () => {
    await importCsv(database, "clients", DEMO_CLIENTS_CSV);
    await seedClients(1, { phone: "+1 916 555 0142", notes: '=Gate, "B"\nDog' });
    const otherDatabase = await openTestDatabase({ getNow: () => new Date(2027, 0, 8) });

    await importCsv(otherDatabase, "clients", await exportClients("csv"));

    expect(await exportCsvRows(otherDatabase.reader, CLIENTS)).toEqual(
      await exportCsvRows(database.reader, CLIENTS),
    );
  });

  it("restores parts with their stock", async () => {
    await importCsv(database, "parts", DEMO_PARTS_CSV);
    const context = createContext();
    const query = { table: partExportTable };
    const otherDatabase = await openTestDatabase();

    await importCsv(
      otherDatabase,
      "parts",
      await readExportedText(context.files, await exportTable(context, query, "csv")),
    );

    expect(await exportCsvRows(otherDatabase.reader, query)).toEqual(
      await exportCsvRows(database.reader, query),
    );
  });
});
