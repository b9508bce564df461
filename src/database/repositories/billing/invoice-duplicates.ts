import { and, count, gt, isNotNull, ne } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { invoiceQuotes, invoiceSummaries } from "@/database/schema/billing-projections";
import { groupBy } from "@/utils/collections";

/** Two invoices, neither void, that bill the same quote or have the same number. */
export interface InvoiceDuplicate {
  reason: "quote" | "number";
  invoiceId: string;
  otherInvoiceId: string;
}

interface KeyedInvoice {
  key: string | null;
  invoiceId: string;
}

async function listInvoicesSharingQuote(reader: Reader): Promise<KeyedInvoice[]> {
  const { quoteId: key, invoiceId } = invoiceQuotes;
  const repeated = await reader
    .select({ key })
    .from(invoiceQuotes)
    .groupBy(key)
    .having(gt(count(), 1));
  const keys = repeated.map((row) => row.key);
  return reader.select({ key, invoiceId }).from(invoiceQuotes).where(isOneOf(key, keys));
}

async function listInvoicesSharingNumber(reader: Reader): Promise<KeyedInvoice[]> {
  const { number: key, invoiceId, status } = invoiceSummaries;
  const isNotVoid = ne(status, "void");
  const repeated = await reader
    .select({ key })
    .from(invoiceSummaries)
    .where(and(isNotNull(key), isNotVoid))
    .groupBy(key)
    .having(gt(count(), 1));
  const keys = repeated.flatMap((row) => row.key ?? []);
  return reader
    .select({ key, invoiceId })
    .from(invoiceSummaries)
    .where(and(isOneOf(key, keys), isNotVoid));
}

function pairInvoices(
  reason: InvoiceDuplicate["reason"],
  rows: KeyedInvoice[],
): InvoiceDuplicate[] {
  return [...groupBy(rows, ({ key }) => key).values()].flatMap((group) =>
    group.map(({ invoiceId }, index) => ({
      reason,
      invoiceId,
      otherInvoiceId: group[(index + 1) % group.length].invoiceId,
    })),
  );
}

/** Lists the duplicates that offline devices can create, once from the side of each invoice. */
export async function listInvoiceDuplicates(reader: Reader): Promise<InvoiceDuplicate[]> {
  return [
    ...pairInvoices("quote", await listInvoicesSharingQuote(reader)),
    ...pairInvoices("number", await listInvoicesSharingNumber(reader)),
  ];
}
