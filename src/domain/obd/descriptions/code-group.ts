/** Generic trouble codes that are diagnosed the same way. */
export interface CodeGroup {
  /** What to check, quickest first. */
  checks: readonly string[];
  /** Maps each code to its one-line description. */
  summaries: Readonly<Record<string, string>>;
}
