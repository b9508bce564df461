import { parseProtocol, parseVoltage } from "../adapter-responses";
import { formatFreezeFrameSummary } from "../freeze-frame";
import { parseMonitorStatus } from "../monitors";
import { parseOdometerKilometers, parseSupportedPids, parseVin } from "../vehicle-information";

const CAN = { protocol: "can11" };

describe("parseProtocol", () => {
  it.each([
    ["A1", "legacy"],
    ["4", "legacy"],
    ["A8", "can11"],
    ["9", "can29"],
  ])("maps %s to %s", (number, expected) => {
    expect(parseProtocol(`${number}\r>`)).toBe(expected);
  });

  it("rejects the heavy-truck protocol", () => {
    expect(() => parseProtocol("AA\r>")).toThrow("not an OBD2 protocol");
  });
});

describe("parseMonitorStatus", () => {
  it("reports the light that only the second ECU requests", () => {
    const status = parseMonitorStatus("7E8 06 41 01 00 00 00 00\r7E9 06 41 01 83 00 00 00\r>", CAN);

    expect(status).toMatchObject({ checkEngineLightOn: true, storedCodeCount: 3 });
  });

  it("keeps a monitor incomplete until every ECU has completed it", () => {
    const status = parseMonitorStatus("7E8 06 41 01 00 04 00 00\r7E9 06 41 01 00 44 00 00\r>", CAN);

    expect(status.monitors).toEqual([{ name: "components", ready: false }]);
  });

  it("names the monitors of a diesel", () => {
    expect(parseMonitorStatus("7E8 06 41 01 00 08 48 40\r>", CAN).monitors).toEqual([
      { name: "boost_pressure", ready: true },
      { name: "particulate_filter", ready: false },
    ]);
  });
});

describe("vehicle information", () => {
  it("reads the voltage after an echo", () => {
    expect(parseVoltage("AT RV\r11.9V\r>")).toBe(11.9);
  });

  it("merges the supported parameters of all ECUs", () => {
    const response = "7E8 06 41 20 80 00 00 00\r7E9 06 41 20 00 00 00 01\r>";

    expect(parseSupportedPids(response, "20", CAN)).toEqual(["21", "40"]);
  });

  it("reads the odometer in tenths of a kilometer", () => {
    expect(parseOdometerKilometers("7E8 06 41 A6 00 0F 42 45\r>", CAN)).toBe(100000.5);
  });

  it("rejects a legacy VIN that lacks segments", () => {
    expect(() => parseVin("48 6B 10 49 02 01 00 00 00 31 40\r>", { protocol: "legacy" })).toThrow(
      "no valid VIN",
    );
  });
});

describe("formatFreezeFrameSummary", () => {
  it("converts the readings to US units", () => {
    const readings = [
      { pid: "05", value: 91 },
      { pid: "0C", value: 1840 },
      { pid: "0D", value: 61 },
    ];

    expect(formatFreezeFrameSummary({ troubleCode: "P0301", readings })).toBe(
      "Set at 1,840 rpm · 38 mph · coolant 196 °F",
    );
  });
});
