import type { ClientInput } from "@/domain/clients/clients";
import type { ClientType } from "@/domain/entities";
import type { VehicleInput } from "@/domain/vehicles/vehicles";
import { type ClientFormValues, clientSchema } from "@/schemas/client-schema";
import { MAX_MODEL_YEAR, vehicleSchema } from "@/schemas/vehicle-schema";

import { parseBoolean } from "./cell-values";
import type { ImportField } from "./import-fields";
import {
  describeProblem,
  formatLabeledCell,
  getNotes,
  getNumberText,
  getText,
  listCells,
  type MappedCell,
  type MappedRow,
  type ParsedRow,
} from "./mapped-rows";
import { parseWithNotesFallback } from "./notes-fallback";

const VEHICLE_FIELDS: ImportField[] = [
  "vehicle",
  "year",
  "make",
  "model",
  "vin",
  "plate",
  "engine",
  "unitNumber",
  "odometer",
  "vehicleNotes",
];
const VEHICLE_NAME_PATTERN =
  /^(\d{4}|['‘’]?\d{2})\s+(land rover|alfa romeo|aston martin|mercedes benz|rolls royce|\S+)\s+(.+)$/i;
/** Google Contacts joins values with ":::", and QuickBooks writes "Phone: … Mobile: …". */
const CONTACT_SEPARATOR_PATTERN = /:::|\n|[;,]\s+(?!ext|x\d)|\s\/\s|\b(?:phone|mobile|fax):/i;

function isVehicleCell({ field }: MappedCell): boolean {
  return VEHICLE_FIELDS.includes(field);
}

export function hasVehicle({ cells }: MappedRow): boolean {
  return cells.some(isVehicleCell);
}

export function hasOnlyVehicle({ cells }: MappedRow): boolean {
  return cells.length > 0 && cells.every(isVehicleCell);
}

function joinFilled(texts: string[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function getClientName(row: MappedRow): string {
  const personName = joinFilled([getText(row, "firstName"), getText(row, "lastName")], " ");
  const [name, lastName] = [getText(row, "name"), getText(row, "lastName")];
  // Beside a last name alone, a "Name" column holds the first name.
  const isFirstName = personName === lastName && !name.includes(lastName);
  return (
    (isFirstName ? joinFilled([name, lastName], " ") : name) ||
    personName ||
    getText(row, "company")
  );
}

export function getRowTitle(row: MappedRow): string {
  return hasOnlyVehicle(row) ? "Vehicle only" : getClientName(row);
}

function getClientType(row: MappedRow): ClientType {
  const typeText = getText(row, "clientType");
  if (/individual|person|residential|retail/i.test(typeText)) return "individual";
  const isCommercial = /commercial|business|company|fleet/i.test(typeText);
  return isCommercial || getText(row, "company") ? "commercial" : "individual";
}

function getAddress(row: MappedRow): string {
  // A spreadsheet drops the leading zero of a ZIP code such as 02134.
  const postalCode = getText(row, "postalCode").replace(/^\d{4}$/, "0$&");
  const region = joinFilled([getText(row, "state"), postalCode], " ");
  const streetLines = getText(row, "address").split(/\s*\n\s*/);
  return joinFilled(
    [...streetLines, getText(row, "addressLine2"), getText(row, "city"), region],
    ", ",
  );
}

function listContacts(row: MappedRow, field: "phone" | "email"): MappedCell[] {
  return listCells(row, field)
    .flatMap((cell) =>
      cell.text.split(CONTACT_SEPARATOR_PATTERN).map((text) => ({ ...cell, text: text.trim() })),
    )
    .filter(({ text }) => text !== "");
}

function findExemptionProblem(row: MappedRow): string | undefined {
  const isExempt = parseBoolean(getText(row, "taxExempt"));
  if (isExempt === undefined)
    return describeProblem(row, "taxExempt", "Write Yes or No. Added as taxable.");
  return isExempt && !getText(row, "taxId")
    ? "A tax-exempt client needs a tax ID. Added as taxable."
    : undefined;
}

/** Validates a row as the client form would. Further phones and e-mails go into the notes. */
export function parseClient(row: MappedRow): ParsedRow<ClientInput> {
  const phones = listContacts(row, "phone");
  const emails = listContacts(row, "email");
  const otherContacts = [...phones.slice(1), ...emails.slice(1)].map(formatLabeledCell);
  const exemptionProblem = findExemptionProblem(row);
  const values: ClientFormValues = {
    name: getClientName(row),
    type: getClientType(row),
    company: getText(row, "company"),
    phone: phones.at(0)?.text ?? "",
    email: emails.at(0)?.text ?? "",
    address: getAddress(row),
    taxExempt: !exemptionProblem && parseBoolean(getText(row, "taxExempt")) === true,
    taxId: getText(row, "taxId"),
    paymentTermsDays: getText(row, "paymentTermsDays")
      .replace(/^net|days$/gi, "")
      .replace(/^due (up)?on receipt$/i, "0"),
    poNumber: getText(row, "poNumber"),
    notes: joinFilled([getNotes(row, "notes"), ...otherContacts], "\n"),
  };
  const { data, problems } = parseWithNotesFallback(row, clientSchema, values, [
    "phone",
    "email",
    "paymentTermsDays",
    "poNumber",
  ]);
  return {
    row,
    data,
    problems: data && exemptionProblem ? [...problems, exemptionProblem] : problems,
  };
}

/** Expands a two-digit year, such as "98" or "'05", to the latest model year that ends in it. */
function expandModelYear(text: string): string {
  return text.replace(/^['‘’]?(\d{2})$/, (_match, digits) =>
    String(MAX_MODEL_YEAR - ((MAX_MODEL_YEAR - Number(digits)) % 100)),
  );
}

/** Accepts thousands written with a "k", such as "61k". */
function getOdometerText(row: MappedRow): string {
  return getNumberText(row, "odometer").replace(/^(\d{1,3})\s*k$/i, "$1,000");
}

/** Validates a row as the vehicle form would. */
export function parseVehicle(row: MappedRow): ParsedRow<VehicleInput> {
  const [, year = "", make = "", model = ""] =
    VEHICLE_NAME_PATTERN.exec(getText(row, "vehicle")) ?? [];
  const values = {
    year: expandModelYear(getText(row, "year") || year),
    make: getText(row, "make") || make,
    model: getText(row, "model") || model,
    vin: getText(row, "vin"),
    plate: getText(row, "plate"),
    engine: getText(row, "engine"),
    unitNumber: getText(row, "unitNumber"),
    odometer: getOdometerText(row),
    notes: getNotes(row, "vehicleNotes"),
  };
  const { data, problems } = parseWithNotesFallback(row, vehicleSchema, values, [
    "vin",
    "plate",
    "engine",
    "unitNumber",
    "odometer",
  ]);
  return { row, data, problems: data ? problems : ["The vehicle is left out.", ...problems] };
}
