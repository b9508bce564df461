import Big from "big.js";

const PLAIN_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const COMMA_DECIMAL_PATTERN = /^(\d+,\d*|,\d+|[1-9]\d{0,2}(\.\d{3})+,\d*)$/;

function normalizeSeparators(digits: string): string | null {
  if (PLAIN_PATTERN.test(digits)) return digits;
  if (COMMA_GROUPED_PATTERN.test(digits)) return digits.replace(/,/g, "");
  if (COMMA_DECIMAL_PATTERN.test(digits)) return digits.replace(/\./g, "").replace(",", ".");
  return null;
}

/**
 * Parses typed text into a canonical decimal string, or returns null. A comma groups thousands
 * when exactly three digits follow it ("1,250"); otherwise it is the decimal separator ("12,50"),
 * which is the only one that the numeric keypad of some locales offers.
 */
export function parseDecimal(text: string): string | null {
  const trimmedText = text.trim();
  const isNegative = trimmedText.startsWith("-");
  const digits = normalizeSeparators(isNegative ? trimmedText.slice(1) : trimmedText);
  if (digits === null) return null;
  return new Big(digits).times(isNegative ? -1 : 1).toFixed();
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed();
}

/** Rounds half away from zero. Never returns negative zero. */
export function roundToInteger(value: Big): number {
  const rounded = value.round(0, Big.roundHalfUp);
  return rounded.eq(0) ? 0 : rounded.toNumber();
}

/**
 * Returns `value` × `numerator` / `denominator`, rounded half away from zero. All three are
 * integers, and `denominator` is positive.
 */
export function scaleInteger(value: number, numerator: number, denominator: number): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const roundingOffset = product < 0n ? -divisor / 2n : divisor / 2n;
  return Number((product + roundingOffset) / divisor);
}

/** Groups thousands and drops trailing zeros: 61204 gives "61,204", "1.50" gives "1.5". */
export function formatDecimal(value: string | number): string {
  const [integerDigits, fractionDigits] = new Big(value).toFixed().split(".");
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ",");
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}

export function formatPercent(percent: string | number): string {
  return `${formatDecimal(percent)}%`;
}
