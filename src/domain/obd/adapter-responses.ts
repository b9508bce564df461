import { assertWellFormed, ObdError, type ObdErrorCode } from "./obd-error";

/** Ends every response of an ELM327. */
export const PROMPT = ">";

export type ObdProtocol = "legacy" | "can11" | "can29";

const PROTOCOLS_BY_NUMBER: Partial<Record<string, ObdProtocol>> = {
  1: "legacy",
  2: "legacy",
  3: "legacy",
  4: "legacy",
  5: "legacy",
  6: "can11",
  7: "can29",
  8: "can11",
  9: "can29",
};

/** The first match applies. */
const ERROR_PATTERNS: [RegExp, ObdErrorCode][] = [
  [/^\?$/, "unknownCommand"],
  [/NO DATA/, "noData"],
  [/UNABLE TO CONNECT/, "unableToConnect"],
  [/BUS INIT.*ERROR/, "busInitError"],
  [/CAN ERROR/, "canError"],
  [/BUS (BUSY|ERROR)/, "busError"],
  [/ERR|BUFFER FULL|STOPPED|LV RESET/, "adapterError"],
];

const PROGRESS_PATTERN = /SEARCHING\.*|BUS INIT:? ?\.*OK/g;

export function removeSpaces(text: string): string {
  return text.replaceAll(" ", "");
}

/**
 * Returns the lines of `response`, without the echo of `command`, progress messages and prompt.
 * Throws if a line reports a failure, or if none is left.
 */
export function parseResponseLines(response: string, command: string): string[] {
  const text = response.replaceAll("\0", "").replace(PROGRESS_PATTERN, "").trimEnd();
  if (!text.endsWith(PROMPT)) {
    throw new ObdError("incompleteResponse", `Response to ${command} has no prompt`);
  }
  const lines = text
    .slice(0, -PROMPT.length)
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== "" && removeSpaces(line) !== command);

  for (const [pattern, code] of ERROR_PATTERNS) {
    const errorLine = lines.find((line) => pattern.test(line));
    if (errorLine) throw new ObdError(code, `Command ${command} failed with "${errorLine}"`);
  }
  if (lines.length === 0) throw new ObdError("emptyResponse", `Response to ${command} is empty`);
  return lines;
}

/** Parses the response to ATRV, in volts. */
export function parseVoltage(response: string): number {
  const line = parseResponseLines(response, "ATRV").find((text) => /^\d+\.\d+ ?V?$/.test(text));
  assertWellFormed(line, "Response to ATRV has no voltage");
  return parseFloat(line);
}

/** Parses the response to ATDPN. The prefix "A" marks a protocol that was detected automatically. */
export function parseProtocol(response: string): ObdProtocol {
  const [line] = parseResponseLines(response, "ATDPN").slice(-1);
  const protocol = PROTOCOLS_BY_NUMBER[line.replace(/^A/, "")];
  assertWellFormed(protocol, `Protocol number "${line}" is not an OBD2 protocol`);
  return protocol;
}
