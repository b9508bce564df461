import { METERS_PER_MILE } from "@/domain/coordinates";
import { findVinError } from "@/domain/vehicles/vin";

import { decodeUnsigned, formatHexByte, isBitSet } from "./bytes";
import type { ResponseFormat } from "./frames";
import { assertWellFormed } from "./obd-error";
import { parseFixedPayloads, parsePayloads } from "./payloads";

export const ODOMETER_REQUEST = "01A6";
export const VIN_REQUEST = "0902";
export const KILOMETERS_PER_MILE = METERS_PER_MILE / 1000;

const PIDS_PER_BITMAP = 32;

/** Lists which of the 32 parameter ids after `basePid` at least one ECU supports. */
export function parseSupportedPids(
  response: string,
  basePid: string,
  format: ResponseFormat,
): string[] {
  const bitmaps = parseFixedPayloads(response, `01${basePid}`, format, 4).map(decodeUnsigned);
  const offsets = Array.from({ length: PIDS_PER_BITMAP }, (_, index) => index + 1);
  return offsets
    .filter((offset) => bitmaps.some((bitmap) => isBitSet(bitmap, PIDS_PER_BITMAP - offset)))
    .map((offset) => formatHexByte(parseInt(basePid, 16) + offset));
}

export function parseOdometerKilometers(response: string, format: ResponseFormat): number {
  const payloads = parseFixedPayloads(response, ODOMETER_REQUEST, format, 4);
  return Math.max(...payloads.map(decodeUnsigned)) / 10;
}

/** A legacy ECU sends numbered four-byte segments. Other ECUs may repeat them. */
function joinLegacySegments(payloads: number[][]): number[] {
  const segments: number[][] = [];
  for (const [sequence, ...bytes] of payloads) segments[sequence] ??= bytes;
  return segments.flat();
}

export function parseVin(response: string, format: ResponseFormat): string {
  const payloads = parsePayloads(response, VIN_REQUEST, format);
  const candidates =
    format.protocol === "legacy"
      ? [joinLegacySegments(payloads)]
      : payloads.map(([_itemCount, ...bytes]) => bytes);
  const vin = candidates
    .map((bytes) => String.fromCharCode(...bytes.filter((byte) => byte !== 0)))
    .find((text) => !findVinError(text));
  assertWellFormed(vin, `Response to ${VIN_REQUEST} has no valid VIN`);
  return vin;
}
