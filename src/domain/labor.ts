import Big from "big.js";

import { MINUTES_PER_HOUR } from "./dates";
import { roundToInteger } from "./decimal";

/** Divides last, so that 50 minutes is not first rounded to 0.83 hours. */
export function calculateLaborCents(minutes: number, hourlyRateCents: number): number {
  return roundToInteger(new Big(minutes).times(hourlyRateCents).div(MINUTES_PER_HOUR));
}
