import { parseResponseLines, removeSpaces } from "./adapter-responses";
import { formatHexByte, parseHexBytes } from "./bytes";
import { type EcuMessage, parseEcuMessages, type ResponseFormat } from "./frames";
import { assertWellFormed, ObdError } from "./obd-error";

const RESPONSE_MODE_OFFSET = 0x40;
const NEGATIVE_RESPONSE_MODE = 0x7f;

// Negative response codes.
const UNSUPPORTED_REQUEST_CODES = [0x11, 0x12, 0x31];
const RESPONSE_PENDING_CODE = 0x78;

/** Returns the messages that start with `prefix`, with the prefix removed. */
function selectMessages(messages: EcuMessage[], prefix: number[]): EcuMessage[] {
  return messages
    .filter(({ bytes }) => prefix.every((byte, index) => bytes[index] === byte))
    .map(({ ecuAddress, bytes }) => ({ ecuAddress, bytes: bytes.slice(prefix.length) }));
}

/** True if `answers` are complete in spite of `rejection`. */
function isRejectionIgnorable(rejection: EcuMessage, answers: EcuMessage[]): boolean {
  const [responseCode] = rejection.bytes;
  if (responseCode === RESPONSE_PENDING_CODE) {
    return answers.some(({ ecuAddress }) => ecuAddress === rejection.ecuAddress);
  }
  return answers.length > 0 && UNSUPPORTED_REQUEST_CODES.includes(responseCode);
}

/**
 * Returns the data of each message that answers `request`, after the bytes that repeat the request.
 * Throws if there is none, or if an ECU that supports the request rejected it.
 */
export function parsePayloads(
  response: string,
  request: string,
  format: ResponseFormat,
): number[][] {
  const lines = parseResponseLines(response, request).filter((line) => line !== "OK");
  const messages = parseEcuMessages(lines.map(removeSpaces), format);
  const [mode, ...parameters] = parseHexBytes(request);
  const answers = selectMessages(messages, [mode + RESPONSE_MODE_OFFSET, ...parameters]);

  for (const rejection of selectMessages(messages, [NEGATIVE_RESPONSE_MODE, mode])) {
    if (isRejectionIgnorable(rejection, answers)) continue;
    const responseCode = rejection.bytes.map(formatHexByte).join("");
    throw new ObdError("negativeResponse", `Request ${request} rejected with code ${responseCode}`);
  }
  assertWellFormed(answers.length > 0, `No message answers request ${request}`);
  return answers.map(({ bytes }) => bytes);
}

/** Like `parsePayloads`, for a value of `byteCount` bytes. */
export function parseFixedPayloads(
  response: string,
  request: string,
  format: ResponseFormat,
  byteCount: number,
): number[][] {
  return parsePayloads(response, request, format).map((payload) => {
    assertWellFormed(
      payload.length >= byteCount,
      `Request ${request} expects ${byteCount} data bytes, got ${payload.length}`,
    );
    return payload.slice(0, byteCount);
  });
}
