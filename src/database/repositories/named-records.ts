import { and, eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecords } from "@/database/records";
import { type NamedEntity, nameEntries } from "@/database/schema/name-entries";
import type { StoredRecord } from "@/domain/records";
import { selectByIds } from "@/utils/collections";

import { matchEveryTerm } from "./search-conditions";

/** Lists the records of `entity` whose name matches `search`, in name order. */
export async function listRecordsByName<E extends NamedEntity>(
  reader: Reader,
  entity: E,
  search: string,
  page: Page,
): Promise<StoredRecord<E>[]> {
  const entries = await reader
    .select({ id: nameEntries.recordId })
    .from(nameEntries)
    .where(and(eq(nameEntries.entity, entity), matchEveryTerm(search, nameEntries.searchText)))
    .orderBy(nameEntries.sortKey, nameEntries.recordId)
    .limit(page.limit)
    .offset(page.offset);
  const ids = entries.map(({ id }) => id);
  return selectByIds(await findRecords(reader, entity, ids), ids);
}
