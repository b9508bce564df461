import { and, eq, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { findCurrentOdometers } from "@/database/repositories/vehicles/odometers";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { searchEntries } from "@/database/schema/search";
import { vehicles } from "@/database/schema/vehicles";
import { CLIENT_TYPE_LABELS } from "@/domain/clients/clients";
import { toLocalDate } from "@/domain/dates";
import type { Client, Vehicle } from "@/domain/entities";
import type { ExportTable } from "@/export/export-table";
import { attachRelatedRecords, CLIENT_COLUMN, type RelatedRecords } from "@/export/related-records";

type VehicleRow = Vehicle & RelatedRecords & { currentOdometer?: number };

const isClientInvoice = and(eq(invoices.clientId, clients.id), isNotDeleted(invoices));

/** A deleted client that has invoices counts as archived. */
const hasListedClient = sql`exists (
  select 1 from ${clients} where ${clients.id} = ${searchEntries.clientId}
    and (${isNotDeleted(clients)} or exists (select 1 from ${invoices} where ${isClientInvoice}))
)`;

async function findVehicleRows(reader: Reader, ids: string[]): Promise<VehicleRow[]> {
  const odometers = await findCurrentOdometers(reader, ids);
  const rows = await attachRelatedRecords(reader, await findRecords(reader, "vehicle", ids));
  return rows.map((row) => ({ ...row, currentOdometer: odometers.get(row.id) || undefined }));
}

export const clientExportTable: ExportTable<Client> = {
  title: "Clients",
  columns: [
    { header: "Name", kind: "text", getValue: ({ data }) => data.name },
    { header: "Type", kind: "text", getValue: ({ data }) => CLIENT_TYPE_LABELS[data.type] },
    { header: "Company", kind: "text", getValue: ({ data }) => data.company },
    { header: "Phone", kind: "text", getValue: ({ data }) => data.phone },
    { header: "E-mail", kind: "text", getValue: ({ data }) => data.email },
    { header: "Address", kind: "text", getValue: ({ data }) => data.address },
    { header: "Tax-exempt", kind: "boolean", getValue: ({ data }) => data.taxExempt },
    { header: "Tax ID", kind: "text", getValue: ({ data }) => data.taxId },
    { header: "Days to pay", kind: "decimal", getValue: ({ data }) => data.paymentTermsDays },
    { header: "PO number", kind: "text", getValue: ({ data }) => data.poNumber },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
    {
      header: "Archived",
      kind: "boolean",
      getValue: ({ data, deletedAt }) => Boolean(data.archivedAt ?? deletedAt),
    },
    { header: "Added", kind: "date", getValue: ({ createdAt }) => toLocalDate(createdAt) },
  ],
  pdfHeaders: ["Name", "Phone", "E-mail", "Address"],
  idColumn: searchEntries.recordId,
  sortColumn: searchEntries.sortKey,
  sortKind: "name",
  recordTable: clients,
  condition: and(eq(searchEntries.entity, "client"), hasListedClient),
  findRows: (reader, ids) => findRecords(reader, "client", ids),
};

export const vehicleExportTable: ExportTable<VehicleRow> = {
  title: "Vehicles",
  columns: [
    CLIENT_COLUMN,
    { header: "Phone", kind: "text", getValue: ({ client }) => client?.phone },
    { header: "Year", kind: "text", getValue: ({ data }) => String(data.year) },
    { header: "Make", kind: "text", getValue: ({ data }) => data.make },
    { header: "Model", kind: "text", getValue: ({ data }) => data.model },
    { header: "VIN", kind: "text", getValue: ({ data }) => data.vin },
    { header: "Plate", kind: "text", getValue: ({ data }) => data.plate },
    { header: "Engine", kind: "text", getValue: ({ data }) => data.engine },
    { header: "Unit number", kind: "text", getValue: ({ data }) => data.unitNumber },
    { header: "Odometer", kind: "decimal", getValue: ({ currentOdometer }) => currentOdometer },
    { header: "Vehicle notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Client", "Year", "Make", "Model", "VIN", "Plate", "Odometer"],
  idColumn: searchEntries.recordId,
  sortColumn: searchEntries.sortKey,
  sortKind: "name",
  recordTable: vehicles,
  condition: and(eq(searchEntries.entity, "vehicle"), hasListedClient),
  findRows: findVehicleRows,
};
