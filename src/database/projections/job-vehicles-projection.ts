import { type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";

import type { Projection } from "./projection";

async function insertJobVehicles(tx: Transaction, jobCondition: SQL): Promise<void> {
  await tx.insert(jobVehicles).select(sql`
    select distinct ${jobs.id}, vehicle_ids.value
    from ${jobs}, json_each(${jobs.data}, '$.vehicleIds') as vehicle_ids
    where ${jobCondition} and ${isNotDeleted(jobs)}
  `);
}

export const jobVehiclesProjection: Projection = {
  keyColumns: [jobs.id],
  rebuildColumn: jobs.id,
  outputColumns: [jobVehicles.jobId],
  writeRows: (tx, jobIds) => insertJobVehicles(tx, isOneOf(jobs.id, jobIds)),
  writeAllRows: (tx) => insertJobVehicles(tx, sql`true`),
};
