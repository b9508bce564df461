import { z } from "zod/v3";

import type { BlueprintData, LineItem } from "@/domain/entities";

import { createIntegerSchema, createTextSchema, makeOptional } from "./fields";

const MAX_DURATION_MINUTES = 24 * 60;

const stepTextSchema = createTextSchema({ maxLength: 200, requiredMessage: "Enter the step." });

export const stepSchema = z.object({ text: stepTextSchema });

export const blueprintSchema = z
  .object({
    title: createTextSchema({ maxLength: 120, requiredMessage: "Name this service." }),
    durationMinutes: makeOptional(createIntegerSchema({ min: 1, max: MAX_DURATION_MINUTES })),
    steps: z.array(z.string()),
    /** A step that was typed but not yet added. Saving adds it. */
    newStep: makeOptional(stepTextSchema),
    lineItems: z.array(z.custom<LineItem>()),
    maintenanceTemplateIds: z.array(z.string()),
    notes: makeOptional(createTextSchema({ maxLength: 20_000 })),
  })
  .transform(({ steps, newStep, notes = "", ...fields }): BlueprintData => ({
    ...fields,
    steps: newStep ? [...steps, newStep] : steps,
    notesHtml: notes,
  }));

export type BlueprintFormValues = z.input<typeof blueprintSchema>;

export function toBlueprintFormValues(blueprint: Partial<BlueprintData> = {}): BlueprintFormValues {
  return {
    title: blueprint.title ?? "",
    durationMinutes: blueprint.durationMinutes?.toString() ?? "",
    steps: blueprint.steps ?? [],
    newStep: "",
    lineItems: blueprint.lineItems ?? [],
    maintenanceTemplateIds: blueprint.maintenanceTemplateIds ?? [],
    notes: blueprint.notesHtml ?? "",
  };
}
