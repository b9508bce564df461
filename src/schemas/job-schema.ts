import { z } from "zod/v3";

import { toInstant, toLocalDate, toLocalTime } from "@/domain/dates";
import { isFleetType, JOB_TYPES, type JobInput, usesBlueprint } from "@/domain/jobs/jobs";
import { formatOptionalMoneyInput } from "@/domain/money";

import {
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  timeSchema,
} from "./fields";
import {
  addressSchema,
  clientIdSchema,
  notesSchema,
  optionalIdSchema,
  poNumberSchema,
} from "./record-fields";

const MAX_DURATION_MINUTES = 999_999;

export const jobSchema = z
  .object({
    clientId: clientIdSchema,
    vehicleIds: z.array(z.string()),
    type: z.enum(JOB_TYPES),
    title: createTextSchema({ maxLength: 120, requiredMessage: "Enter a title for the job." }),
    blueprintId: optionalIdSchema,
    maintenanceTemplateIds: z.array(z.string()),
    poNumber: poNumberSchema,
    durationMinutes: makeOptional(createIntegerSchema({ min: 1, max: MAX_DURATION_MINUTES })),
    budget: makeOptional(createMoneySchema()),
    date: makeOptional(dateSchema),
    time: makeOptional(timeSchema),
    address: addressSchema,
    notes: notesSchema,
  })
  .refine(({ date, time }) => !date || time !== undefined, {
    path: ["time"],
    message: "Pick a time.",
  })
  .refine(({ type, vehicleIds }) => type !== "fleet_service" || vehicleIds.length > 0, {
    path: ["vehicleIds"],
    message: "Choose the vehicles to service.",
  })
  .transform(
    ({ budget = 0, date, time, address = "", blueprintId, poNumber, ...fields }): JobInput => ({
      ...fields,
      ...(isFleetType(fields.type) && { poNumber }),
      blueprintId: usesBlueprint(fields.type) ? blueprintId : undefined,
      address,
      budgetCents: budget,
      scheduledAt: date && toInstant(date, time),
    }),
  );

export type JobFormValues = z.input<typeof jobSchema>;

export function toJobFormValues(job: Partial<JobInput> = {}): JobFormValues {
  return {
    clientId: job.clientId ?? "",
    vehicleIds: job.vehicleIds ?? [],
    type: job.type ?? "standard",
    title: job.title ?? "",
    blueprintId: job.blueprintId ?? "",
    maintenanceTemplateIds: job.maintenanceTemplateIds ?? [],
    poNumber: job.poNumber ?? "",
    durationMinutes: String(job.durationMinutes ?? ""),
    budget: formatOptionalMoneyInput(job.budgetCents),
    date: job.scheduledAt ? toLocalDate(job.scheduledAt) : "",
    time: job.scheduledAt ? toLocalTime(job.scheduledAt) : "",
    address: job.address ?? "",
    notes: job.notes ?? "",
  };
}
