import { formatFreezeFrameSummary } from "../freeze-frame";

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
