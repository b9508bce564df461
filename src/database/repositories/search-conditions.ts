import { and, or, type SQL, sql } from "drizzle-orm";

import { searchEntries } from "@/database/schema/search";
import { parseSearchTerms } from "@/domain/search";

// Unlike LIKE, `instr` gives `%` and `_` no special meaning.
function matchTerm(term: string): SQL {
  return sql`instr(${searchEntries.searchText}, ${term}) > 0`;
}

/** Matches the search entries that contain every term of `search`; all of them if it is blank. */
export function matchEveryTerm(search: string): SQL | undefined {
  return and(...parseSearchTerms(search).map(matchTerm));
}

/** Matches the search entries that contain a term of `search`; none of them if it is blank. */
export function matchAnyTerm(search: string): SQL {
  return or(...parseSearchTerms(search).map(matchTerm)) ?? sql`false`;
}
