import type { Reader, Transaction } from "@/database/database";
import { findRecords, getRecord, updateRecord } from "@/database/records";
import {
  findQuoteDetail,
  findQuoteDetails,
  getQuoteDetail,
} from "@/database/repositories/quotes/quote-details";
import type { InvoiceDocumentData } from "@/documents/billing/invoice-document";
import type { QuoteDocumentData } from "@/documents/billing/quote-document";
import type { PhotoData } from "@/domain/entities";
import { isLockedStage } from "@/domain/quotes/quotes";
import { RuleError } from "@/domain/rule-error";
import { selectByIds } from "@/utils/collections";

import { readDraftDetails } from "./draft-details";
import { findInvoiceDetail, getEditableInvoice } from "./invoice-details";

export interface DocumentKey {
  entity: "invoice" | "quote";
  id: string;
}

export interface PhotoInclusion {
  photoIds: readonly string[];
  isIncluded: boolean;
}

/** In the order of `photoIds`, without the photos that were deleted or have not synced. */
async function listPrintedPhotos(
  reader: Reader,
  photoIds: readonly string[] = [],
): Promise<PhotoData[]> {
  const photos = await findRecords(reader, "photo", photoIds);
  return selectByIds(photos, photoIds)
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ data }) => data);
}

export async function readInvoiceDocumentData(
  reader: Reader,
  invoiceId: string,
): Promise<InvoiceDocumentData> {
  const invoice = await findInvoiceDetail(reader, invoiceId);
  if (!invoice) throw new RuleError("This invoice was deleted.");
  const { data, status, payments } = invoice;
  const quotes = await findQuoteDetails(reader, data.quoteIds);
  const draftDetails = await readDraftDetails(reader, status, data.clientId);
  return {
    invoice: { ...data, ...draftDetails },
    balance: invoice,
    payments: payments.map((payment) => payment.data),
    approvals: quotes.flatMap(({ approval }) => approval?.data ?? []),
    photos: await listPrintedPhotos(reader, data.photoIds),
  };
}

export async function readQuoteDocumentData(
  reader: Reader,
  quoteId: string,
): Promise<QuoteDocumentData> {
  const { data, stage, issuedAt, approval } = await getQuoteDetail(reader, quoteId);
  const parentQuote = data.parentQuoteId ? await findQuoteDetail(reader, data.parentQuoteId) : null;
  const draftDetails = await readDraftDetails(reader, stage, data.clientId);
  return {
    quote: { ...data, ...draftDetails, issuedAt },
    approval: approval?.data,
    isCancelled: stage === "cancelled",
    parentNumber: parentQuote?.data.number,
    photos: await listPrintedPhotos(reader, data.photoIds),
  };
}

export async function setPhotosIncluded(
  tx: Transaction,
  { entity, id }: DocumentKey,
  { photoIds, isIncluded }: PhotoInclusion,
): Promise<void> {
  if (entity === "invoice") {
    await getEditableInvoice(tx, id);
  } else if (isLockedStage((await getQuoteDetail(tx, id)).stage)) {
    throw new RuleError("This quote is approved and can't be changed.");
  }
  const { data } = await getRecord(tx, entity, id);
  const otherIds = (data.photoIds ?? []).filter((photoId) => !photoIds.includes(photoId));
  await updateRecord(tx, entity, id, {
    photoIds: isIncluded ? [...otherIds, ...photoIds] : otherIds,
  });
}
