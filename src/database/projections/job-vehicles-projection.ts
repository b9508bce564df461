import { sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";

import type { Projection } from "./projection";

export const jobVehiclesProjection: Projection = {
  keyColumns: [jobs.id],
  rebuildColumn: jobs.id,
  outputColumns: [jobVehicles.jobId],
  async writeRows(tx, jobIds) {
    await tx.insert(jobVehicles).select(sql`
      select distinct ${jobs.id}, vehicle_ids.value
      from ${jobs}, json_each(${jobs.data}, '$.vehicleIds') as vehicle_ids
      where ${isOneOf(jobs.id, jobIds)} and ${isNotDeleted(jobs)}
    `);
  },
};
