import { assignField, suggestKind, suggestMapping } from "../column-mapping";

it.each([
  [
    "QuickBooks customers",
    "clients",
    {
      Customer: "name",
      "Phone Numbers": "phone",
      "Billing Address": "address",
      "Open Balance": undefined,
    },
  ],
  [
    "Google Contacts",
    "clients",
    {
      "First Name": "firstName",
      "Organization Name": "company",
      "E-mail 1 - Label": undefined,
      "E-mail 1 - Value": "email",
      "Phone 2 - Value": "phone",
      "Address 1 - Formatted": undefined,
      "Address 1 - Street": "address",
      "Address 1 - Region": "state",
    },
  ],
  [
    "Square customers",
    "clients",
    {
      "Reference ID": undefined,
      Surname: "lastName",
      "Street Address 1": "address",
      "Street Address 2": "addressLine2",
      Memo: "notes",
    },
  ],
  [
    "a shop program",
    "clients",
    {
      CUSTOMER_NAME: "name",
      "VIN #": "vin",
      "License Plate": "plate",
      "Unit No.": "unitNumber",
      "Odometer (km)": undefined,
    },
  ],
  [
    "QuickBooks products",
    "parts",
    {
      "Product/Service Name": "partName",
      SKU: "partNumber",
      "Sales Price / Rate": "unitPriceCents",
      "Purchase Cost": "unitCostCents",
      "Qty On Hand": "openingQty",
    },
  ],
  [
    "Square items",
    "parts",
    {
      "Item Name": "partName",
      "Default Vendor Name": "supplier",
      "Current Quantity Van 1": "openingQty",
      "Stock Alert Count Van 1": "reorderLevel",
    },
  ],
] as const)("maps the headers of %s", (_program, kind, fieldsByHeader) => {
  expect(suggestMapping(kind, Object.keys(fieldsByHeader))).toEqual(Object.values(fieldsByHeader));
});

it("recognizes a parts file that was opened from Clients", () => {
  expect(suggestKind("clients", ["Name", "SKU", "Price"])).toBe("parts");
});

it("moves a field to the column that it is assigned to", () => {
  expect(assignField(["name", undefined], 1, "name")).toEqual([undefined, "name"]);
});

it("lets several columns map to the notes", () => {
  expect(assignField(["notes", undefined], 1, "notes")).toEqual(["notes", "notes"]);
});
