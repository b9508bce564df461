import { and, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { getRecordColumns } from "@/database/records";
import { payments } from "@/database/schema/billing";
import { invoiceQuotes } from "@/database/schema/billing-projections";
import type { Payment } from "@/domain/entities";
import { groupBy } from "@/utils/collections";

const selectLinks = defineBulkQuery(
  { quoteId: invoiceQuotes.quoteId, invoiceId: invoiceQuotes.invoiceId },
  (selection) =>
    selection
      .from(invoiceQuotes)
      .where(isOneOf(invoiceQuotes.quoteId, sql.placeholder("quoteIds")))
      .orderBy(invoiceQuotes.invoiceCreatedAt, invoiceQuotes.invoiceId),
);

/** Maps each invoiced quote among `quoteIds` to its invoices that are not void, earliest first. */
export async function findInvoiceIdsByQuoteId(
  reader: Reader,
  quoteIds: readonly string[],
): Promise<Map<string, string[]>> {
  const links = await selectLinks(reader, { quoteIds });
  const groups = [...groupBy(links, ({ quoteId }) => quoteId)];
  return new Map(
    groups.map(([quoteId, group]) => [quoteId, group.map(({ invoiceId }) => invoiceId)]),
  );
}

/** Maps each invoiced quote among `quoteIds` to its earliest invoice that is not void. */
export async function findQuoteInvoiceIds(
  reader: Reader,
  quoteIds: readonly string[],
): Promise<Map<string, string>> {
  const groups = [...(await findInvoiceIdsByQuoteId(reader, quoteIds))];
  return new Map(groups.map(([quoteId, [earliestId]]) => [quoteId, earliestId]));
}

/** Lists the deposits on `quoteIds` and their refunds, earliest first. */
export function listDeposits(reader: Reader, quoteIds: readonly string[]): Promise<Payment[]> {
  return reader
    .select(getRecordColumns(payments))
    .from(payments)
    .where(and(isOneOf(payments.quoteId, quoteIds), isNotDeleted(payments)))
    .orderBy(payments.date, payments.createdAt, payments.id);
}
