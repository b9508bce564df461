import { z } from "zod/v3";

import { isLocalDate } from "@/domain/dates";
import { formatDecimal, parseDecimal } from "@/domain/decimal";
import { formatMoney, parseMoney } from "@/domain/money";

/** Validates the text of one field and converts it to the stored value. */
export type FieldSchema<TOutput> = z.ZodType<TOutput, z.ZodTypeDef, string>;

interface RequiredOptions {
  /** The error for blank text. It names what to enter. */
  requiredMessage?: string;
}

/** With these limits, a quantity times a price is always a safe integer number of cents. */
const MAX_CENTS = 999_999_999;
const MAX_QUANTITY = 999_999;

const MAX_DECIMAL_PLACES = 4;
const PRECISION_MESSAGE = `Use ${MAX_DECIMAL_PLACES} decimal places or fewer.`;

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;
const MIN_PHONE_DIGITS = 7;
const PHONE_PATTERN = /^[+\d\s().,;#*/\u2010-\u2015-]+((x|ext\.?)\s*\d+)?$/i;
/** Address books wrap a copied phone number in invisible text direction marks. */
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Fails a transform with `message`, so that no later rule sees the value. */
export function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message, fatal: true });
  return z.NEVER;
}

function createNonBlankSchema(requiredMessage: string) {
  return z.string().trim().min(1, requiredMessage);
}

/** `parseText` returns null for text that it cannot parse, which fails with `invalidMessage`. */
function createParsingSchema<TOutput>(
  parseText: (text: string) => TOutput | null,
  requiredMessage: string,
  invalidMessage: string,
): FieldSchema<TOutput> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    return rejectValue(context, text.trim() === "" ? requiredMessage : invalidMessage);
  });
}

function parseInteger(text: string): number | null {
  const decimal = parseDecimal(text);
  return decimal === null || decimal.includes(".") ? null : Number(decimal);
}

function hasAllowedPrecision(decimal: string): boolean {
  const [, fractionDigits = ""] = decimal.split(".");
  return fractionDigits.length <= MAX_DECIMAL_PLACES;
}

/** Groups thousands from five digits up, so that a year reads "1900". */
function formatLimit(limit: number): string {
  return limit < 10_000 ? String(limit) : formatDecimal(limit);
}

/** Converts blank text to `undefined` and validates any other text with `schema`. */
export function makeOptional<TOutput>(
  schema: FieldSchema<TOutput>,
): FieldSchema<TOutput | undefined> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

/** Trimmed text that is not blank. */
export function createTextSchema({
  maxLength,
  requiredMessage = "Fill in this field.",
}: RequiredOptions & { maxLength: number }): z.ZodString {
  return createNonBlankSchema(requiredMessage).max(
    maxLength,
    `Shorten this to ${formatDecimal(maxLength)} characters or fewer.`,
  );
}

/** A dollar amount, as integer cents. */
export function createMoneySchema({
  requiredMessage = "Enter an amount.",
  minCents = 0,
}: RequiredOptions & { minCents?: number } = {}): FieldSchema<number> {
  return createParsingSchema(parseMoney, requiredMessage, "Enter an amount like 45.50.").pipe(
    z
      .number()
      .min(minCents, `Enter ${formatMoney(minCents)} or more.`)
      .max(MAX_CENTS, `Enter ${formatMoney(MAX_CENTS)} or less.`),
  );
}

/** A quantity as a decimal string: greater than zero, unless `allowsZero` is set. */
export function createDecimalSchema({
  requiredMessage = "Enter a quantity.",
  allowsZero = false,
}: RequiredOptions & { allowsZero?: boolean } = {}): FieldSchema<string> {
  return createParsingSchema(parseDecimal, requiredMessage, "Enter a number like 1.5.")
    .refine(
      (decimal) => (allowsZero ? Number(decimal) >= 0 : Number(decimal) > 0),
      allowsZero ? "Enter 0 or more." : "Enter more than 0.",
    )
    .refine(
      (decimal) => Number(decimal) <= MAX_QUANTITY,
      `Enter ${formatLimit(MAX_QUANTITY)} or less.`,
    )
    .refine(hasAllowedPrecision, PRECISION_MESSAGE);
}

/** An integer from `min` to `max`, inclusive. */
export function createIntegerSchema({
  min,
  max,
  requiredMessage = "Enter a number.",
}: RequiredOptions & { min: number; max: number }): FieldSchema<number> {
  return createParsingSchema(parseInteger, requiredMessage, "Enter a whole number.").refine(
    (integer) => integer >= min && integer <= max,
    `Enter a number from ${formatLimit(min)} to ${formatLimit(max)}.`,
  );
}

/** A percentage from 0 to 100, as a decimal string. */
export const percentSchema: FieldSchema<string> = createParsingSchema(
  // No percentage has thousands, so the comma of "8,875" is a decimal separator.
  (text) => parseDecimal(text.replace(/%\s*$/, "").replace(",", ".")),
  "Enter a percentage, or 0 for none.",
  "Enter a percentage like 8.25.",
)
  .refine(
    (percent) => Number(percent) >= 0 && Number(percent) <= 100,
    "Enter a percentage from 0 to 100.",
  )
  .refine(hasAllowedPrecision, PRECISION_MESSAGE);

export const emailSchema: FieldSchema<string> = createTextSchema({
  maxLength: MAX_EMAIL_LENGTH,
  requiredMessage: "Enter an e-mail address.",
}).regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, "Enter an e-mail like name@example.com.");

/** A phone number. Typed punctuation is kept; ten bare digits, as a keypad gives, are punctuated. */
export const phoneSchema: FieldSchema<string> = createTextSchema({
  maxLength: MAX_PHONE_LENGTH,
  requiredMessage: "Enter a phone number.",
})
  .transform((text) => text.replace(DIRECTION_MARK_PATTERN, ""))
  .transform((text) => text.replace(/^(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3"))
  .refine(
    (text) => PHONE_PATTERN.test(text) && text.replace(/\D/g, "").length >= MIN_PHONE_DIGITS,
    "Enter a phone number like (555) 010-0142.",
  );

/** The value of a `DateField`. */
export const dateSchema: FieldSchema<string> = z.string().refine(isLocalDate, "Pick a date.");

/** The value of a `TimeField`. */
export const timeSchema: FieldSchema<string> = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Pick a time.");
