import { z } from "zod/v3";

import type { CustomItemInput } from "@/domain/inspections/inspections";

import { createDecimalSchema, createTextSchema, makeOptional } from "./fields";

export const inspectionNotesSchema = z.object({
  notes: makeOptional(createTextSchema({ maxLength: 2000 })),
});

export const inspectionItemSchema = inspectionNotesSchema.extend({
  measurement: makeOptional(createDecimalSchema({ allowsZero: true })),
});

/** `otherNames` are the names of the inspection's other items, which the name must differ from. */
export function createCustomItemSchema(
  otherNames: readonly string[],
): z.ZodType<CustomItemInput, z.ZodTypeDef, Required<CustomItemInput>> {
  return z.object({
    name: createTextSchema({ maxLength: 80, requiredMessage: "Enter what you checked." }).refine(
      (name) => otherNames.every((other) => other.toLowerCase() !== name.toLowerCase()),
      "That item is already on this inspection.",
    ),
    section: z.string(),
    measurementUnit: makeOptional(z.string()),
  });
}
