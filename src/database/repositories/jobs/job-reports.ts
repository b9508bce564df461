import type { Reader } from "@/database/database";
import { getRecord } from "@/database/records";
import {
  findClientSnapshot,
  readBusinessSnapshot,
} from "@/database/repositories/billing/document-snapshots";
import {
  findApprovedTotal,
  hasActiveApproval,
  listJobQuotes,
} from "@/database/repositories/quotes/quote-details";
import { toLocalDate } from "@/domain/dates";
import type { JobReport } from "@/domain/jobs/job-report";

import { listFleetVehicles } from "./fleet";
import { listJobInvoices } from "./job-billing";
import { listJobParts } from "./job-parts";
import { listJobTasks } from "./tasks";

export async function getJobReport(reader: Reader, jobId: string): Promise<JobReport> {
  const { data: job, createdAt } = await getRecord(reader, "job", jobId);
  const tasks = await listJobTasks(reader, jobId);
  const quotes = await listJobQuotes(reader, jobId);
  const approvedQuoteIds = quotes.filter(hasActiveApproval).map(({ id }) => id);
  const invoices = await listJobInvoices(reader, jobId, quotes);
  return {
    job,
    date: toLocalDate(job.completedAt ?? job.scheduledAt ?? createdAt),
    business: await readBusinessSnapshot(reader),
    client: await findClientSnapshot(reader, job.clientId),
    fleet: await listFleetVehicles(reader, jobId),
    tasks: tasks.map(({ data }) => data),
    parts: await listJobParts(reader, jobId),
    approvedCents: (await findApprovedTotal(reader, approvedQuoteIds))?.approvedCents,
    invoiceNumbers: invoices
      .filter(({ status }) => status !== "void")
      .flatMap(({ data }) => data.number ?? []),
  };
}
