import type { EntityName, SyncRecord } from "@/domain/records";
import { groupBy } from "@/utils/collections";

import type { ApiClient } from "./api-client";
import type { BulkPageTrailer, PagePosition, PullResponse, PushResponse } from "./api-types";

export const MAX_PUSH_RECORD_COUNT = 1000;

/** Long enough to transfer a full page or batch on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

export interface BulkPage extends Omit<BulkPageTrailer, "lineEntities"> {
  /** The `lines` hold the records of `entity`, left as text for SQLite to parse. */
  groups: { entity: EntityName; lines: string[] }[];
}

interface TypedTrailer extends BulkPageTrailer {
  lineEntities: EntityName[];
}

/** A captive portal answers any request with a success status and a body of its own. */
function assertHasCursor({ cursor }: PagePosition): void {
  if (!cursor) {
    throw new Error(`The pulled page has cursor ${cursor}, expected a string`);
  }
}

export function pushRecords(client: ApiClient, records: SyncRecord[]): Promise<PushResponse> {
  return client.sendRequest({
    method: "POST",
    url: "/sync/push",
    data: { records },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function pullRecords(client: ApiClient, cursor?: string): Promise<PullResponse> {
  const page = await client.sendRequest<PullResponse>({
    method: "GET",
    url: "/sync/pull",
    params: { since: cursor },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  assertHasCursor(page);
  return page;
}

export async function pullBulkPage(client: ApiClient, cursor?: string): Promise<BulkPage> {
  const body = await client.sendRequest<string>({
    method: "GET",
    url: "/sync/bulk-pull",
    params: { since: cursor },
    responseType: "text",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const lines = body.split("\n");
  const { lineEntities, ...page }: TypedTrailer = JSON.parse(lines[lines.length - 1]);
  assertHasCursor(page);
  const lineIndexesByEntity = groupBy(lineEntities.keys(), (index) => lineEntities[index]);
  const groups = [...lineIndexesByEntity].map(([entity, lineIndexes]) => ({
    entity,
    lines: lineIndexes.map((index) => lines[index]),
  }));
  return { ...page, groups };
}
