export const DEFAULT_DATE = "2027-01-08";
export const DEFAULT_TIMESTAMP = "2027-01-08T15:00:00.000Z";
/** 30 minutes after `DEFAULT_TIMESTAMP`. */
export const DEFAULT_END_TIMESTAMP = "2027-01-08T15:30:00.000Z";

/** A valid id that no record has. Builders use it for each reference that a test does not set. */
export const MISSING_RECORD_ID = "00000000-0000-4000-8000-000000000000";

/** The id of the client that a fixture creates. */
export const CLIENT_ID = "11111111-1111-4111-8111-111111111111";
