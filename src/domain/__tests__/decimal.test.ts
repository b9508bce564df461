import { formatDecimal, formatPercent, parseDecimal } from "../decimal";

describe("parseDecimal", () => {
  it.each([
    ["1.50", "1.5"],
    ["1,5", "1.5"],
    ["0,585", "0.585"],
    ["1,250", "1250"],
    ["007", "7"],
    ["-.25", "-0.25"],
    ["0.0000001", "0.0000001"],
  ])("parses %j as %j", (text, expectedDecimal) => {
    expect(parseDecimal(text)).toBe(expectedDecimal);
  });

  it.each(["", "-", ",", "1/2", "Infinity", "0x10"])("rejects %j", (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe("formatDecimal", () => {
  it("groups only the integer digits", () => {
    expect(formatDecimal("61204.1234")).toBe("61,204.1234");
  });
});

describe("formatPercent", () => {
  it("drops trailing zeros", () => {
    expect(formatPercent("8.250")).toBe("8.25%");
  });
});
