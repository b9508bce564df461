import { and, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { searchEntries } from "@/database/schema/search";
import { parseSearchTerms } from "@/domain/search";

const GLOB_METACHARACTERS = /[*?[]/g;

// GLOB scans faster than `instr`. Brackets make a metacharacter match only itself.
function matchTerm(term: string, column: SQLWrapper): SQL {
  const pattern = `*${term.replace(GLOB_METACHARACTERS, "[$&]")}*`;
  return sql`${column} glob ${pattern}`;
}

/** Matches the rows whose `column` contains every term of `search`; all of them if it is blank. */
export function matchEveryTerm(
  search: string,
  column: SQLWrapper = searchEntries.searchText,
): SQL | undefined {
  return and(...parseSearchTerms(search).map((term) => matchTerm(term, column)));
}

/**
 * Like `matchEveryTerm`, but a term may instead be in `vehicleText`, or in an entry of
 * `relatedEntity` that has the same client. Copying that entry's text would slow a fleet's saves.
 */
export function matchEveryTermWithRelated(
  search: string,
  relatedEntity: "client" | "vehicle",
): SQL | undefined {
  const matches = parseSearchTerms(search).map((term) =>
    or(
      matchTerm(term, searchEntries.searchText),
      matchTerm(term, searchEntries.vehicleText),
      sql`${searchEntries.clientId} in (
        select related.client_id from ${searchEntries} as related
        where related.entity = ${relatedEntity} and ${matchTerm(term, sql`related.search_text`)}
      )`,
    ),
  );
  return and(...matches);
}

/** Matches the search entries that contain a term of `search`; none of them if it is blank. */
export function matchAnyTerm(search: string): SQL {
  const matches = parseSearchTerms(search).map((term) => matchTerm(term, searchEntries.searchText));
  return or(...matches) ?? sql`false`;
}
