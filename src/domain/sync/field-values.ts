import { formatLineItemDetail } from "@/domain/billing/line-items";
import { formatDuration, formatFullDate, formatFullDateTime } from "@/domain/date-format";
import { isLocalDate } from "@/domain/dates";
import { formatDecimal, formatPercent } from "@/domain/decimal";
import type { LineItem } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { isObject } from "@/utils/equality";
import { formatCount, joinDetails } from "@/utils/text";

import { formatFieldLabel } from "./field-labels";
import { formatIdentifier } from "./record-labels";

/** A field's value, or one item of a list, as the owner reads it. */
export interface DisplayValue {
  text: string;
  detail?: string;
  /** The media id of a picture to show. */
  remoteId?: string;
}

export type RecordNamesById = ReadonlyMap<string, string>;

/** Bookkeeping ids, and coordinates that follow from an address. */
const INTERNAL_FIELD_PATTERN = /^(importBatchId|paymentGroupId|providerRef|lat|lng)$|(Lat|Lng)$/;

function formatDateOrInstant(value: string): string {
  return isLocalDate(value) ? formatFullDate(value) : formatFullDateTime(value);
}

/** A field's name gives its type in every entity, so a new field needs no entry of its own. */
const FORMATTERS: [fieldNamePattern: RegExp, formatValue: (value: string) => string][] = [
  [/Cents$/, (value) => formatMoney(Number(value))],
  [/^taxRate$|Percent$/, formatPercent],
  [/^minutes$|Minutes$/, (value) => formatDuration(Number(value))],
  [/Days$/, (value) => formatCount(Number(value), "day")],
  [/(odometer|miles)$/i, (value) => `${formatDecimal(value)} mi`],
  [/^ratePerMile$/, (value) => `$${value} a mile`],
  [/^voltage$/, (value) => `${value} V`],
  [/^order$/, (value) => String(Number(value) + 1)],
  [/^(at|date|start|end)$|(At|Date)$/, formatDateOrInstant],
  [
    /^(category|channel|distanceSource|kind|method|outcome|partCondition|rating|status|type)$/,
    formatIdentifier,
  ],
  [/^signaturePng$/, () => "Signed"],
];

export function isDisplayedField(fieldName: string): boolean {
  return !INTERNAL_FIELD_PATTERN.test(fieldName);
}

function isMediaField(fieldName: string): boolean {
  return /remoteId$/i.test(fieldName);
}

function isReferenceField(fieldName: string): boolean {
  return /Ids?$/.test(fieldName) && fieldName !== "taxId";
}

function formatText(fieldName: string, value: unknown, recordNames: RecordNamesById): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (Array.isArray(value)) {
    return value.map((item) => formatText(fieldName, item, recordNames)).join(", ") || "None";
  }
  if (isObject(value)) {
    return Object.keys(value)
      .filter(isDisplayedField)
      .sort()
      .map((key) => `${formatFieldLabel(key)}: ${formatText(key, value[key], recordNames)}`)
      .join("\n");
  }
  const text = String(value);
  if (isMediaField(fieldName)) return "Picture";
  if (isReferenceField(fieldName)) return recordNames.get(text) ?? "Not on this phone";
  const formatValue = FORMATTERS.find(([pattern]) => pattern.test(fieldName))?.[1];
  return formatValue ? formatValue(text) : text;
}

/** No other value inside a record has both of these fields. */
function isLineItem(value: unknown): value is LineItem {
  return isObject(value) && "unitPriceCents" in value && "taxable" in value;
}

function formatLineItem(line: LineItem, recordNames: RecordNamesById): DisplayValue {
  const otherDetails = joinDetails([
    line.unitCostCents > 0 && `Your cost ${formatMoney(line.unitCostCents)}`,
    line.taxable ? "Taxed" : "Not taxed",
    line.vehicleId && recordNames.get(line.vehicleId),
  ]);
  return { text: line.description, detail: `${formatLineItemDetail(line)}\n${otherDetails}` };
}

/** Formats the value of the field `fieldName`, or one of its items if it is a list. */
export function formatFieldValue(
  fieldName: string,
  value: unknown,
  recordNames: RecordNamesById,
): DisplayValue {
  if (isLineItem(value)) return formatLineItem(value, recordNames);
  const text = formatText(fieldName, value, recordNames);
  return isMediaField(fieldName) ? { text, remoteId: String(value) } : { text };
}
