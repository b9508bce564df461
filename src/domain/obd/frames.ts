import { groupBy } from "@/utils/collections";

import type { ObdProtocol } from "./adapter-responses";
import { formatHexByte, parseHexBytes } from "./bytes";
import { assertWellFormed } from "./obd-error";

export interface ResponseFormat {
  protocol: ObdProtocol;
  /** False for an adapter that rejects ATH1. Defaults to true. */
  hasHeaders?: boolean;
}

export interface EcuMessage {
  /** Empty when the response has no headers. */
  ecuAddress: string;
  /** Starts with the response mode. */
  bytes: number[];
}

const CAN_ID_DIGIT_COUNTS = { can11: 3, can29: 8 };
const CAN_FRAME_MAX_LENGTH = 8;
const LEGACY_HEADER_LENGTH = 3;

// ISO 15765-2 frame types: the high nibble of a frame's first byte.
const SINGLE_FRAME = 0;
const FIRST_FRAME = 1;
const CONSECUTIVE_FRAME = 2;
const SEQUENCE_MODULUS = 16;

function removePadding(bytes: number[], messageLength: number): number[] {
  assertWellFormed(
    messageLength > 0 && bytes.length >= messageLength,
    `Message declares ${messageLength} bytes and has ${bytes.length}`,
  );
  return bytes.slice(0, messageLength);
}

/** The adapter has already verified the trailing check byte. */
function parseLegacyLine(line: string): EcuMessage {
  const frame = parseHexBytes(line);
  const bytes = frame.slice(LEGACY_HEADER_LENGTH, -1);
  assertWellFormed(bytes.length > 0, `Frame "${line}" has no payload`);
  return { ecuAddress: formatHexByte(frame[LEGACY_HEADER_LENGTH - 1]), bytes };
}

/** Joins the frames of one ECU into its messages. */
function reassembleCanFrames(frames: number[][]): number[][] {
  const messages: number[][] = [];
  let frameIndex = 0;
  while (frameIndex < frames.length) {
    const [control, ...data] = frames[frameIndex++];
    if (control >> 4 === SINGLE_FRAME) {
      messages.push(removePadding(data, control));
      continue;
    }

    assertWellFormed(control >> 4 === FIRST_FRAME, `Control byte ${control} starts no message`);
    const [lengthLowByte, ...bytes] = data;
    const messageLength = (control & 0x0f) * 256 + lengthLowByte;
    for (let sequence = 1; bytes.length < messageLength; sequence++) {
      const [nextControl, ...nextData] = frames[frameIndex++] ?? [];
      const expectedControl = (CONSECUTIVE_FRAME << 4) | (sequence % SEQUENCE_MODULUS);
      assertWellFormed(nextControl === expectedControl, `Consecutive frame ${sequence} is missing`);
      bytes.push(...nextData);
    }
    messages.push(removePadding(bytes, messageLength));
  }
  return messages;
}

function parseCanLines(lines: string[], idDigitCount: number): EcuMessage[] {
  const linesByAddress = groupBy(lines, (line) => line.slice(0, idDigitCount));
  return [...linesByAddress].flatMap(([ecuAddress, ecuLines]) => {
    assertWellFormed(/^[0-9A-F]+$/.test(ecuAddress), `"${ecuAddress}" is not a CAN identifier`);
    const frames = ecuLines.map((line) => parseHexBytes(line.slice(idDigitCount)));
    assertWellFormed(
      frames.every((frame) => frame.length <= CAN_FRAME_MAX_LENGTH),
      `A frame from ${ecuAddress} exceeds ${CAN_FRAME_MAX_LENGTH} bytes`,
    );
    return reassembleCanFrames(frames).map((bytes) => ({ ecuAddress, bytes }));
  });
}

/** Without headers, a multi-frame message is a three-digit length, then lines "0:", "1:", ... */
function parseHeaderlessLines(lines: string[]): number[][] {
  const messages: number[][] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const line = lines[lineIndex++];
    if (!/^[0-9A-F]{3}$/.test(line)) {
      messages.push(parseHexBytes(line));
      continue;
    }

    const messageLength = parseInt(line, 16);
    const bytes: number[] = [];
    for (let sequence = 0; bytes.length < messageLength; sequence++) {
      const [label, hex = ""] = (lines[lineIndex++] ?? "").split(":");
      assertWellFormed(
        parseInt(label, 16) === sequence % SEQUENCE_MODULUS,
        `Segment ${sequence} is missing`,
      );
      bytes.push(...parseHexBytes(hex));
    }
    messages.push(removePadding(bytes, messageLength));
  }
  return messages;
}

/** Decodes `lines`, which have no spaces. Throws unless each belongs to a complete message. */
export function parseEcuMessages(
  lines: string[],
  { protocol, hasHeaders = true }: ResponseFormat,
): EcuMessage[] {
  if (!hasHeaders) return parseHeaderlessLines(lines).map((bytes) => ({ ecuAddress: "", bytes }));
  if (protocol === "legacy") return lines.map(parseLegacyLine);
  return parseCanLines(lines, CAN_ID_DIGIT_COUNTS[protocol]);
}
