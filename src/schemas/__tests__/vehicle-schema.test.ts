import { buildVehicle } from "@test/builders/vehicles";

import { toVehicleFormValues, vehicleSchema } from "../vehicle-schema";

function parseVehicle(overrides) {
  return vehicleSchema.safeParse({ ...toVehicleFormValues(buildVehicle()), ...overrides });
}

describe("vehicleSchema", () => {
  it.each([
    ["vin", " 1hgcm82633a004352", "1HGCM82633A004352"],
    ["vin", "", undefined],
    ["plate", "8kjt204", "8KJT204"],
    ["odometer", "61,204", 61204],
    ["odometer", "", 0],
  ])("parses %s %j as %j", (field, text, expected) => {
    expect(parseVehicle({ [field]: text }).data[field]).toBe(expected);
  });

  it.each([
    ["vin", "1HGCM82633A00435", "A VIN has 17 characters. This one has 16."],
    ["vin", "1hgcm82633aoo4352", "A VIN never has the letters I, O or Q. Check for a 1 or a 0."],
    ["year", "", "Enter the year."],
    ["year", "19", expect.stringContaining("from 1900")],
    ["odometer", "12.5", "Enter a whole number."],
  ])("rejects %s %j", (field, text, message) => {
    expect(parseVehicle({ [field]: text }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });
});
