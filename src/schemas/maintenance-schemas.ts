import { z } from "zod/v3";

import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { MaintenanceTemplateData } from "@/domain/entities";
import type { MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";

import { createIntegerSchema, createTextSchema, dateSchema, makeOptional } from "./fields";
import { MAX_ODOMETER_MILES, notesSchema } from "./record-fields";

const MAX_INTERVAL_MILES = 500_000;
const MAX_INTERVAL_DAYS = 7300;
const MAX_SERVICE_LENGTH = 120;

// A reading dated in the future would stay the current odometer until that date.
const pastDateSchema = dateSchema.refine(
  (date) => date <= toLocalDate(new Date()),
  "Pick today or an earlier date.",
);

export const maintenanceTemplateSchema = z
  .object({
    name: createTextSchema({ maxLength: MAX_SERVICE_LENGTH, requiredMessage: "Enter a name." }),
    service: makeOptional(createTextSchema({ maxLength: MAX_SERVICE_LENGTH })),
    intervalMiles: makeOptional(createIntegerSchema({ min: 1, max: MAX_INTERVAL_MILES })),
    intervalDays: makeOptional(createIntegerSchema({ min: 1, max: MAX_INTERVAL_DAYS })),
  })
  .refine(({ intervalMiles, intervalDays }) => intervalMiles ?? intervalDays, {
    path: ["intervalMiles"],
    message: "Enter miles, days or both.",
  })
  .transform(({ service, ...fields }): MaintenanceTemplateData => ({
    ...fields,
    service: service ?? fields.name,
  }));

export function toMaintenanceTemplateFormValues(
  template: Partial<MaintenanceTemplateData>,
): z.input<typeof maintenanceTemplateSchema> {
  return {
    name: template.name ?? "",
    service: template.service ?? "",
    intervalMiles: String(template.intervalMiles ?? ""),
    intervalDays: String(template.intervalDays ?? ""),
  };
}

export const maintenanceRecordSchema = z
  .object({
    service: createTextSchema({
      maxLength: MAX_SERVICE_LENGTH,
      requiredMessage: "Enter the service.",
    }),
    date: pastDateSchema,
    odometer: makeOptional(createIntegerSchema({ min: 0, max: MAX_ODOMETER_MILES })),
    notes: notesSchema,
  })
  .transform(({ odometer = 0, ...fields }): MaintenanceRecordInput => ({ ...fields, odometer }));

export function toMaintenanceRecordFormValues(
  record: Partial<MaintenanceRecordInput>,
  today: LocalDate,
): z.input<typeof maintenanceRecordSchema> {
  return {
    service: record.service ?? "",
    date: record.date ?? today,
    odometer: record.odometer ? String(record.odometer) : "",
    notes: record.notes ?? "",
  };
}

export const odometerReadingSchema = z.object({
  odometer: createIntegerSchema({
    min: 1,
    max: MAX_ODOMETER_MILES,
    requiredMessage: "Enter the miles.",
  }),
  date: pastDateSchema,
});
