export const VIN_LENGTH = 17;

// Check-digit tables from 49 CFR 565.15. A character's value is its index modulo 10.
const CHARACTER_VALUES = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = "0123456789X";
const CHECK_DIGIT_INDEX = 8;

export type VinError = "ambiguousLetter" | "invalidCharacter" | "invalidLength";

/** Uppercases `text` and removes the spaces and hyphens that a pasted VIN may contain. */
export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

/** Returns the first format rule that the normalized `vin` breaks. */
export function findVinError(vin: string): VinError | undefined {
  if (/[IOQ]/.test(vin)) return "ambiguousLetter";
  if (/[^A-Z0-9]/.test(vin)) return "invalidCharacter";
  if (vin.length !== VIN_LENGTH) return "invalidLength";
  return undefined;
}

/**
 * True when `vin` is well formed but its check digit is wrong. This only warrants a warning:
 * vehicles built for markets outside North America need not have a check digit.
 */
export function hasCheckDigitMismatch(vin: string): boolean {
  if (findVinError(vin)) return false;
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (CHARACTER_VALUES.indexOf(vin[index]) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] !== CHECK_DIGITS[weightedSum % 11];
}
