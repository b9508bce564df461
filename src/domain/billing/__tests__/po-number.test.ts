import { formatPoNumber } from "../po-number";

it.each([
  ["7781", "PO 7781"],
  ["PO-7781", "PO-7781"],
  ["PORT-12", "PO PORT-12"],
])("labels the PO number %s as %s", (poNumber, expectedText) => {
  expect(formatPoNumber(poNumber)).toBe(expectedText);
});
