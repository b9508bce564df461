import { findVinError, hasCheckDigitMismatch, VIN_LENGTH } from "./vin";
import { findVinMake, isLightVehicleVin } from "./vin-makes";

/** One code per model year. The sequence starts in 1980 and again in 2010. */
const YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789";
const FIRST_MODEL_YEAR = 1980;
const YEAR_CODE_INDEX = 9;
/** On a light vehicle, a letter at this index means the cycle that starts in 2010. */
const YEAR_CYCLE_INDEX = 6;

/** A field is undefined where the VIN does not determine it. */
interface DecodedVin {
  year?: number;
  make?: string;
}

function decodeModelYear(
  vin: string,

  currentYear: number,
): number | undefined {
  const yearOffset = YEAR_CODES.indexOf(vin[YEAR_CODE_INDEX]);
  if (yearOffset === -1) return undefined;
  const earlierYear = FIRST_MODEL_YEAR + yearOffset;
  const laterYear = earlierYear + YEAR_CODES.length;
  if (laterYear > currentYear + 1) return earlierYear;
  if (!isLightVehicleVin(vin)) return undefined;
  return /[A-Z]/.test(vin[YEAR_CYCLE_INDEX]) ? laterYear : earlierYear;
}

/** Returns undefined unless the normalized `vin` is well formed. */
export function decodeVin(vin: string, currentYear: number): DecodedVin | undefined {
  if (findVinError(vin)) return undefined;
  return { year: decodeModelYear(vin, currentYear), make: findVinMake(vin) };
}

/** The letter rules out the 17-digit serial numbers on nearby labels. */
function isPlausibleVin(text: string): boolean {
  return !findVinError(text) && /[A-Z]/.test(text);
}

function isVerifiedVin(text: string): boolean {
  return isPlausibleVin(text) && !hasCheckDigitMismatch(text);
}

/** One substring in 11 passes the check digit by chance, so a known make is required too. */
function findEmbeddedVin(field: string): string | undefined {
  return Array.from(field, (_, start) => field.slice(start, start + VIN_LENGTH)).find(
    (text) => isVerifiedVin(text) && findVinMake(text) !== undefined,
  );
}

/** Finds the VIN in a barcode, which may add a leading "I" (for import) or other fields. */
export function extractVin(barcodeText: string): string | undefined {
  const fields = barcodeText
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .map((field) => field.replace(/^I/, ""));
  return (
    fields.find(isVerifiedVin) ??
    fields.map(findEmbeddedVin).find(Boolean) ??
    fields.find(isPlausibleVin)
  );
}
