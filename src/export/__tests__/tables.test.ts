import { createRecord, deleteRecord } from "@/database/records";
import { voidInvoice } from "@/database/repositories/billing/invoices";
import { saveRefund } from "@/database/repositories/payments/payments";
import { toInstant, toLocalDate } from "@/domain/dates";
import type { InspectionData } from "@/domain/entities";
import { buildInspection } from "@test/builders/diagnostics";
import { buildLineItem } from "@test/builders/documents";
import { buildJob } from "@test/builders/jobs";
import { buildQuote } from "@test/builders/quotes";
import { buildVehicle } from "@test/builders/vehicles";
import { exportCsvRows } from "@test/documents/exported-csv";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { createPaidInvoice } from "@test/fixtures/paid-invoice";
import { seedClients } from "@test/fixtures/seed-clients";

import { clientExportTable, vehicleExportTable } from "../tables/clients";
import { inspectionExportTable } from "../tables/jobs";
import { paymentExportTable } from "../tables/payments";
import { quoteExportTable } from "../tables/quotes";

const database = setUpDatabase();

it("leaves out a deleted client", async () => {
  const [{ id }] = await seedClients(database, 1);
  await database.write((tx) => deleteRecord(tx, "client", id));

  expect(await exportCsvRows(database.reader, { table: clientExportTable })).toEqual([]);
});

it("leaves out the vehicle of a deleted client", async () => {
  const [{ id }] = await seedClients(database, 1);
  await database.write(async (tx) => {
    await createRecord(tx, "vehicle", buildVehicle({ clientId: id }));
    await deleteRecord(tx, "client", id);
  });

  expect(await exportCsvRows(database.reader, { table: vehicleExportTable })).toEqual([]);
});

it("lists the payments of a void invoice without revenue", async () => {
  const { id } = await database.write((tx) => createPaidInvoice(tx, "2026-03-01"));
  await database.write((tx) =>
    saveRefund(tx, { invoiceId: id }, { amountCents: 10000, method: "cash", date: "2026-03-02" }),
  );
  await database.write((tx) => voidInvoice(tx, id));

  expect(await exportCsvRows(database.reader, { table: paymentExportTable })).toMatchObject([
    { Type: "Payment", Invoice: "INV-00001", Amount: "100.00", Revenue: "" },
    { Type: "Refund", Invoice: "INV-00001", Amount: "-100.00", Revenue: "" },
  ]);
});

it("exports a quote's discount, so that its amounts add up", async () => {
  const lineItems = [buildLineItem({ unitPriceCents: 30000 })];
  const quote = buildQuote({ lineItems, discountCents: 5000, taxRate: "0" });
  await database.write((tx) => createRecord(tx, "quote", quote));

  expect(await exportCsvRows(database.reader, { table: quoteExportTable })).toMatchObject([
    { Subtotal: "300.00", Discount: "50.00", Tax: "0.00", Total: "250.00" },
  ]);
});

describe("inspections", () => {
  function createInspection(overrides?: Partial<InspectionData>) {
    return database.write(async (tx) => {
      const { id: jobId } = await createRecord(tx, "job", buildJob());
      return createRecord(tx, "inspection", buildInspection({ jobId, ...overrides }));
    });
  }

  it("dates a finished inspection by the local day of its completion", async () => {
    await createInspection({ completedAt: toInstant("2026-03-01", "23:30") });

    expect(await exportCsvRows(database.reader, { table: inspectionExportTable })).toMatchObject([
      { Date: "2026-03-01", Item: "Front pads" },
    ]);
  });

  it("dates an unfinished inspection by the day of its creation", async () => {
    const { createdAt } = await createInspection();

    expect(await exportCsvRows(database.reader, { table: inspectionExportTable })).toMatchObject([
      { Date: toLocalDate(createdAt) },
    ]);
  });
});
