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

/** Matches the search entries that contain a term of `search`; none of them if it is blank. */
export function matchAnyTerm(search: string): SQL {
  const matches = parseSearchTerms(search).map((term) => matchTerm(term, searchEntries.searchText));
  return or(...matches) ?? sql`false`;
}
