import { z } from "zod/v3";

import { toInstant, toLocalDate, toLocalTime } from "@/domain/dates";
import type { DiagnosticScanData } from "@/domain/entities";
import { isTroubleCode } from "@/domain/obd/trouble-codes";

import {
  createDecimalSchema,
  createIntegerSchema,
  dateSchema,
  makeOptional,
  rejectValue,
  timeSchema,
} from "./fields";
import { MAX_ODOMETER_MILES } from "./record-fields";

const MAX_VOLTS = 60;

/** Codes in any case, separated by spaces or punctuation. The letter O is read as a zero. */
const codeListSchema = z.string().transform((text, context) => {
  const words: string[] = text.toUpperCase().match(/[^\s,;./]+/g) ?? [];
  const codes = words.map((word) => word.replaceAll("O", "0"));
  const invalidIndex = codes.findIndex((code) => !isTroubleCode(code));
  if (invalidIndex < 0) return [...new Set(codes)];
  return rejectValue(
    context,
    `${words[invalidIndex]} isn't a trouble code. Enter codes like P0301.`,
  );
});

export const scanOdometerSchema = z.object({
  odometer: makeOptional(createIntegerSchema({ min: 1, max: MAX_ODOMETER_MILES })),
});

export const scanSchema = scanOdometerSchema
  .extend({
    codes: codeListSchema,
    pendingCodes: codeListSchema,
    permanentCodes: codeListSchema,
    checkEngineLight: z.enum(["on", "off", "unknown"]),
    voltage: makeOptional(
      createDecimalSchema({ allowsZero: true }).refine(
        (volts) => Number(volts) <= MAX_VOLTS,
        "Enter volts, like 12.4.",
      ),
    ),
    date: dateSchema,
    time: timeSchema,
  })
  // A future scan would remain the latest one, and hide the codes of those that follow it.
  .refine(({ date, time }) => !(new Date(`${date}T${time}`) > new Date()), {
    path: ["date"],
    message: "Pick a date and time that have passed.",
  });

type ScanFormValues = z.input<typeof scanSchema>;

export function toScanFormValues(scan: DiagnosticScanData): ScanFormValues {
  const lightState = scan.checkEngineLightOn ? "on" : "off";
  return {
    codes: scan.codes.join(" "),
    pendingCodes: scan.pendingCodes?.join(" ") ?? "",
    permanentCodes: scan.permanentCodes?.join(" ") ?? "",
    checkEngineLight: scan.checkEngineLightOn === undefined ? "unknown" : lightState,
    odometer: String(scan.odometer ?? ""),
    voltage: scan.voltage ?? "",
    date: toLocalDate(scan.at),
    time: toLocalTime(scan.at),
  };
}

/** A blank field does not turn a list that was never read into an empty one. */
function mergeCodeList(previousCodes: string[] | undefined, codes: string[]): string[] | undefined {
  return previousCodes === undefined && codes.length === 0 ? undefined : codes;
}

export function applyScanForm(
  scan: DiagnosticScanData,
  { date, time, checkEngineLight, ...fields }: z.output<typeof scanSchema>,
): DiagnosticScanData {
  // The form shows no seconds, which order the scans before and after clearing codes.
  const isTimeUnchanged = date === toLocalDate(scan.at) && time === toLocalTime(scan.at);
  return {
    ...scan,
    ...fields,
    pendingCodes: mergeCodeList(scan.pendingCodes, fields.pendingCodes),
    permanentCodes: mergeCodeList(scan.permanentCodes, fields.permanentCodes),
    checkEngineLightOn: checkEngineLight === "unknown" ? undefined : checkEngineLight === "on",
    at: isTimeUnchanged ? scan.at : toInstant(date, time),
  };
}
