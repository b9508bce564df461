import { z } from "zod/v3";

import {
  countMinutesBetween,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
  toLocalTime,
} from "@/domain/dates";
import type { AppointmentInput } from "@/domain/schedule/calendar";
import type { TimeInterval } from "@/domain/schedule/calendar-layout";
import { calculateEnd } from "@/domain/schedule/time-entries";

import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  timeSchema,
} from "./fields";
import { addressSchema, clientIdSchema, notesSchema, optionalIdSchema } from "./record-fields";

const MAX_DURATION_MINUTES = 7 * MINUTES_PER_DAY;

const timeFieldsSchema = z.object({
  date: dateSchema,
  time: timeSchema,
  durationMinutes: createIntegerSchema({
    min: 1,
    max: MAX_DURATION_MINUTES,
    requiredMessage: "Enter how many minutes it takes.",
  }),
});

function toTimeInterval(fields: z.output<typeof timeFieldsSchema>): TimeInterval {
  const start = toInstant(fields.date, fields.time);
  return { start, end: calculateEnd(start, fields.durationMinutes) };
}

export const visitTimeSchema = timeFieldsSchema.transform(toTimeInterval);

export const appointmentSchema = timeFieldsSchema
  .extend({
    clientId: clientIdSchema,
    jobId: optionalIdSchema,
    title: makeOptional(createTextSchema({ maxLength: 120 })),
    address: addressSchema,
    notes: notesSchema,
  })
  .transform(({ date, time, durationMinutes, ...fields }): AppointmentInput => ({
    ...fields,
    ...toTimeInterval({ date, time, durationMinutes }),
  }));

export type VisitTimeFormValues = z.input<typeof visitTimeSchema>;

export function toVisitTimeFormValues({ start, end }: TimeInterval): VisitTimeFormValues {
  return {
    date: toLocalDate(start),
    time: toLocalTime(start),
    durationMinutes: String(countMinutesBetween(start, end)),
  };
}

export function toAppointmentFormValues(
  draft: TimeInterval & Partial<AppointmentInput>,
): z.input<typeof appointmentSchema> {
  return {
    ...toVisitTimeFormValues(draft),
    clientId: draft.clientId ?? "",
    jobId: draft.jobId ?? "",
    title: draft.title ?? "",
    address: draft.address ?? "",
    notes: draft.notes ?? "",
  };
}
