const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Punctuation that is typed inconsistently in names, phone numbers, plates and models.
const IGNORED_PUNCTUATION = /['‘’"“”().,+#\-\u2010-\u2014]/g;
// Unicode gives a letter with a stroke no decomposition.
const BASE_LETTERS: Record<string, string> = { đ: "d", ł: "l", ø: "o" };
const STROKED_LETTERS = /[đłø]/g;
const NATIONAL_PHONE_LENGTH = 10;

/** What the search screen covers, in the order of its groups. */
export const SEARCH_KINDS = ["client", "vehicle", "job", "invoice", "quote"] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

/** Folds case, accents and punctuation. Applied to both the indexed text and the query. */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .replace(IGNORED_PUNCTUATION, "")
    .toLowerCase()
    .replace(STROKED_LETTERS, (letter) => BASE_LETTERS[letter]);
}

/** Splits `query` into terms, longest first, since the longest tends to rule out the most rows. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return terms.sort((first, second) => second.length - first.length);
}

/** Joins a record's searchable `values` into the text that terms are matched against. */
export function buildSearchText(values: (string | number | undefined)[]): string {
  return normalizeSearchText(values.filter(Boolean).join(" "));
}

/** Returns the digits of `phone` with the US country code, so a query matches with or without it. */
export function getSearchablePhone(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  return digits.length === NATIONAL_PHONE_LENGTH ? `1${digits}` : digits;
}

/** Returns a key whose byte order is natural order: "Émile" before "Eva", "Van 2" before "Van 10". */
export function buildSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}
