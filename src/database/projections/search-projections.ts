import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { findRecords } from "@/database/records";
import { hasInvoice } from "@/database/repositories/jobs/invoiced-jobs";
import { clients } from "@/database/schema/clients";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import { syncedTables } from "@/database/schema/synced-tables";
import { vehicles } from "@/database/schema/vehicles";
import { getClientStatus } from "@/domain/clients/clients";
import type { Client } from "@/domain/entities";
import { deriveJobStatus } from "@/domain/jobs/jobs";
import { buildSearchText, buildSortKey, getSearchablePhone } from "@/domain/search";
import { formatUnitNumber } from "@/domain/vehicles/vehicles";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineRecordProjection, type SourceRecord } from "./record-projection";

type SearchEntry = typeof searchEntries.$inferInsert;

function selectVehicleText(jobId: SQLWrapper): SQL<string | null> {
  return sql`(
    select group_concat(vehicle.search_text, ' ') from ${jobVehicles}
    join ${searchEntries} as vehicle on vehicle.record_id = ${jobVehicles.vehicleId}
    where ${jobVehicles.jobId} = ${jobId}
  )`;
}

const selectJobs = defineBulkQuery(
  {
    id: jobs.id,
    createdAt: jobs.createdAt,
    data: jobs.data,
    invoiceFlag: hasInvoice(jobs.id),
    vehicleText: selectVehicleText(jobs.id),
  },
  (selection) =>
    selection.from(jobs).where(and(isOneOf(jobs.id, sql.placeholder("ids")), isNotDeleted(jobs))),
);

function buildVehicleEntry({ id, data }: SourceRecord<"vehicle">): SearchEntry {
  const { clientId, year, make, model, plate, unitNumber, vin } = data;
  return {
    recordId: id,
    entity: "vehicle",
    clientId,
    sortKey: buildSortKey(unitNumber ?? `${make} ${model} ${year}`),
    searchText: buildSearchText([
      year,
      make,
      model,
      plate?.replace(/\s/g, ""),
      formatUnitNumber(unitNumber),
      vin,
    ]),
  };
}

function buildClientEntry(client: Client): SearchEntry {
  const { name, type, company, phone } = client.data;
  return {
    recordId: client.id,
    entity: "client",
    clientId: client.id,
    type,
    status: getClientStatus(client, { hasInvoices: false }),
    sortKey: buildSortKey(name),
    searchText: buildSearchText([name, company, phone && getSearchablePhone(phone)]),
  };
}

async function buildJobEntries(reader: Reader, ids: string[]): Promise<SearchEntry[]> {
  const rows = await selectJobs(reader, { ids });
  return rows.map(({ id, createdAt, data, invoiceFlag, vehicleText }) => ({
    recordId: id,
    entity: "job",
    clientId: data.clientId,
    type: data.type,
    status: deriveJobStatus(data.status, { hasInvoice: invoiceFlag === 1 }),
    sortKey: data.scheduledAt ?? createdAt,
    searchText: buildSearchText([data.title, data.poNumber]),
    vehicleText,
  }));
}

function defineSearchProjection(
  idColumn: SQLiteColumn,
  buildEntries: (reader: Reader, ids: string[]) => Promise<SearchEntry[]>,
): Projection {
  return {
    keyColumns: [idColumn],
    rebuildColumn: idColumn,
    outputColumns: [searchEntries.recordId],
    async writeRows(tx, keys) {
      const entries = await buildEntries(tx, keys);
      await insertRows(tx, searchEntries, entries);
    },
  };
}

/** Copies a vehicle's changed text to the entries of its jobs. */
const vehicleTextProjection: Projection = {
  keyColumns: [vehicles.id],
  outputColumns: [],
  async writeRows(tx, vehicleIds) {
    await tx.run(sql`
      update ${searchEntries} set vehicle_text = job.vehicle_text
      from (
        select job_id, ${selectVehicleText(sql`link.job_id`)} as vehicle_text
        from ${jobVehicles} as link where ${isOneOf(sql`link.vehicle_id`, vehicleIds)}
        group by job_id
      ) as job
      where record_id = job.job_id and ${searchEntries.vehicleText} is not job.vehicle_text
    `);
  },
};

const jobSearchProjection: Projection = {
  ...defineSearchProjection(jobs.id, buildJobEntries),
  keyColumns: [jobs.id, syncedTables.invoice.jobId],
};

/** Must be refreshed in this order, after `billingProjections` and `jobVehiclesProjection`. */
export const searchProjections = [
  // A deleted client keeps its entry, because it is listed as archived if it has invoices.
  defineSearchProjection(clients.id, async (reader, ids) =>
    (await findRecords(reader, "client", ids)).map(buildClientEntry),
  ),
  defineRecordProjection({
    entity: "vehicle",
    outputColumn: searchEntries.recordId,
    writeRecordRows: (tx, records) => insertRows(tx, searchEntries, records.map(buildVehicleEntry)),
  }),
  vehicleTextProjection,
  jobSearchProjection,
];
