import { z } from "zod/v3";

import { createIntegerSchema, createTextSchema, makeOptional } from "./fields";
import { MAX_ODOMETER_MILES } from "./record-fields";

const noteSchema = createTextSchema({ maxLength: 2000, requiredMessage: "Write a note." });

export const timelineNoteSchema = z.object({ text: noteSchema });

export const repairNotesSchema = z.object({
  complaint: makeOptional(noteSchema),
  cause: makeOptional(noteSchema),
  correction: makeOptional(noteSchema),
});

export const fleetVehicleSchema = z.object({
  odometer: makeOptional(createIntegerSchema({ min: 1, max: MAX_ODOMETER_MILES })),
  notes: makeOptional(noteSchema),
});
