import type { SyncRecord } from "@/domain/records";

import type { ApiClient } from "./api-client";
import type { PullResponse, PushResponse } from "./api-types";

export const MAX_PUSH_RECORD_COUNT = 1000;

/** Long enough to transfer a full page or batch on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

export function pushRecords(client: ApiClient, records: SyncRecord[]): Promise<PushResponse> {
  return client.sendRequest({
    method: "POST",
    url: "/sync/push",
    data: { records },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function pullRecords(client: ApiClient, cursor?: string): Promise<PullResponse> {
  return client.sendRequest({
    method: "GET",
    url: "/sync/pull",
    params: { since: cursor },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
