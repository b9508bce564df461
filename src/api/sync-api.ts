import type { SyncRecord } from "@/domain/records";

import type { ApiClient } from "./api-client";
import type { PullResponse, PushResponse } from "./api-types";

export const MAX_PUSH_RECORD_COUNT = 1000;

/** Long enough to transfer a full page or batch on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

/** A `PullResponse` whose records are left as text, for SQLite to parse. */
export interface PulledPage extends Omit<PullResponse, "records"> {
  recordsJson: string;
}

export function pushRecords(client: ApiClient, records: SyncRecord[]): Promise<PushResponse> {
  return client.sendRequest({
    method: "POST",
    url: "/sync/push",
    data: { records },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function pullPage(client: ApiClient, cursor?: string): Promise<PulledPage> {
  const body = await client.sendRequest<string>({
    method: "GET",
    url: "/sync/pull",
    params: { since: cursor },
    responseType: "text",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // `records` is the only field of a `PullResponse` that has a bracket in it.
  const recordsStart = body.indexOf("[");
  const recordsEnd = body.lastIndexOf("]") + 1;
  const { records, ...position }: PullResponse = JSON.parse(
    `${body.slice(0, recordsStart)}[]${body.slice(recordsEnd)}`,
  );
  if (!position.cursor) {
    throw new Error(`The pull response of ${body.length} characters has no cursor`);
  }
  return { ...position, recordsJson: body.slice(recordsStart, recordsEnd) };
}
