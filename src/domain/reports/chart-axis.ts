import { formatDecimal } from "@/domain/decimal";

const MIN_STEP_CENTS = 1000;
const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const AXIS_UNITS = [
  { unitCents: 100_000_000, suffix: "M" },
  { unitCents: 100_000, suffix: "k" },
];

/** The smallest round amount of which `sectionCount` steps reach `maxCents`. */
export function calculateAxisStepCents(maxCents: number, sectionCount: number): number {
  const exactCents = Math.max(maxCents / sectionCount, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(exactCents));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= exactCents);
  return (multiplier ?? 10) * magnitude;
}

/** "$600", "$1.2k" or "$1.5M" */
export function formatAxisAmount(cents: number): string {
  const { unitCents = 100, suffix = "" } = AXIS_UNITS.find((unit) => cents >= unit.unitCents) ?? {};
  return `$${formatDecimal(cents / unitCents)}${suffix}`;
}
