import type { ObdProtocol } from "@/domain/obd/adapter-responses";
import { parseHexBytes } from "@/domain/obd/bytes";
import { CODE_LETTERS } from "@/domain/obd/trouble-codes";
import { splitIntoChunks } from "@/utils/collections";

import type { SimulatedEcu } from "./vehicles";

const SUPPORTED_PID_BITMAP = [0xbe, 0x1f, 0xa8, 0x13];

function encodeUnsigned(value: number, byteCount: number): number[] {
  return parseHexBytes(
    value
      .toString(16)
      .toUpperCase()
      .padStart(byteCount * 2, "0"),
  );
}

function encodeCode(code: string): number[] {
  return encodeUnsigned((CODE_LETTERS.indexOf(code[0]) << 14) | parseInt(code.slice(1), 16), 2);
}

/** A legacy ECU sends three codes a message, and no message if it has no codes. */
function encodeCodeList(codes: string[], protocol: ObdProtocol): number[][] {
  const bytes = codes.flatMap(encodeCode);
  if (protocol !== "legacy") return [[codes.length, ...bytes]];
  return splitIntoChunks(bytes, 6).map((chunk) => [...chunk, 0, 0, 0, 0].slice(0, 6));
}

function encodeVin(vin: string, protocol: ObdProtocol): number[][] {
  const bytes = Array.from(vin, (character) => character.charCodeAt(0));
  if (protocol !== "legacy") return [[1, ...bytes]];
  return splitIntoChunks([0, 0, 0, ...bytes], 4).map((chunk, index) => [index + 1, ...chunk]);
}

function getPayloads(ecu: SimulatedEcu, request: string, protocol: ObdProtocol): number[][] {
  const { storedCodes, permanentCodes, odometerKilometers, freezeFrame, vin } = ecu;
  switch (request) {
    case "0100":
      return [SUPPORTED_PID_BITMAP];
    case "0101":
      return [[storedCodes.length > 0 ? 0x80 | storedCodes.length : 0, ...ecu.monitorBytes]];
    case "01A6":
      return odometerKilometers ? [encodeUnsigned(Math.round(odometerKilometers * 10), 4)] : [];
    case "020200":
      return [freezeFrame ? encodeCode(storedCodes[0]) : [0, 0]];
    case "03":
      return encodeCodeList(storedCodes, protocol);
    case "04":
      return [[]];
    case "07":
      return encodeCodeList(ecu.pendingCodes, protocol);
    case "0902":
      return vin ? encodeVin(vin, protocol) : [];
    case "0A":
      return permanentCodes ? encodeCodeList(permanentCodes, protocol) : [];
    default: {
      const reading = request.startsWith("02") && freezeFrame?.[request.slice(2, 4)];
      return reading ? [reading] : [];
    }
  }
}

/** Returns the messages with which `ecu` answers `request`; none if it does not support it. */
export function answerRequest(
  ecu: SimulatedEcu,
  request: string,
  protocol: ObdProtocol,
): number[][] {
  const [mode, ...parameters] = parseHexBytes(request);
  return getPayloads(ecu, request, protocol).map((data) => [mode + 0x40, ...parameters, ...data]);
}

/** Mode 04 keeps the permanent codes and marks every non-continuous monitor incomplete. */
export function clearEcu(ecu: SimulatedEcu): SimulatedEcu {
  const [flags, supportedBits] = ecu.monitorBytes;
  return {
    ...ecu,
    storedCodes: [],
    pendingCodes: [],
    freezeFrame: undefined,
    monitorBytes: [flags, supportedBits, supportedBits],
  };
}
