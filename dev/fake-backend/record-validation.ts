import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { SyncRecord } from "@/domain/records";

const OPENAPI_PATH = path.join(__dirname, "../../server/openapi.json");
const MAX_RECORD_BYTES = 1024 * 1024;

/** Built from the server's OpenAPI file, so a new entity or field needs no change here. */
function loadRecordSchema(): z.ZodType<SyncRecord> {
  // zod resolves references only under $defs.
  const json = readFileSync(OPENAPI_PATH, "utf8").replaceAll("#/components/schemas/", "#/$defs/");
  const { schemas } = JSON.parse(json).components;
  return z.fromJSONSchema({ ...schemas.SyncRecord, $defs: schemas }) as z.ZodType<SyncRecord>;
}

/** PostgreSQL's JSONB cannot store U+0000. */
function containsNullCharacter(value: unknown): boolean {
  return typeof value === "string"
    ? value.includes("\0")
    : Object.values(value ?? {}).some(containsNullCharacter);
}

/** A conflict is measured by the version that it holds. */
function countRecordBytes(record: SyncRecord): number {
  return Buffer.byteLength(JSON.stringify(record.entity === "syncConflict" ? record.data : record));
}

const recordSchema = loadRecordSchema()
  .refine((record) => !containsNullCharacter(record), "data must not contain the character U+0000")
  .refine(
    (record) => countRecordBytes(record) <= MAX_RECORD_BYTES,
    `record must have at most ${MAX_RECORD_BYTES} bytes`,
  );

export function parseRecord(candidate: unknown): z.ZodSafeParseResult<SyncRecord> {
  return recordSchema.safeParse(candidate);
}
