import { z } from "zod/v3";

import type { VehicleInput } from "@/domain/vehicles/vehicles";
import { findVinError, normalizeVin, VIN_LENGTH, type VinError } from "@/domain/vehicles/vin";

import { createIntegerSchema, createTextSchema, makeOptional, rejectValue } from "./fields";
import { clientIdSchema, MAX_ODOMETER_MILES, notesSchema } from "./record-fields";

const MIN_MODEL_YEAR = 1900;
// A model year can go on sale more than a year before it begins.
export const MAX_MODEL_YEAR = new Date().getFullYear() + 2;

function describeVinError(error: VinError, vin: string): string {
  switch (error) {
    case "ambiguousLetter":
      return "A VIN never has the letters I, O or Q. Check for a 1 or a 0.";
    case "invalidCharacter":
      return "Use only letters and digits.";
    case "invalidLength":
      return `A VIN has ${VIN_LENGTH} characters. This one has ${vin.length}.`;
  }
}

const vinSchema = z.string().transform((text, context) => {
  const vin = normalizeVin(text);
  const error = findVinError(vin);
  return error ? rejectValue(context, describeVinError(error, vin)) : vin;
});

export const vehicleSchema = z
  .object({
    vin: makeOptional(vinSchema),
    year: createIntegerSchema({
      min: MIN_MODEL_YEAR,
      max: MAX_MODEL_YEAR,
      requiredMessage: "Enter the year.",
    }),
    make: createTextSchema({ maxLength: 60, requiredMessage: "Enter the make." }),
    model: createTextSchema({ maxLength: 60, requiredMessage: "Enter the model." }),
    engine: makeOptional(createTextSchema({ maxLength: 60 })),
    plate: makeOptional(createTextSchema({ maxLength: 12 }).toUpperCase()),
    unitNumber: makeOptional(createTextSchema({ maxLength: 20 })),
    odometer: makeOptional(createIntegerSchema({ min: 0, max: MAX_ODOMETER_MILES })),
    notes: notesSchema,
  })
  .transform(({ odometer = 0, ...fields }): VehicleInput => ({ ...fields, odometer }));

export type VehicleFormValues = z.input<typeof vehicleSchema>;

export function toVehicleFormValues(vehicle: Partial<VehicleInput> = {}): VehicleFormValues {
  return {
    vin: vehicle.vin ?? "",
    year: vehicle.year ? String(vehicle.year) : "",
    make: vehicle.make ?? "",
    model: vehicle.model ?? "",
    engine: vehicle.engine ?? "",
    plate: vehicle.plate ?? "",
    unitNumber: vehicle.unitNumber ?? "",
    odometer: vehicle.odometer ? String(vehicle.odometer) : "",
    notes: vehicle.notes ?? "",
  };
}

export const vehicleOwnerSchema = z.object({ clientId: clientIdSchema });
