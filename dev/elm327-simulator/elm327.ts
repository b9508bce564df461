import { answerRequest, clearEcu } from "./ecu";
import { formatLinesWithHeaders, formatLinesWithoutHeaders } from "./frames";
import type { SimulatedVehicle } from "./vehicles";

export type Elm327Fault = "ignitionOff" | "engineRunning" | "corruptCodes" | "noHeaders";

interface Elm327 {
  /** Returns everything that the chip prints in response to `command`, prompt included. */
  executeCommand(command: string): string;
}

const PROTOCOL_NUMBERS = { legacy: 3, can11: 6, can29: 7 };
const DEFAULT_SETTINGS = {
  hasEcho: true,
  hasHeaders: false,
  lineEnding: "\r\n",
  hasProtocol: false,
};
const CLEAR_REJECTION = [0x7f, 0x04, 0x22];

/** Alternates between the ECUs' lines, as they arrive on a shared bus. */
function interleaveLines(linesByEcu: string[][]): string[] {
  const maxLineCount = Math.max(...linesByEcu.map((lines) => lines.length));
  return Array.from({ length: maxLineCount }).flatMap((_, lineIndex) =>
    linesByEcu.flatMap((lines) => lines[lineIndex] ?? []),
  );
}

/** Simulates a chip that is plugged into `vehicle`. Clearing codes replaces `vehicle.ecus`. */
export function createElm327(
  vehicle: SimulatedVehicle,
  hasFault: (fault: Elm327Fault) => boolean,
): Elm327 {
  let settings = DEFAULT_SETTINGS;

  function updateSettings(changes: Partial<typeof settings>): string[] {
    settings = { ...settings, ...changes };
    return ["OK"];
  }

  function executeAtCommand(command: string): string[] {
    switch (command) {
      case "ATZ":
        settings = DEFAULT_SETTINGS;
        return ["\0", "ELM327 v1.5"];
      case "ATE0":
        return updateSettings({ hasEcho: false });
      case "ATH1":
        return hasFault("noHeaders") ? ["?"] : updateSettings({ hasHeaders: true });
      case "ATL0":
        return updateSettings({ lineEnding: "\r" });
      case "ATSP0":
        return updateSettings({ hasProtocol: false });
      case "ATDPN":
        return [`A${settings.hasProtocol ? PROTOCOL_NUMBERS[vehicle.protocol] : 0}`];
      case "ATRV":
        return [`${vehicle.volts.toFixed(1)}V`];
      default:
        return ["?"];
    }
  }

  function queryEcus(request: string): string[] {
    const isRejected = request === "04" && hasFault("engineRunning");
    if (request === "04" && !isRejected) vehicle.ecus = vehicle.ecus.map(clearEcu);
    const messagesByEcu = vehicle.ecus.map((ecu) =>
      isRejected ? [CLEAR_REJECTION] : answerRequest(ecu, request, vehicle.protocol),
    );
    if (!settings.hasHeaders) return messagesByEcu.flat().flatMap(formatLinesWithoutHeaders);
    return interleaveLines(
      messagesByEcu.map((messages, ecuIndex) =>
        messages.flatMap((message) => formatLinesWithHeaders(message, vehicle.protocol, ecuIndex)),
      ),
    );
  }

  function executeRequest(request: string): string[] {
    if (hasFault("ignitionOff")) return ["SEARCHING...", "UNABLE TO CONNECT"];
    if (hasFault("corruptCodes") && request === "03") return ["7E8 04 43 \xff1 0"];
    const progressLines = settings.hasProtocol ? [] : ["SEARCHING..."];
    updateSettings({ hasProtocol: true });
    const lines = queryEcus(request);
    return [...progressLines, ...(lines.length > 0 ? lines : ["NO DATA"])];
  }

  return {
    executeCommand(command) {
      const echoLines = settings.hasEcho ? [command] : [];
      const lines = command.startsWith("AT") ? executeAtCommand(command) : executeRequest(command);
      return [...echoLines, ...lines, "", ">"].join(settings.lineEnding);
    },
  };
}
