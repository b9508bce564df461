import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { markInvoiceSent } from "@/database/repositories/billing/invoices";
import {
  readInvoiceDocumentData,
  readQuoteDocumentData,
} from "@/database/repositories/billing/printed-documents";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { markQuoteSent } from "@/database/repositories/quotes/quotes";
import { renderInvoiceDocument } from "@/documents/billing/invoice-document";
import { renderQuoteDocument } from "@/documents/billing/quote-document";
import { buildInvoiceMessage, buildQuoteMessage } from "@/domain/clients/messages";
import type { SendDocumentOptions } from "@/hooks/messages/use-send-document";

import type { DocumentLoader } from "./use-prepare-document";

export interface BillingSendOptions extends SendDocumentOptions {
  loadDocument: DocumentLoader;
}

/** A paid invoice goes out with the receipt's message. */
export function getInvoiceSendOptions(invoice: InvoiceDetail): BillingSendOptions {
  const { id, status } = invoice;
  return {
    message: buildInvoiceMessage(status === "paid" ? "receipt" : "invoice", invoice),
    loadDocument: async (reader) =>
      renderInvoiceDocument(await readInvoiceDocumentData(reader, id)),
    onSent: status === "draft" ? (tx) => markInvoiceSent(tx, id) : undefined,
  };
}

export function getQuoteSendOptions(quote: QuoteDetail): BillingSendOptions {
  const { id, stage } = quote;
  return {
    message: buildQuoteMessage(quote),
    loadDocument: async (reader) => renderQuoteDocument(await readQuoteDocumentData(reader, id)),
    onSent: stage === "draft" ? (tx) => markQuoteSent(tx, id) : undefined,
  };
}
