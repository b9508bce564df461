import { and, eq, or } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { createRecord, getRecord, getRecordColumns, updateRecord } from "@/database/records";
import { listJobPhotos } from "@/database/repositories/media/photos";
import { listJobQuotes, quoteTables } from "@/database/repositories/quotes/quote-details";
import { listJobTimeEntries } from "@/database/repositories/schedule/time-entries";
import { conflictTables, listJobConflicts } from "@/database/repositories/sync/conflicts";
import { payments } from "@/database/schema/billing";
import { expenses } from "@/database/schema/expenses";
import { jobs, photos, timelineEvents } from "@/database/schema/jobs";
import { mediaFiles } from "@/database/schema/media";
import { sentMessages } from "@/database/schema/messages";
import { timeEntries } from "@/database/schema/time";
import type { Expense, Payment, SentMessage, TimelineEvent } from "@/domain/entities";
import { buildTimeline, NOTE_EVENT_KIND, type TimelineItem } from "@/domain/jobs/timeline";

import { listJobInvoices } from "./job-billing";
import { jobPartTables, listJobParts } from "./job-parts";

export const timelineTables = [
  jobs,
  timelineEvents,
  timeEntries,
  photos,
  mediaFiles,
  expenses,
  payments,
  sentMessages,
  ...jobPartTables,
  ...quoteTables,
  ...conflictTables,
];

function listEvents(reader: Reader, jobId: string): Promise<TimelineEvent[]> {
  return reader
    .select(getRecordColumns(timelineEvents))
    .from(timelineEvents)
    .where(and(eq(timelineEvents.jobId, jobId), isNotDeleted(timelineEvents)));
}

function listExpenses(reader: Reader, jobId: string): Promise<Expense[]> {
  return reader
    .select(getRecordColumns(expenses))
    .from(expenses)
    .where(and(eq(expenses.jobId, jobId), isNotDeleted(expenses)));
}

function listPayments(reader: Reader, documentIds: string[]): Promise<Payment[]> {
  const isOnDocument = or(
    isOneOf(payments.invoiceId, documentIds),
    isOneOf(payments.quoteId, documentIds),
  );
  return reader
    .select(getRecordColumns(payments))
    .from(payments)
    .where(and(isOnDocument, isNotDeleted(payments)));
}

function listMessages(reader: Reader, recordIds: string[]): Promise<SentMessage[]> {
  return reader
    .select(getRecordColumns(sentMessages))
    .from(sentMessages)
    .where(and(isOneOf(sentMessages.recordId, recordIds), isNotDeleted(sentMessages)));
}

export async function listTimelineItems(reader: Reader, jobId: string): Promise<TimelineItem[]> {
  const quotes = await listJobQuotes(reader, jobId);
  const invoices = await listJobInvoices(reader, jobId, quotes);
  const documentIds = [...quotes, ...invoices].map(({ id }) => id);
  return buildTimeline({
    job: await getRecord(reader, "job", jobId),
    events: await listEvents(reader, jobId),
    timeEntries: await listJobTimeEntries(reader, jobId),
    parts: await listJobParts(reader, jobId),
    photos: await listJobPhotos(reader, jobId),
    expenses: await listExpenses(reader, jobId),
    quotes,
    invoices,
    payments: await listPayments(reader, documentIds),
    messages: await listMessages(reader, [jobId, ...documentIds]),
    conflicts: await listJobConflicts(reader, jobId),
  });
}

/** Updates the note `noteId`, or adds one when it is undefined. An edited note keeps its time. */
export function saveTimelineNote(
  tx: Transaction,
  { jobId, text }: { jobId: string; text: string },
  noteId?: string,
): Promise<TimelineEvent> {
  if (noteId) return updateRecord(tx, "timelineEvent", noteId, { text });
  const at = tx.getNow().toISOString();
  return createRecord(tx, "timelineEvent", { jobId, kind: NOTE_EVENT_KIND, text, at });
}
