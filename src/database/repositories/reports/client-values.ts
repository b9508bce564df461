import { and, desc, eq, isNotNull, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { definePreparedQuery } from "@/database/prepared-query";
import { findRecords } from "@/database/records";
import { revenueEntries } from "@/database/schema/billing-projections";
import { indexById } from "@/utils/collections";

import { jobCountColumn } from "./sales";

export interface ClientValue {
  /** The client's id. */
  id: string;
  /** Absent until the client has been pulled. */
  name?: string;
  lifetimeValueCents: number;
  /** The jobs that the client has paid for, in whole or in part. */
  jobCount: number;
}

const { clientId } = revenueEntries;
const isPayment = eq(revenueEntries.basis, "payment");

const selectRanking = definePreparedQuery((reader) => {
  const lifetimeValueCents = sumColumn(revenueEntries.revenueCents);
  return reader
    .select({ id: sql<string>`${clientId}`, lifetimeValueCents })
    .from(revenueEntries)
    .where(and(isPayment, isNotNull(clientId)))
    .groupBy(clientId)
    .orderBy(desc(lifetimeValueCents), clientId)
    .limit(sql.placeholder("limit"))
    .offset(sql.placeholder("offset"));
});

/** Ranks the clients that have ever paid, highest lifetime value first. */
export async function listClientValues(reader: Reader, page: Page): Promise<ClientValue[]> {
  // The ranking reads only an index. Names and job counts are read for the one page.
  const ranking = await selectRanking(reader, { ...page });
  const clientIds = ranking.map(({ id }) => id);
  const clientsById = indexById(await findRecords(reader, "client", clientIds));
  const countsById = indexById(
    await reader
      .select({ id: sql<string>`${clientId}`, jobCount: jobCountColumn })
      .from(revenueEntries)
      .where(and(isPayment, isOneOf(clientId, clientIds)))
      .groupBy(clientId),
  );
  return ranking.map((row) => ({
    ...row,
    name: clientsById.get(row.id)?.data.name,
    jobCount: countsById.get(row.id)?.jobCount ?? 0,
  }));
}
