import { formatDocumentName } from "@/domain/billing/documents";
import { formatHandoffSummary } from "@/domain/clients/messages";
import { formatDuration } from "@/domain/date-format";
import { type Instant, toLocalDate } from "@/domain/dates";
import { formatDecimal } from "@/domain/decimal";
import type {
  Expense,
  Invoice,
  Job,
  JobPart,
  Payment,
  Photo,
  Quote,
  QuoteApproval,
  SentMessage,
  TimeEntry,
  TimelineEvent,
} from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatPaymentTitle, isRefund } from "@/domain/payments/payments";
import type { SyncRecord } from "@/domain/records";
import { isTimerRunning } from "@/domain/schedule/time-entries";
import { formatRecordLabel } from "@/domain/sync/record-labels";
import { groupBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

export const NOTE_EVENT_KIND = "note";

export type TimelineItemKind =
  | "status"
  | "completion"
  | "note"
  | "time"
  | "part"
  | "photo"
  | "expense"
  | "quote"
  | "approval"
  | "invoice"
  | "payment"
  | "message"
  | "conflict"
  | "reviewedConflict";

export interface TimelineItem {
  kind: TimelineItemKind;
  /** The record that the item is read from. */
  recordId: string;
  at: Instant;
  title: string;
  detail?: string;
}

interface TimelineSources {
  job: Job;
  events: TimelineEvent[];
  timeEntries: TimeEntry[];
  parts: (JobPart & { name: string })[];
  photos: Photo[];
  expenses: Expense[];
  quotes: (Quote & { approval?: QuoteApproval })[];
  invoices: Invoice[];
  payments: Payment[];
  messages: SentMessage[];
  conflicts: { id: string; olderVersion: SyncRecord; outcome: string | null }[];
}

function describeJob({ id: recordId, createdAt, data }: Job): TimelineItem[] {
  const items: TimelineItem[] = [{ kind: "status", recordId, at: createdAt, title: "Job created" }];
  if (data.completedAt) {
    items.push({ kind: "completion", recordId, at: data.completedAt, title: "Job finished" });
  }
  return items;
}

function describeEvent({ id, data }: TimelineEvent): TimelineItem {
  const kind = data.kind === NOTE_EVENT_KIND ? "note" : "status";
  return { kind, recordId: id, at: data.at, title: data.text };
}

function describeTimeEntry(entry: TimeEntry): TimelineItem {
  const { start, end, minutes, description } = entry.data;
  const title = isTimerRunning(entry) ? "Timer started" : `Worked ${formatDuration(minutes)}`;
  return { kind: "time", recordId: entry.id, at: end ?? start, title, detail: description };
}

function describePart({
  id,
  createdAt,
  data,
  name,
}: TimelineSources["parts"][number]): TimelineItem {
  const title = `Used ${formatDecimal(data.qty)} × ${name}`;
  return { kind: "part", recordId: id, at: createdAt, title };
}

/** The photos of one kind and date make one item, at the time of the first. */
function describePhotos(photos: Photo[]): TimelineItem[] {
  const groups = groupBy(photos, ({ data }) => `${data.kind}/${toLocalDate(data.takenAt)}`);
  return [...groups.values()].map((group) => {
    const [{ id, data }] = group;
    const noun = data.kind === "other" ? "photo" : `${data.kind} photo`;
    const title = `Added ${formatCount(group.length, noun)}`;
    return { kind: "photo", recordId: id, at: data.takenAt, title };
  });
}

function describeExpense({ id, createdAt, data }: Expense): TimelineItem {
  const title = `Spent ${formatMoney(data.amountCents)}`;
  const detail = joinDetails([data.vendor, data.description]);
  return { kind: "expense", recordId: id, at: createdAt, title, detail };
}

function describeQuote(quote: TimelineSources["quotes"][number]): TimelineItem[] {
  const { id: recordId, createdAt, data, approval } = quote;
  const name = formatDocumentName("Quote", data.number);
  const detail = formatMoney(data.totalCents);
  const items: TimelineItem[] = [
    { kind: "quote", recordId, at: createdAt, title: `${name} written`, detail },
  ];
  if (approval) {
    const { signedAt: at, signerName } = approval.data;
    items.push({ kind: "approval", recordId, at, title: `${name} approved`, detail: signerName });
  } else if (data.declinedAt) {
    items.push({ kind: "quote", recordId, at: data.declinedAt, title: `${name} declined` });
  }
  return items;
}

function describeInvoice({ id: recordId, createdAt, data }: Invoice): TimelineItem[] {
  const name = formatDocumentName("Invoice", data.number);
  const detail = formatMoney(data.totalCents);
  const items: TimelineItem[] = [
    { kind: "invoice", recordId, at: createdAt, title: `${name} written`, detail },
  ];
  if (data.voidedAt) {
    items.push({ kind: "invoice", recordId, at: data.voidedAt, title: `${name} voided` });
  }
  return items;
}

function describePayment({ id, createdAt, data }: Payment): TimelineItem {
  const amount = formatMoney(Math.abs(data.amountCents));
  const title = isRefund(data) ? `Refunded ${amount}` : `Received ${amount}`;
  return { kind: "payment", recordId: id, at: createdAt, title, detail: formatPaymentTitle(data) };
}

function describeMessage({ id, data }: SentMessage): TimelineItem {
  return { kind: "message", recordId: id, at: data.at, title: formatHandoffSummary(data) };
}

function describeConflict(conflict: TimelineSources["conflicts"][number]): TimelineItem {
  const { id, olderVersion, outcome } = conflict;
  return {
    kind: outcome ? "reviewedConflict" : "conflict",
    recordId: id,
    at: olderVersion.updatedAt,
    title: outcome ? "Older version, reviewed" : "Older version to review",
    detail: formatRecordLabel(olderVersion),
  };
}

/**
 * Reads a job's history from its records, latest first, so that correcting or deleting a record
 * corrects the history. Items with the same time keep the order in which work proceeds.
 */
export function buildTimeline(sources: TimelineSources): TimelineItem[] {
  const [creation, ...completion] = describeJob(sources.job);
  const items = [
    ...sources.quotes.flatMap(describeQuote),
    creation,
    ...sources.events.map(describeEvent),
    ...sources.timeEntries.map(describeTimeEntry),
    ...sources.parts.map(describePart),
    ...describePhotos(sources.photos),
    ...sources.expenses.map(describeExpense),
    ...completion,
    ...sources.invoices.flatMap(describeInvoice),
    ...sources.payments.map(describePayment),
    ...sources.messages.map(describeMessage),
    ...sources.conflicts.map(describeConflict),
  ];
  return items.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)).reverse();
}
