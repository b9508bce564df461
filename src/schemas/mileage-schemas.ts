import { z } from "zod/v3";

import { getYear, toLocalDate, toLocalTime } from "@/domain/dates";
import { formatDecimal } from "@/domain/decimal";
import type { ServiceVehicleData, TripData } from "@/domain/entities";
import type { OdometerReadings } from "@/domain/expenses/mileage-log";
import { formatRateInput, type RatePeriod } from "@/domain/expenses/mileage-rates";
import type { TripDetails, TripDistance } from "@/domain/expenses/trips";
import { formatOptionalMoneyInput } from "@/domain/money";

import {
  createDecimalSchema,
  createTextSchema,
  dateSchema,
  makeOptional,
  timeSchema,
} from "./fields";
import { amountOrZeroSchema, optionalIdSchema } from "./record-fields";

/** A longer trip is taken for a typing error, such as an odometer reading entered as miles. */
const MAX_TRIP_MILES = 3000;
/** A higher rate is taken for cents entered as dollars. */
const MAX_RATE_PER_MILE = 5;

const blankableTextSchema = makeOptional(createTextSchema({ maxLength: 300 })).transform(
  (text) => text ?? "",
);
const odometerSchema = createDecimalSchema({
  requiredMessage: "Enter the odometer reading.",
  allowsZero: true,
});

const milesDistanceSchema = z.object({
  mode: z.literal("miles"),
  miles: createDecimalSchema({ requiredMessage: "Enter the miles you drove." }).refine(
    (miles) => Number(miles) <= MAX_TRIP_MILES,
    `Enter ${formatDecimal(MAX_TRIP_MILES)} miles or less.`,
  ),
  startOdometer: z.string(),
  endOdometer: z.string(),
});

const odometerDistanceSchema = z.object({
  mode: z.literal("odometer"),
  miles: z.string(),
  startOdometer: odometerSchema,
  endOdometer: odometerSchema,
});

function calculateOdometerMiles(readings: { startOdometer: string; endOdometer: string }): number {
  return Number(readings.endOdometer) - Number(readings.startOdometer);
}

/** Validates only the inputs that `mode` shows. */
export const distanceSchema = z
  .discriminatedUnion("mode", [milesDistanceSchema, odometerDistanceSchema])
  .refine((distance) => distance.mode === "miles" || calculateOdometerMiles(distance) > 0, {
    path: ["endOdometer"],
    message: "Enter more than the start reading.",
  })
  .refine(
    (distance) => distance.mode === "miles" || calculateOdometerMiles(distance) <= MAX_TRIP_MILES,
    {
      path: ["endOdometer"],
      message: `That's over ${formatDecimal(MAX_TRIP_MILES)} miles. Check both readings.`,
    },
  )
  .transform(({ mode, miles, ...readings }): TripDistance =>
    mode === "miles" ? { miles } : readings,
  );

export const tripDetailsSchema = z.object({
  category: z.enum(["business", "commuting", "personal"]),
  purpose: blankableTextSchema,
  jobId: optionalIdSchema,
  serviceVehicleId: optionalIdSchema,
});

export const tripSchema = tripDetailsSchema.extend({
  distance: distanceSchema,
  date: dateSchema,
  time: timeSchema,
  startAddr: blankableTextSchema,
  endAddr: blankableTextSchema,
  parkingCents: amountOrZeroSchema,
  tollsCents: amountOrZeroSchema,
});

export type TripFormValues = z.input<typeof tripSchema>;

export function toTripDetailsFormValues(
  trip: Partial<TripDetails>,
): z.input<typeof tripDetailsSchema> {
  return {
    category: trip.category ?? "business",
    purpose: trip.purpose ?? "",
    jobId: trip.jobId ?? "",
    serviceVehicleId: trip.serviceVehicleId ?? "",
  };
}

export function toTripFormValues(
  trip: Partial<TripData> & Pick<TripData, "start">,
): TripFormValues {
  return {
    ...toTripDetailsFormValues(trip),
    distance: {
      mode: trip.distanceSource === "odometer" ? "odometer" : "miles",
      miles: trip.miles && Number(trip.miles) > 0 ? trip.miles : "",
      startOdometer: trip.startOdometer ?? "",
      endOdometer: trip.endOdometer ?? "",
    },
    date: toLocalDate(trip.start),
    time: toLocalTime(trip.start),
    startAddr: trip.startAddr ?? "",
    endAddr: trip.endAddr ?? "",
    parkingCents: formatOptionalMoneyInput(trip.parkingCents),
    tollsCents: formatOptionalMoneyInput(trip.tollsCents),
  };
}

export const mileageRateSchema = z
  .object({
    ratePerMile: createDecimalSchema({ requiredMessage: "Enter the rate per mile." }).refine(
      (rate) => Number(rate) <= MAX_RATE_PER_MILE,
      "Enter the rate in dollars: 72.5 cents is 0.725.",
    ),
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    message: "Pick the first day or later.",
  })
  .refine(({ startDate, endDate }) => getYear(startDate) === getYear(endDate), {
    path: ["endDate"],
    message: "Pick a day in the same year.",
  });

export function toRateFormValues(period: RatePeriod): z.input<typeof mileageRateSchema> {
  const ratePerMile = period.ratePerMile ?? period.suggestedRatePerMile;
  return {
    ratePerMile: ratePerMile ? formatRateInput(ratePerMile) : "",
    startDate: period.startDate,
    endDate: period.endDate,
  };
}

export const serviceVehicleSchema = z
  .object({
    name: createTextSchema({ maxLength: 120, requiredMessage: "Enter the year, make and model." }),
    plate: makeOptional(createTextSchema({ maxLength: 16 })),
    inServiceDate: makeOptional(dateSchema),
    startOdometer: makeOptional(odometerSchema),
    endOdometer: makeOptional(odometerSchema),
  })
  .refine(
    ({ startOdometer, endOdometer }) =>
      !startOdometer || !endOdometer || Number(endOdometer) >= Number(startOdometer),
    { path: ["endOdometer"], message: "Enter the start reading or more." },
  );

export function toServiceVehicleFormValues(
  vehicle: Partial<ServiceVehicleData & OdometerReadings>,
): z.input<typeof serviceVehicleSchema> {
  return {
    name: vehicle.name ?? "",
    plate: vehicle.plate ?? "",
    inServiceDate: vehicle.inServiceDate ?? "",
    startOdometer: vehicle.startOdometer ?? "",
    endOdometer: vehicle.endOdometer ?? "",
  };
}
