import type { FreezeFrame, FreezeFrameReading } from "@/domain/entities";
import { parseProtocol, parseResponseLines, parseVoltage } from "@/domain/obd/adapter-responses";
import type { ResponseFormat } from "@/domain/obd/frames";
import {
  FREEZE_FRAME_CODE_PID,
  FREEZE_FRAME_PARAMETERS,
  getFreezeFrameRequest,
  parseFreezeFrameCode,
  parseFreezeFrameReading,
} from "@/domain/obd/freeze-frame";
import {
  MONITOR_STATUS_REQUEST,
  type MonitorStatus,
  parseMonitorStatus,
} from "@/domain/obd/monitors";
import { assertWellFormed, hasObdErrorCode, ObdError } from "@/domain/obd/obd-error";
import { parsePayloads } from "@/domain/obd/payloads";
import type { VehicleReport } from "@/domain/obd/scans";
import { parseTroubleCodes, type TroubleCodeMode } from "@/domain/obd/trouble-codes";
import {
  KILOMETERS_PER_MILE,
  ODOMETER_REQUEST,
  parseOdometerKilometers,
  parseSupportedPids,
  parseVin,
  VIN_REQUEST,
} from "@/domain/obd/vehicle-information";

import type { CommandChannel } from "./command-channel";

const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;
const CLEAR_CODES_REQUEST = "04";

export type ReadStep = "monitors" | "codes" | "details";

interface VehicleSession {
  channel: CommandChannel;
  format: ResponseFormat;
}

/** Resets the adapter and has it detect the vehicle's protocol. */
export async function startVehicleSession(channel: CommandChannel): Promise<VehicleSession> {
  await channel.sendCommand("ATZ"); // Reset.
  await channel.sendCommand("ATE0"); // Echo off.
  const hasHeaders = (await channel.sendCommand("ATH1")).includes("OK");
  await channel.sendCommand("ATL0"); // Line feeds off.
  await channel.sendCommand("ATSP0"); // Automatic protocol.

  const searchResponse = await channel.sendCommand("0100", PROTOCOL_SEARCH_TIMEOUT_MS);
  // Throws the cause of a failed search, after which ATDPN has no protocol to report.
  parseResponseLines(searchResponse, "0100");
  const format = { protocol: parseProtocol(await channel.sendCommand("ATDPN")), hasHeaders };
  // Body modules can answer with an empty bitmap while the engine's ECU is off.
  if (parseSupportedPids(searchResponse, "00", format).length === 0) {
    throw new ObdError("noData", "No ECU supports a mode 01 parameter");
  }
  return { channel, format };
}

/** Sends `request`, and sends it once more if the response arrives damaged. */
async function readValue<T>(
  { channel, format }: VehicleSession,
  request: string,
  parseResponse: (response: string, format: ResponseFormat) => T,
): Promise<T> {
  try {
    return parseResponse(await channel.sendCommand(request), format);
  } catch (error) {
    if (!hasObdErrorCode(error, "malformedResponse")) throw error;
    return parseResponse(await channel.sendCommand(request), format);
  }
}

/** Resolves to undefined if the vehicle does not provide the value. A lost connection still rejects. */
async function ignoreObdError<T>(read: Promise<T>): Promise<T | undefined> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof ObdError) return undefined;
    throw error;
  }
}

function readCodes(session: VehicleSession, mode: TroubleCodeMode): Promise<string[]> {
  return readValue(session, mode, (response, format) =>
    parseTroubleCodes(response, { ...format, mode }),
  );
}

/** An empty list is accepted only if `status` also counts no stored code. */
async function readStoredCodes(
  session: VehicleSession,
  { storedCodeCount }: MonitorStatus,
): Promise<string[]> {
  const codes = await readCodes(session, "03").catch((error: unknown) => {
    // A legacy ECU that has no codes need not answer mode 03.
    if (session.format.protocol === "legacy" && hasObdErrorCode(error, "noData")) return [];
    throw error;
  });
  assertWellFormed(
    codes.length > 0 || storedCodeCount === 0,
    `Mode 03 returned no codes, but storedCodeCount is ${storedCodeCount}`,
  );
  return codes;
}

async function readFreezeFrame(session: VehicleSession): Promise<FreezeFrame | undefined> {
  const codeRequest = getFreezeFrameRequest(FREEZE_FRAME_CODE_PID);
  const troubleCode = await ignoreObdError(readValue(session, codeRequest, parseFreezeFrameCode));
  if (!troubleCode) return undefined;

  const readings: FreezeFrameReading[] = [];
  for (const parameter of FREEZE_FRAME_PARAMETERS) {
    const reading = await ignoreObdError(
      readValue(session, getFreezeFrameRequest(parameter.pid), (response, format) =>
        parseFreezeFrameReading(response, parameter, format),
      ),
    );
    if (reading) readings.push(reading);
  }
  return { troubleCode, readings };
}

export function readVin(session: VehicleSession): Promise<string | undefined> {
  return ignoreObdError(readValue(session, VIN_REQUEST, parseVin));
}

/** Rejects unless the status and the stored codes are read. Any other value may be undefined. */
export async function readVehicleReport(
  session: VehicleSession,
  onStep?: (step: ReadStep) => void,
): Promise<VehicleReport> {
  onStep?.("monitors");
  const status = await readValue(session, MONITOR_STATUS_REQUEST, parseMonitorStatus);

  onStep?.("codes");
  const codes = await readStoredCodes(session, status);
  const pendingCodes = await ignoreObdError(readCodes(session, "07"));
  const permanentCodes = await ignoreObdError(readCodes(session, "0A"));
  const freezeFrame = await readFreezeFrame(session);

  onStep?.("details");
  const vin = await readVin(session);
  const kilometers = await ignoreObdError(
    readValue(session, ODOMETER_REQUEST, parseOdometerKilometers),
  );
  const volts = await ignoreObdError(readValue(session, "ATRV", parseVoltage));

  return {
    codes,
    pendingCodes,
    permanentCodes,
    checkEngineLightOn: status.checkEngineLightOn,
    readinessMonitors: status.monitors,
    freezeFrame,
    vin,
    odometer: kilometers ? Math.round(kilometers / KILOMETERS_PER_MILE) : undefined,
    voltage: volts?.toString(),
  };
}

/** Rejects with the code "negativeResponse" if an ECU refuses, as most do with the engine running. */
export async function clearTroubleCodes({ channel, format }: VehicleSession): Promise<void> {
  parsePayloads(await channel.sendCommand(CLEAR_CODES_REQUEST), CLEAR_CODES_REQUEST, format);
}
