import Big from "big.js";

import { formatDecimal, parseDecimal, roundToInteger, scaleInteger } from "./decimal";

const CENTS_PER_DOLLAR = 100;

/**
 * Parses a typed dollar amount into cents. Returns null for text that is not an amount or that has
 * a fraction of a cent. Parentheses mean a negative amount, as in accounting.
 */
export function parseMoney(text: string): number | null {
  const signedText = text.trim().replace(/^\((.*)\)$/, "-$1");
  const dollars = parseDecimal(signedText.replace(/^(-?)\$\s*|\s*\$$/, "$1"));
  if (dollars === null) return null;

  const exactCents = new Big(dollars).times(CENTS_PER_DOLLAR);
  const cents = roundToInteger(exactCents);
  return Number.isSafeInteger(cents) && exactCents.eq(cents) ? cents : null;
}

/** 125000 gives "$1,250.00"; -4500 gives "-$45.00". */
export function formatMoney(cents: number): string {
  const [dollarDigits, centDigits] = formatMoneyInput(Math.abs(cents)).split(".");
  return `${cents < 0 ? "-" : ""}$${formatDecimal(dollarDigits)}.${centDigits}`;
}

/** Rounds to the dollar, for summary figures: 125050 gives "$1,251". */
export function formatWholeDollars(cents: number): string {
  const dollars = roundToInteger(new Big(cents).div(CENTS_PER_DOLLAR));
  return `${dollars < 0 ? "-" : ""}$${formatDecimal(Math.abs(dollars))}`;
}

/** The text of a money input, without symbol or grouping: 125000 gives "1250.00". */
export function formatMoneyInput(cents: number): string {
  // Exports call this for every amount, and a Big division is slow.
  const digits = Math.abs(cents).toFixed(0).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Like `formatMoneyInput`, but leaves the input blank when `cents` is 0 or undefined. */
export function formatOptionalMoneyInput(cents: number | undefined): string {
  return cents ? formatMoneyInput(cents) : "";
}

/** Multiplies `cents` by the decimal `factor` and rounds the product once. */
export function multiplyCents(cents: number, factor: string | number): number {
  // Most factors are whole quantities, which need no decimal arithmetic.
  const numericFactor = Number(factor);
  return Number.isSafeInteger(numericFactor)
    ? scaleInteger(cents, numericFactor, 1)
    : roundToInteger(new Big(factor).times(cents));
}
