import { parseMonitorStatus } from "../monitors";

const CAN_FORMAT = { protocol: "can11" } as const;

describe("parseMonitorStatus", () => {
  it("reports the light that only the second ECU requests", () => {
    const status = parseMonitorStatus(
      "7E8 06 41 01 00 00 00 00\r7E9 06 41 01 83 00 00 00\r>",
      CAN_FORMAT,
    );

    expect(status).toMatchObject({ checkEngineLightOn: true, storedCodeCount: 3 });
  });

  it("keeps a monitor incomplete until every ECU has completed it", () => {
    const status = parseMonitorStatus(
      "7E8 06 41 01 00 04 00 00\r7E9 06 41 01 00 44 00 00\r>",
      CAN_FORMAT,
    );

    expect(status.monitors).toEqual([{ name: "components", ready: false }]);
  });

  it("names the monitors of a diesel", () => {
    expect(parseMonitorStatus("7E8 06 41 01 00 08 48 40\r>", CAN_FORMAT).monitors).toEqual([
      { name: "boost_pressure", ready: true },
      { name: "particulate_filter", ready: false },
    ]);
  });
});
