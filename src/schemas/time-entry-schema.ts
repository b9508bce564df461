import { z } from "zod/v3";

import { MINUTES_PER_HOUR, toInstant, toLocalDate, toLocalTime } from "@/domain/dates";
import { formatMoneyInput } from "@/domain/money";
import type { TimeEntryInput } from "@/domain/schedule/time-entries";

import {
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  timeSchema,
} from "./fields";
import { optionalIdSchema } from "./record-fields";

/** Allows for a timer that was left running for weeks. */
const MAX_DURATION_VALUE = 999;

const durationPartSchema = makeOptional(createIntegerSchema({ min: 0, max: MAX_DURATION_VALUE }));

const fieldsSchema = z.object({
  jobId: optionalIdSchema,
  date: dateSchema,
  time: timeSchema,
  hours: durationPartSchema,
  minutes: durationPartSchema,
  billable: z.boolean(),
  rateCents: createMoneySchema({ requiredMessage: "Enter a rate, or 0." }),
  description: makeOptional(createTextSchema({ maxLength: 200 })),
});

type TimeEntryFormValues = z.input<typeof fieldsSchema>;

/** `initialInput` is what the form opened with. Without `minutes`, it is a running timer. */
export function createTimeEntrySchema(
  initialInput: TimeEntryInput,
): z.ZodType<TimeEntryInput, z.ZodTypeDef, TimeEntryFormValues> {
  const initialValues = toTimeEntryFormValues(initialInput);
  const hasDuration = initialInput.minutes !== undefined;

  return fieldsSchema
    .refine(({ hours, minutes }) => !hasDuration || Boolean(hours || minutes), {
      path: ["minutes"],
      message: "Enter the time worked.",
    })
    .transform(({ date, time, hours = 0, minutes = 0, ...fields }) => {
      // The fields hold no seconds and no UTC offset, which an unchanged start must keep.
      const isStartUnchanged = date === initialValues.date && time === initialValues.time;
      return {
        ...fields,
        start: isStartUnchanged ? initialInput.start : toInstant(date, time),
        minutes: hasDuration ? hours * MINUTES_PER_HOUR + minutes : undefined,
      };
    });
}

export function toTimeEntryFormValues({
  minutes = 0,
  ...input
}: TimeEntryInput): TimeEntryFormValues {
  return {
    jobId: input.jobId ?? "",
    date: toLocalDate(input.start),
    time: toLocalTime(input.start),
    hours: String(Math.floor(minutes / MINUTES_PER_HOUR) || ""),
    minutes: String(minutes % MINUTES_PER_HOUR || ""),
    billable: input.billable,
    rateCents: formatMoneyInput(input.rateCents),
    description: input.description ?? "",
  };
}
