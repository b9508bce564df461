import type { Reader } from "@/database/database";
import { findRecord } from "@/database/records";
import { findClientDetail } from "@/database/repositories/clients/clients";
import { listServicedVehicleIds } from "@/database/repositories/jobs/job-maintenance";
import { getSettings } from "@/database/repositories/settings";
import { toDocumentInput } from "@/domain/billing/documents";
import type { LocalDate } from "@/domain/dates";
import type { Job, LineItem } from "@/domain/entities";
import { createFlatRateLines } from "@/domain/jobs/job-billing";
import { getClientDefaults } from "@/domain/jobs/jobs";
import { calculateExpiryDate, filterVehicleLines, type QuoteInput } from "@/domain/quotes/quotes";
import type { Settings } from "@/domain/settings";

import { findQuoteDetail, listApprovedJobQuotes, type QuoteDetail } from "./quote-details";

/** The quote to edit, or what a new quote starts from. */
export interface QuoteSource {
  quoteId?: string;
  /** Starts a copy. With `vehicleId`, only the lines for that vehicle are copied. */
  copiedQuoteId?: string;
  /** Starts a supplement. */
  parentQuoteId?: string;
  /** Starts with the job's flat rate, or as a supplement if the job has an approved quote. */
  jobId?: string;
  vehicleId?: string;
  clientId?: string;
  /** The inspection whose findings are quoted. Saving links it to the quote. */
  inspectionId?: string;
  title?: string;
  lineItems?: LineItem[];
}

export interface QuoteEditorData {
  /** Undefined for a new quote. */
  quote?: QuoteDetail;
  /** `clientId` is empty when the client is still to be chosen. */
  initialInput: QuoteInput;
  settings: Settings;
}

type InitialFields = Pick<QuoteInput, "clientId" | "vehicleIds"> & Partial<QuoteInput>;

function getCopyFields({ id, stage, data }: QuoteDetail, vehicleId?: string): InitialFields {
  const fields = {
    ...toDocumentInput(data),
    jobId: undefined,
    title: data.title,
    declinedQuoteId: stage === "declined" ? id : undefined,
  };
  if (!vehicleId || data.vehicles.length < 2) return fields;
  const lineItems = filterVehicleLines(data, vehicleId);
  // The discount was given on the whole fleet.
  return { ...fields, vehicleIds: [vehicleId], lineItems, discountCents: 0 };
}

function getSupplementFields({ rootQuoteId, data }: QuoteDetail): InitialFields {
  const { clientId, jobId, vehicleIds, taxRate, poNumber } = toDocumentInput(data);
  return { clientId, jobId, vehicleIds, taxRate, poNumber, parentQuoteId: rootQuoteId };
}

async function listFlatRateLines(reader: Reader, job: Job): Promise<LineItem[]> {
  const servicedVehicleIds = await listServicedVehicleIds(reader, job);
  return createFlatRateLines({ job: job.data, servicedVehicleIds });
}

async function findInitialFields(
  reader: Reader,
  source: QuoteSource,
): Promise<InitialFields | null> {
  const { copiedQuoteId, parentQuoteId, jobId, vehicleId } = source;
  if (copiedQuoteId) {
    const copiedQuote = await findQuoteDetail(reader, copiedQuoteId);
    return copiedQuote && getCopyFields(copiedQuote, vehicleId);
  }
  if (parentQuoteId) {
    const parentQuote = await findQuoteDetail(reader, parentQuoteId);
    return parentQuote && getSupplementFields(parentQuote);
  }
  const approvedQuote = jobId ? (await listApprovedJobQuotes(reader, jobId)).at(0) : undefined;
  if (approvedQuote) return getSupplementFields(approvedQuote);

  const job = jobId ? await findRecord(reader, "job", jobId) : undefined;
  const vehicle = vehicleId ? await findRecord(reader, "vehicle", vehicleId) : undefined;
  const clientId = (job ?? vehicle)?.data.clientId ?? source.clientId ?? "";
  const client = await findClientDetail(reader, clientId);
  return {
    clientId,
    jobId: job?.id,
    title: job?.data.title,
    vehicleIds: job?.data.vehicleIds ?? (client ? getClientDefaults(client).vehicleIds : []),
    poNumber: job?.data.poNumber ?? client?.data.poNumber,
    lineItems: job ? await listFlatRateLines(reader, job) : [],
  };
}

/** Returns null when `source` names a quote that does not exist. */
export async function findQuoteEditorData(
  reader: Reader,
  source: QuoteSource,
  today: LocalDate,
): Promise<QuoteEditorData | null> {
  const settings = await getSettings(reader);

  if (source.quoteId) {
    const quote = await findQuoteDetail(reader, source.quoteId);
    if (!quote) return null;
    const { title, expiresAt, parentQuoteId, declinedQuoteId } = quote.data;
    const quoteFields = {
      title,
      issuedAt: quote.issuedAt,
      expiresAt,
      parentQuoteId,
      declinedQuoteId,
    };
    return { quote, initialInput: { ...toDocumentInput(quote.data), ...quoteFields }, settings };
  }

  const fields = await findInitialFields(reader, source);
  if (!fields) return null;
  const initialInput = {
    issuedAt: today,
    expiresAt: calculateExpiryDate(today, settings),
    discountCents: 0,
    taxRate: settings.tax.taxRate,
    ...fields,
    title: source.title ?? fields.title,
    vehicleIds: source.vehicleId ? [source.vehicleId] : fields.vehicleIds,
    lineItems: source.lineItems ?? fields.lineItems ?? [],
  };
  return { initialInput, settings };
}
