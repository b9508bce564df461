import { and, eq, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { definePreparedQuery } from "@/database/prepared-query";
import { findRecord, findRecords, getRecordColumns } from "@/database/records";
import { stockTables } from "@/database/repositories/inventory/parts";
import { jobParts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import type { Vehicle } from "@/domain/entities";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import { indexById, selectByIds } from "@/utils/collections";

/** The tables that `listJobParts` reads. */
export const jobPartTables = stockTables;

const selectJobParts = definePreparedQuery((reader) =>
  reader
    .select({ ...getRecordColumns(jobParts), stockQty: partSummaries.qty })
    .from(jobParts)
    .leftJoin(partSummaries, eq(partSummaries.partId, jobParts.partId))
    .where(and(eq(jobParts.jobId, sql.placeholder("jobId")), isNotDeleted(jobParts)))
    .orderBy(jobParts.createdAt, jobParts.id),
);

/** Lists the parts used on a job, in the order that they were added. */
export async function listJobParts(reader: Reader, jobId: string): Promise<JobPartDetail[]> {
  const rows = await selectJobParts(reader, { jobId });
  const partIds = rows.flatMap(({ data }) => data.partId ?? []);
  const partsById = indexById(await findRecords(reader, "part", partIds));

  return rows.map((row) => {
    const part = row.data.partId ? partsById.get(row.data.partId) : undefined;
    return {
      ...row,
      name: row.data.name ?? part?.data.name ?? "Part",
      partNumber: row.data.partNumber ?? part?.data.partNumber,
      unit: part?.data.unit,
      stockQty: row.stockQty ?? undefined,
    };
  });
}

/** The vehicles that a part on the job `jobId` can be for, in the job's order. */
export async function listJobPartVehicles(reader: Reader, jobId: string): Promise<Vehicle[]> {
  const job = await findRecord(reader, "job", jobId);
  const vehicleIds = job?.data.vehicleIds ?? [];
  return selectByIds(await findRecords(reader, "vehicle", vehicleIds), vehicleIds);
}
