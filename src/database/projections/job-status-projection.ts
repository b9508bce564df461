import { and, ne } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import { attachJobStatuses } from "@/database/repositories/invoiced-jobs";
import { invoices } from "@/database/schema/billing";
import { jobs } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import { groupBy } from "@/utils/collections";

import type { Projection } from "./projection";

/** Gives each job's search entry its derived status. Refresh it after billing and search. */
export const jobStatusProjection: Projection = {
  keyColumns: [jobs.id, invoices.jobId],
  async refreshRows(tx, jobIds) {
    const rows = await tx
      .select({ id: jobs.id, data: { status: jobs.status } })
      .from(jobs)
      .where(isOneOf(jobs.id, jobIds));
    const jobsByStatus = groupBy(await attachJobStatuses(tx, rows), ({ status }) => status);
    for (const [status, group] of jobsByStatus) {
      const ids = group.map(({ id }) => id);
      await tx
        .update(searchEntries)
        .set({ status })
        .where(and(isOneOf(searchEntries.recordId, ids), ne(searchEntries.status, status)));
    }
  },
};
