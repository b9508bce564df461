import { and, ne, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { invoiceSummaries } from "@/database/schema/billing-projections";
import type { JobStatus } from "@/domain/entities";
import { deriveJobStatus } from "@/domain/jobs/jobs";

const isNotVoid = ne(invoiceSummaries.status, "void");

/** Whether the job `jobId` has an invoice that is not void. */
export function hasInvoice(jobId: SQLWrapper): SQL<0 | 1> {
  const isJobInvoice = sql`${invoiceSummaries.jobId} = ${jobId} and ${isNotVoid}`;
  return sql`exists (select 1 from ${invoiceSummaries} where ${isJobInvoice})`;
}

/** Adds each job's derived `status`, which unlike `data.status` accounts for its invoices. */
export async function attachJobStatuses<T extends { id: string; data: { status: JobStatus } }>(
  reader: Reader,
  jobRecords: readonly T[],
): Promise<(T & { status: JobStatus })[]> {
  if (jobRecords.length === 0) return [];
  const jobIds = jobRecords.map(({ id }) => id);
  const rows = await reader
    .select({ jobId: invoiceSummaries.jobId })
    .from(invoiceSummaries)
    .where(and(isOneOf(invoiceSummaries.jobId, jobIds), isNotVoid));
  const invoicedJobIds = new Set(rows.map(({ jobId }) => jobId));
  return jobRecords.map((job) => ({
    ...job,
    status: deriveJobStatus(job.data.status, { hasInvoice: invoicedJobIds.has(job.id) }),
  }));
}
