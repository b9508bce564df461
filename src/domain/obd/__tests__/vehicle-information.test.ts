import { parseOdometerKilometers, parseSupportedPids, parseVin } from "../vehicle-information";

const CAN_FORMAT = { protocol: "can11" } as const;

it("merges the supported parameters of all ECUs", () => {
  const response = "7E8 06 41 20 80 00 00 00\r7E9 06 41 20 00 00 00 01\r>";

  expect(parseSupportedPids(response, "20", CAN_FORMAT)).toEqual(["21", "40"]);
});

it("reads the odometer in tenths of a kilometer", () => {
  expect(parseOdometerKilometers("7E8 06 41 A6 00 0F 42 45\r>", CAN_FORMAT)).toBe(100000.5);
});

it("rejects a legacy VIN that lacks segments", () => {
  expect(() => parseVin("48 6B 10 49 02 01 00 00 00 31 40\r>", { protocol: "legacy" })).toThrow(
    "no valid VIN",
  );
});
