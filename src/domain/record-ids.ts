import { v5 as uuidv5 } from "uuid";

import type { EntityName } from "./records";

// Changing the namespace or the name format would orphan every record that has a derived id.
const RECORD_ID_NAMESPACE = "8e1c2841-a3a3-4b0d-ac99-ca7a18ee1645";

/**
 * The id of a record that two devices could each create, such as a settings record (no `keys`) or
 * one vehicle's reminder for one template. Both then write versions of one record, not duplicates.
 */
export function deriveRecordId(entity: EntityName, ...keys: string[]): string {
  return uuidv5([entity, ...keys].join("/"), RECORD_ID_NAMESPACE);
}
