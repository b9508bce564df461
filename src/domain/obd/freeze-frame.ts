import { formatDecimal } from "@/domain/decimal";
import type { FreezeFrame, FreezeFrameReading } from "@/domain/entities";
import { joinDetails } from "@/utils/text";

import { decodeUnsigned } from "./bytes";
import type { ResponseFormat } from "./frames";
import { parseFixedPayloads } from "./payloads";
import { decodeTroubleCodes } from "./trouble-codes";
import { KILOMETERS_PER_MILE } from "./vehicle-information";

interface Encoding {
  byteCount: number;
  /** Converts the transmitted integer to the standard's metric unit. */
  decodeValue: (rawValue: number) => number;
  formatValue: (value: number) => string;
}

interface FreezeFrameParameter extends Encoding {
  pid: string;
  label: string;
}

interface FormattedReading {
  pid: string;
  label: string;
  text: string;
}

export const FREEZE_FRAME_CODE_PID = "02";
const COOLANT_PID = "05";
const ENGINE_SPEED_PID = "0C";
const VEHICLE_SPEED_PID = "0D";

const PERCENTAGE: Encoding = {
  byteCount: 1,
  decodeValue: (rawValue) => (rawValue * 100) / 255,
  formatValue: (percent) => `${Math.round(percent)}%`,
};
const FUEL_TRIM: Encoding = {
  byteCount: 1,
  decodeValue: (rawValue) => (rawValue * 100) / 128 - 100,
  formatValue: (percent) => `${percent > 0 ? "+" : ""}${percent.toFixed(1)}%`,
};
const TEMPERATURE: Encoding = {
  byteCount: 1,
  decodeValue: (rawValue) => rawValue - 40,
  formatValue: (celsius) => `${Math.round(celsius * 1.8 + 32)} °F`,
};

export const FREEZE_FRAME_PARAMETERS: FreezeFrameParameter[] = [
  {
    pid: ENGINE_SPEED_PID,
    label: "Engine speed",
    byteCount: 2,
    decodeValue: (rawValue) => rawValue / 4,
    formatValue: (rpm) => `${formatDecimal(Math.round(rpm))} rpm`,
  },
  {
    pid: VEHICLE_SPEED_PID,
    label: "Road speed",
    byteCount: 1,
    decodeValue: (rawValue) => rawValue,
    formatValue: (kilometersPerHour) =>
      `${Math.round(kilometersPerHour / KILOMETERS_PER_MILE)} mph`,
  },
  { pid: "04", label: "Engine load", ...PERCENTAGE },
  { pid: "11", label: "Throttle", ...PERCENTAGE },
  { pid: COOLANT_PID, label: "Coolant", ...TEMPERATURE },
  { pid: "0F", label: "Intake air", ...TEMPERATURE },
  { pid: "06", label: "Short fuel trim, bank 1", ...FUEL_TRIM },
  { pid: "07", label: "Long fuel trim, bank 1", ...FUEL_TRIM },
  { pid: "08", label: "Short fuel trim, bank 2", ...FUEL_TRIM },
  { pid: "09", label: "Long fuel trim, bank 2", ...FUEL_TRIM },
];

/** Requests `pid` from frame 0, the only frame that the standard requires. */
export function getFreezeFrameRequest(pid: string): string {
  return `02${pid}00`;
}

/** Returns the code that caused the freeze frame, or undefined if none is stored. */
export function parseFreezeFrameCode(response: string, format: ResponseFormat): string | undefined {
  const request = getFreezeFrameRequest(FREEZE_FRAME_CODE_PID);
  return parseFixedPayloads(response, request, format, 2).flatMap(decodeTroubleCodes).at(0);
}

export function parseFreezeFrameReading(
  response: string,
  { pid, byteCount, decodeValue }: FreezeFrameParameter,
  format: ResponseFormat,
): FreezeFrameReading {
  const payloads = parseFixedPayloads(response, getFreezeFrameRequest(pid), format, byteCount);
  // An ECU that has no freeze frame may answer with zeros.
  const rawValue = payloads.map(decodeUnsigned).find((value) => value !== 0) ?? 0;
  return { pid, value: Number(decodeValue(rawValue).toFixed(2)) };
}

export function formatFreezeFrameReadings({ readings }: FreezeFrame): FormattedReading[] {
  return FREEZE_FRAME_PARAMETERS.flatMap(({ pid, label, formatValue }) => {
    const reading = readings.find((candidate) => candidate.pid === pid);
    return reading ? [{ pid, label, text: formatValue(reading.value) }] : [];
  });
}

/** "Set at 1,840 rpm · 38 mph · coolant 196 °F" */
export function formatFreezeFrameSummary(freezeFrame: FreezeFrame): string | undefined {
  const textByPid = new Map(
    formatFreezeFrameReadings(freezeFrame).map(({ pid, text }) => [pid, text]),
  );
  const coolant = textByPid.get(COOLANT_PID);
  const details = joinDetails([
    textByPid.get(ENGINE_SPEED_PID),
    textByPid.get(VEHICLE_SPEED_PID),
    coolant && `coolant ${coolant}`,
  ]);
  return details ? `Set at ${details}` : undefined;
}
