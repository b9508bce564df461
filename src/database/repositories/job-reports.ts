import type { Reader } from "@/database/database";
import { findRecord, getRecord } from "@/database/records";
import { toLocalDate } from "@/domain/dates";
import { createBillToSnapshot, createBusinessSnapshot } from "@/domain/document-snapshots";
import type { JobReport } from "@/domain/job-report";

import { listFleetVehicles } from "./fleet";
import { listJobInvoices } from "./job-billing";
import { listJobParts } from "./job-parts";
import { getApprovedTotalCents, listJobQuotes } from "./quote-details";
import { getSettings } from "./settings";
import { listJobTasks } from "./tasks";

export async function getJobReport(reader: Reader, jobId: string): Promise<JobReport> {
  const { data: job, createdAt } = await getRecord(reader, "job", jobId);
  const client = await findRecord(reader, "client", job.clientId);
  const { business } = await getSettings(reader);
  const tasks = await listJobTasks(reader, jobId);
  const quotes = await listJobQuotes(reader, jobId);
  const quoteIds = quotes.map(({ id }) => id);
  const invoices = await listJobInvoices(reader, jobId, quotes);
  return {
    job,
    date: toLocalDate(job.completedAt ?? job.scheduledAt ?? createdAt),
    business: createBusinessSnapshot(business),
    client: client && createBillToSnapshot(client.data),
    fleet: await listFleetVehicles(reader, jobId),
    tasks: tasks.map(({ data }) => data),
    parts: await listJobParts(reader, jobId),
    approvedCents: (await getApprovedTotalCents(reader, quoteIds)) ?? undefined,
    invoiceNumbers: invoices
      .filter(({ data }) => data.status !== "void")
      .flatMap(({ data }) => data.number ?? []),
  };
}
