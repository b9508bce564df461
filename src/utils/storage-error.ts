/** SQLite's text for SQLITE_FULL. expo-sqlite passes the result code only inside its message. */
const STORAGE_FULL_TEXT = "database or disk is full";

/** Examines the innermost cause, because Drizzle wraps the error of a statement. */
export function isStorageFullError(error: unknown): boolean {
  if (typeof error !== "object" || error === null) return false;
  if ("cause" in error && error.cause) return isStorageFullError(error.cause);
  return String(error).includes(STORAGE_FULL_TEXT);
}
