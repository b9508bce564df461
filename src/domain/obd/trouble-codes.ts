import { splitIntoChunks } from "@/utils/collections";

import { formatHexByte } from "./bytes";
import type { ResponseFormat } from "./frames";
import { assertWellFormed } from "./obd-error";
import { parsePayloads } from "./payloads";

/** Stored, pending and permanent codes. */
export type TroubleCodeMode = "03" | "07" | "0A";

/** Indexed by the top two bits of a code. */
export const CODE_LETTERS = "PCBU";

const CODE_LENGTH = 2;
const LEGACY_PAYLOAD_LENGTH = 3 * CODE_LENGTH;

export function isTroubleCode(text: string): boolean {
  return /^[PCBU][0-3][0-9A-F]{3}$/.test(text);
}

/** Decodes each pair of `bytes`, except the 0000 that pads a list. */
export function decodeTroubleCodes(bytes: number[]): string[] {
  assertWellFormed(bytes.length % CODE_LENGTH === 0, `Code list has odd length ${bytes.length}`);
  return splitIntoChunks(bytes, CODE_LENGTH)
    .filter(([high, low]) => high !== 0 || low !== 0)
    .map(
      ([high, low]) => CODE_LETTERS[high >> 6] + formatHexByte(high & 0x3f) + formatHexByte(low),
    );
}

function decodeLegacyPayload(payload: number[]): string[] {
  assertWellFormed(
    payload.length === LEGACY_PAYLOAD_LENGTH,
    `Expected ${LEGACY_PAYLOAD_LENGTH} bytes of codes, got ${payload.length}`,
  );
  return decodeTroubleCodes(payload);
}

function decodeCanPayload([codeCount, ...bytes]: number[]): string[] {
  const codes = decodeTroubleCodes(bytes);
  assertWellFormed(codes.length === codeCount, `Expected ${codeCount} codes, got ${codes.length}`);
  return codes;
}

/**
 * Returns the distinct codes of all ECUs, sorted. An empty list means that the vehicle reported
 * none: a failed or damaged read throws an `ObdError`.
 */
export function parseTroubleCodes(
  response: string,
  { mode, ...format }: ResponseFormat & { mode: TroubleCodeMode },
): string[] {
  const decodePayload = format.protocol === "legacy" ? decodeLegacyPayload : decodeCanPayload;
  const codes = parsePayloads(response, mode, format).flatMap(decodePayload);
  return [...new Set(codes)].sort();
}
