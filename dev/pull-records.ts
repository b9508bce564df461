import type { ApiClient } from "@/api/api-client";
import type { PullResponse } from "@/api/api-types";
import { pullPage } from "@/api/sync-api";

/** Like `pullPage`, but parses the records. */
export async function pullRecords(client: ApiClient, cursor?: string): Promise<PullResponse> {
  const { recordsJson, ...position } = await pullPage(client, cursor);
  return { ...position, records: JSON.parse(recordsJson) };
}
