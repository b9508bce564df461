import { sql } from "drizzle-orm";

import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { defineBulkQuery } from "@/database/prepared-query";
import { isPaymentForWork, jobKey, revenueEntries } from "@/database/schema/billing-projections";
import { clients } from "@/database/schema/clients";

export interface ClientValue {
  /** The client's id. */
  id: string;
  /** Absent until the client has been pulled. */
  name?: string;
  lifetimeValueCents: number;
  /** The jobs that the client has paid for, in whole or in part. */
  jobCount: number;
}

// The ranking reads only an index. Names and job counts are read for the one page.
const selectRanking = defineBulkQuery(
  {
    id: sql<string>`client_id`,
    name: sql<string | null>`(select data ->> 'name' from ${clients} where id = page.client_id)`,
    lifetimeValueCents: sql<number>`value_cents`,
    jobCount: sql<number>`(
      select count(distinct ${jobKey}) from ${revenueEntries}
      where client_id = page.client_id and ${isPaymentForWork}
    )`,
  },
  (selection) =>
    selection
      .from(
        sql`(
        select client_id, sum(revenue_cents) as value_cents from ${revenueEntries}
        where basis = 'payment' and client_id is not null
        group by client_id order by value_cents desc, client_id
        limit ${sql.placeholder("limit")} offset ${sql.placeholder("offset")}
      ) as page`,
      )
      .orderBy(sql`value_cents desc, client_id`),
);

/** Ranks the clients that have ever paid, highest lifetime value first. */
export async function listClientValues(reader: Reader, page: Page): Promise<ClientValue[]> {
  const rows = await selectRanking(reader, { ...page });
  return rows.map((row) => ({ ...row, name: row.name ?? undefined }));
}
