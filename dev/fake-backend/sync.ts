import { type Request, Router } from "express";
import { z } from "zod";

import type { PullResponse, PushResponse, RejectedRecord } from "@/api/api-types";
import { MAX_PUSH_RECORD_COUNT } from "@/api/sync-api";
import type { SyncRecord } from "@/domain/records";
import { createConflictRecord, isConflicting, isNewerVersion } from "@/domain/sync/record-versions";

import { authenticateRequest } from "./auth";
import { formatBulkPage } from "./bulk-page";
import { HttpError } from "./http-error";
import { deactivateOutdatedLinks } from "./payment-links";
import { appendRecord, commitWrites } from "./record-store";
import { parseRecord } from "./record-validation";
import type { Account, BackendState } from "./state";

const MAX_PAGE_SIZE = 5000;

const pushRequestSchema = z.object({
  records: z.array(z.looseObject({ id: z.string(), revision: z.string() })),
});

const pullQuerySchema = z.object({
  since: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export function createSyncRouter(state: BackendState): Router {
  const router = Router();

  router.post("/sync/push", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { records } = pushRequestSchema.parse(request.body);
    if (records.length > MAX_PUSH_RECORD_COUNT) {
      const message = `records must have at most ${MAX_PUSH_RECORD_COUNT} items`;
      throw new HttpError(413, "payload_too_large", message);
    }
    const previousSequence = account.lastSequence;
    const rejectedRecords: RejectedRecord[] = [];
    for (const candidate of records) {
      const error = storeCandidate(account, candidate);
      if (error) {
        rejectedRecords.push({ id: candidate.id, revision: candidate.revision, error });
      }
    }
    if (account.lastSequence > previousSequence) {
      commitWrites(account);
      deactivateOutdatedLinks(account);
    }
    response.json({ rejectedRecords } satisfies PushResponse);
  });

  router.get("/sync/pull", (request, response) => {
    response.json(readPage(state, request));
  });

  router.get("/sync/bulk-pull", (request, response) => {
    const body = formatBulkPage(readPage(state, request));
    response.type("application/x-ndjson").send(body);
  });

  return router;
}

/** Returns the reason if it rejects `candidate`. */
function storeCandidate(account: Account, candidate: unknown): string | undefined {
  const { data: record, error } = parseRecord(candidate);
  if (error) {
    return z.prettifyError(error);
  }
  const { entity } = account.records.get(record.id)?.record ?? record;
  if (entity !== record.entity) {
    return `entity of record ${record.id} must stay ${entity}, got ${record.entity}`;
  }
  mergeRecord(account, record);
  return undefined;
}

function mergeRecord(account: Account, pushed: SyncRecord): void {
  const stored = account.records.get(pushed.id)?.record;
  if (!stored) {
    appendRecord(account, pushed);
    return;
  }
  const [older, newer] = isNewerVersion(pushed, stored) ? [stored, pushed] : [pushed, stored];
  const isNewConflict = isConflicting(older, newer) && !account.records.has(older.revision);
  if (isNewConflict) {
    appendRecord(account, createConflictRecord(older));
  }
  if (isNewConflict || newer === pushed) {
    appendRecord(account, newer);
  }
}

function parseCursor(account: Account, cursor: string): number {
  const [sequence, writeToken] = cursor.split(":");
  if (!account.writeTokens.includes(writeToken)) {
    throw new HttpError(409, "cursor_invalid", "since is not a cursor of this account");
  }
  return Number(sequence);
}

function readPage(state: BackendState, request: Request): PullResponse {
  const { account } = authenticateRequest(state, request);
  const { since, limit } = pullQuerySchema.parse(request.query);
  const afterSequence = since === undefined ? 0 : parseCursor(account, since);
  const remaining = [...account.records.values()].filter(
    ({ sequence }) => sequence > afterSequence,
  );
  const entries = remaining.slice(0, limit);
  return {
    records: entries.map(({ record }) => record),
    cursor: `${entries.at(-1)?.sequence ?? afterSequence}:${account.writeTokens.at(-1)}`,
    hasMore: remaining.length > limit,
    remainingCount: remaining.length - entries.length,
  };
}
