import { MINUTES_PER_HOUR } from "./dates";
import { scaleInteger } from "./decimal";

/** Divides last, so that 50 minutes is not first rounded to 0.83 hours. */
export function calculateLaborCents(minutes: number, hourlyRateCents: number): number {
  return scaleInteger(hourlyRateCents, minutes, MINUTES_PER_HOUR);
}
