/** Above the limit of every text field in a form. */
const MAX_TEXT_LENGTH = 20_000;

/** U+0000 and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Copies record `data`, with each string truncated and cleared of what the server rejects. */
export function sanitizeRecordText<Data>(data: Data): Data {
  return JSON.parse(JSON.stringify(data), (_key, value: unknown) =>
    typeof value === "string"
      ? value.slice(0, MAX_TEXT_LENGTH).replace(UNSTORABLE_CHARACTER_PATTERN, "")
      : value,
  );
}
