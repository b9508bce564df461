import type { ObdProtocol } from "@/domain/obd/adapter-responses";
import { formatHexByte } from "@/domain/obd/bytes";
import { splitIntoChunks, sumBy } from "@/utils/collections";

const FIRST_FRAME_DATA_LENGTH = 6;
const FRAME_DATA_LENGTH = 7;
const CAN_PADDING = Array<number>(FRAME_DATA_LENGTH).fill(0xaa);

function formatBytes(bytes: number[]): string {
  return bytes.map((byte) => `${formatHexByte(byte)} `).join("");
}

function splitIntoSegments(message: number[]): number[][] {
  const remainder = splitIntoChunks(message.slice(FIRST_FRAME_DATA_LENGTH), FRAME_DATA_LENGTH);
  return [
    message.slice(0, FIRST_FRAME_DATA_LENGTH),
    ...remainder.map((bytes) => [...bytes, ...CAN_PADDING].slice(0, FRAME_DATA_LENGTH)),
  ];
}

function encodeCanFrames(message: number[]): number[][] {
  const { length } = message;
  if (length <= FRAME_DATA_LENGTH) return [[length, ...message]];
  return splitIntoSegments(message).map((bytes, index) =>
    index === 0 ? [0x10 | (length >> 8), length & 0xff, ...bytes] : [0x20 | (index % 16), ...bytes],
  );
}

/** The lines that an ELM327 prints for `message` after ATH1. */
export function formatLinesWithHeaders(
  message: number[],
  protocol: ObdProtocol,
  ecuIndex: number,
): string[] {
  const address = 0x10 + ecuIndex * 8;
  if (protocol === "legacy") {
    const frame = [0x48, 0x6b, address, ...message];
    return [formatBytes([...frame, sumBy(frame, (byte) => byte) & 0xff])];
  }
  const header =
    protocol === "can11"
      ? `7${formatBytes([0xe8 + ecuIndex])}`
      : formatBytes([0x18, 0xda, 0xf1, address]);
  return encodeCanFrames(message).map((frame) => header + formatBytes(frame));
}

export function formatLinesWithoutHeaders(message: number[]): string[] {
  if (message.length <= FRAME_DATA_LENGTH) return [formatBytes(message)];
  return [
    formatHexByte(message.length).padStart(3, "0"),
    ...splitIntoSegments(message).map(
      (bytes, index) => `${formatHexByte(index).slice(-1)}: ${formatBytes(bytes)}`,
    ),
  ];
}
