import type { Reader } from "@/database/database";
import { findRecord } from "@/database/records";
import type { DocumentContent } from "@/domain/entities";

import { readDocumentSnapshots } from "./document-snapshots";

type DraftDetails = Pick<DocumentContent, "business" | "billTo" | "terms" | "warranty">;

/**
 * The current values of the details that a draft prints, which are stored when it is sent, paid or
 * approved. Empty for any other `status`, and for a client that has not synced.
 */
export async function readDraftDetails(
  reader: Reader,
  status: string,
  clientId: string,
): Promise<DraftDetails> {
  if (status !== "draft" || !(await findRecord(reader, "client", clientId))) return {};
  const { business, billTo, terms, warranty } = await readDocumentSnapshots(reader, {
    clientId,
    vehicleIds: [],
  });
  return { business, billTo, terms, warranty };
}
