import { z } from "zod";

import { toInstant, toLocalDate, toLocalTime } from "@/domain/dates";
import { JOB_TYPES, type JobInput } from "@/domain/jobs";
import { formatMoneyInput } from "@/domain/money";

import {
  createMoneySchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  timeSchema,
} from "./fields";

export const jobSchema = z
  .object({
    clientId: z.string().min(1, "Choose a client."),
    vehicleIds: z.array(z.string()),
    type: z.enum(JOB_TYPES),
    title: createTextSchema({ maxLength: 120, requiredMessage: "Enter a title for the job." }),
    budget: makeOptional(createMoneySchema()),
    date: makeOptional(dateSchema),
    time: makeOptional(timeSchema),
    address: makeOptional(createTextSchema({ maxLength: 300 })),
    notes: makeOptional(createTextSchema({ maxLength: 5000 })),
  })
  .refine(({ date, time }) => !date || time !== undefined, {
    path: ["time"],
    error: "Pick a time.",
  })
  .transform(({ budget = 0, date, time, address = "", ...fields }): JobInput => ({
    ...fields,
    address,
    budgetCents: budget,
    scheduledAt: date && toInstant(date, time),
  }));

export type JobFormValues = z.input<typeof jobSchema>;

export function toJobFormValues(job: Partial<JobInput> = {}): JobFormValues {
  return {
    clientId: job.clientId ?? "",
    vehicleIds: job.vehicleIds ?? [],
    type: job.type ?? "standard",
    title: job.title ?? "",
    budget: job.budgetCents ? formatMoneyInput(job.budgetCents) : "",
    date: job.scheduledAt ? toLocalDate(job.scheduledAt) : "",
    time: job.scheduledAt ? toLocalTime(job.scheduledAt) : "",
    address: job.address ?? "",
    notes: job.notes ?? "",
  };
}
