import type { ImportKind } from "@/domain/entities";

export interface FieldDefinition {
  label: string;
  /** Comma-separated headers that other programs give the field, the most specific first. */
  aliases: string;
  /** Whether several columns may map to the field. */
  isRepeatable?: boolean;
  isNumeric?: boolean;
}

const CLIENT_FIELDS = {
  name: {
    label: "Name",
    aliases:
      "full name, customer full name, customer name, client name, name, contact name, display name, customer display name, customer, client, owner, owner name, primary contact, contact",
  },
  firstName: {
    label: "First name",
    aliases: "first name, given name, customer first name, first, fname",
  },
  lastName: {
    label: "Last name",
    aliases: "last name, family name, surname, customer last name, last, lname",
  },
  company: {
    label: "Company",
    aliases: "company, company name, business name, business, organization, organization name",
  },
  clientType: { label: "Client type", aliases: "client type, customer type, type" },
  phone: {
    label: "Phone",
    aliases:
      "phone, phone number, phone numbers, phone value, mobile, mobile phone, mobile number, cell, cell phone, main phone, primary phone, home phone, work phone, business phone, alt phone, customer phone, telephone, tel",
    isRepeatable: true,
  },
  email: {
    label: "E-mail",
    aliases: "email, email address, email value, main email, primary email, customer email",
    isRepeatable: true,
  },
  address: {
    label: "Address",
    aliases:
      "street, street address, address street, billing street, home street, address line, billing address line, address, billing address, service address, mailing address, address formatted",
  },
  addressLine2: {
    label: "Address line 2",
    aliases:
      "address 2, address line 2, street 2, street address 2, billing address line 2, address extended address, apt, suite",
  },
  city: { label: "City", aliases: "city, billing city, address city, home city, town" },
  state: {
    label: "State",
    aliases: "state, billing state, address region, home state, state province, province",
  },
  postalCode: {
    label: "ZIP code",
    aliases:
      "zip, zip code, postal code, billing zip, billing postal code, address postal code, home postal code, zip postal code",
  },
  taxExempt: { label: "Tax-exempt", aliases: "tax exempt, is tax exempt, exempt" },
  taxId: { label: "Tax ID", aliases: "tax id, tax exempt number, resale number, ein" },
  paymentTermsDays: { label: "Days to pay", aliases: "days to pay, payment terms, terms" },
  poNumber: { label: "PO number", aliases: "po number" },
  vehicle: {
    label: "Year, make and model",
    aliases: "year make model, ymm, vehicle, vehicle description, car",
  },
  year: { label: "Year", aliases: "year, vehicle year, model year, yr" },
  make: { label: "Make", aliases: "make, vehicle make" },
  model: { label: "Model", aliases: "model, vehicle model" },
  vin: { label: "VIN", aliases: "vin, vin number, vehicle vin" },
  plate: {
    label: "Plate",
    aliases: "plate, license plate, plate number, license plate number, license, tag",
  },
  engine: { label: "Engine", aliases: "engine, engine size" },
  unitNumber: { label: "Unit number", aliases: "unit number, fleet number, unit" },
  odometer: {
    label: "Odometer",
    aliases: "odometer, mileage, current mileage, last mileage, miles, mileage in",
    isNumeric: true,
  },
  vehicleNotes: {
    label: "Vehicle notes",
    aliases: "vehicle notes, vehicle note",
    isRepeatable: true,
  },
} satisfies Record<string, FieldDefinition>;

const PART_FIELDS = {
  partName: {
    label: "Part name",
    aliases:
      "part name, item name, product name, product service name, product service, name, part description, item description, description, sales description, item, part, product",
  },
  partNumber: {
    label: "Part number",
    aliases:
      "part number, sku, item number, mpn, manufacturer part number, mfr part number, product code, item code, pn",
  },
  unitCostCents: {
    label: "Cost",
    aliases:
      "unit cost, cost, purchase cost, default unit cost, cost each, cost price, purchase price, our cost, my cost, average cost, avg cost",
    isNumeric: true,
  },
  unitPriceCents: {
    label: "Price",
    aliases:
      "unit price, price, sales price, sales price rate, sale price, selling price, sell price, retail price, retail, list price, list, rate",
    isNumeric: true,
  },
  openingQty: {
    label: "In stock",
    aliases:
      "in stock, quantity on hand, on hand, quantity in stock, current quantity, quantity, qoh, stock, count",
    isNumeric: true,
  },
  reorderLevel: {
    label: "Reorder level",
    aliases:
      "reorder level, reorder point, reorder pt, reorder at, reorder, stock alert count, min quantity, min stock, minimum, min",
    isNumeric: true,
  },
  unit: { label: "Unit", aliases: "unit, unit of measure, uom, um" },
  supplier: {
    label: "Supplier",
    aliases: "supplier, supplier name, vendor, vendor name, preferred vendor, default vendor name",
  },
} satisfies Record<string, FieldDefinition>;

export type ImportField = keyof typeof CLIENT_FIELDS | keyof typeof PART_FIELDS | "notes";

export const FIELD_DEFINITIONS: Record<ImportField, FieldDefinition> = {
  ...CLIENT_FIELDS,
  ...PART_FIELDS,
  notes: {
    label: "Notes",
    aliases: "notes, note, customer notes, memo, comments, comment, remarks",
    isRepeatable: true,
  },
};

export function isImportField(key: PropertyKey): key is ImportField {
  return key in FIELD_DEFINITIONS;
}

export const FIELDS_BY_KIND: Record<ImportKind, ImportField[]> = {
  clients: [...Object.keys(CLIENT_FIELDS).filter(isImportField), "notes"],
  parts: [...Object.keys(PART_FIELDS).filter(isImportField), "notes"],
};
