import { type SQL, sql } from "drizzle-orm";

import { jobVehicles } from "@/database/schema/job-vehicles";
import { searchEntries } from "@/database/schema/search";

// Each function takes one term from `parseSearchTerms` and returns a condition on `searchEntries`.

/** Matches the entry's own text. Unlike LIKE, `instr` gives `%` and `_` no special meaning. */
export function matchOwnText(term: string): SQL {
  return sql`instr(${searchEntries.searchText}, ${term}) > 0`;
}

/** Matches an entry whose client has a record of `entity` that contains `term`. */
function matchClientRecords(entity: "client" | "vehicle", term: string): SQL {
  // The unary plus keeps the planner on the sort key index, where the scan stops at a full page.
  return sql`+${searchEntries.clientId} in (
    select related.client_id from ${searchEntries} as related
    where related.entity = ${entity} and instr(related.search_text, ${term}) > 0
  )`;
}

/** Matches a client by its own text or that of one of its vehicles. */
export function matchClient(term: string): SQL {
  return sql`(${matchOwnText(term)} or ${matchClientRecords("vehicle", term)})`;
}

/** Matches a job by its own text, its client's, or that of one of the job's vehicles. */
export function matchJob(term: string): SQL {
  const hasMatchingVehicle = sql`exists (
    select 1 from ${jobVehicles} as link
    cross join ${searchEntries} as vehicle on vehicle.record_id = link.vehicle_id
    where link.job_id = ${searchEntries.recordId} and instr(vehicle.search_text, ${term}) > 0
  )`;
  // The test of the client's vehicles runs once per query, and spares most jobs the per-row lookup.
  return sql`(
    ${matchOwnText(term)}
    or ${matchClientRecords("client", term)}
    or (${matchClientRecords("vehicle", term)} and ${hasMatchingVehicle})
  )`;
}
