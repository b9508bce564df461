import { and, ne } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { invoiceSummaries } from "@/database/schema/billing-projections";
import type { JobStatus } from "@/domain/entities";
import { deriveJobStatus } from "@/domain/jobs/jobs";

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
    .where(and(isOneOf(invoiceSummaries.jobId, jobIds), ne(invoiceSummaries.status, "void")));
  const invoicedJobIds = new Set(rows.map(({ jobId }) => jobId));
  return jobRecords.map((job) => ({
    ...job,
    status: deriveJobStatus(job.data.status, { hasInvoice: invoicedJobIds.has(job.id) }),
  }));
}
