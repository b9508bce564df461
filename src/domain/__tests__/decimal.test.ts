import { formatDecimal, formatPercent, parseDecimal, scaleInteger } from "../decimal";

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

describe("scaleInteger", () => {
  it.each([
    [5, 1, 2, 3],
    [-5, 1, 2, -3],
    [4, 1, 3, 1],
    [5, 1, 3, 2],
    [-1, 1, 3, 0],
  ])("rounds %i × %i / %i to %i", (value, numerator, denominator, expectedResult) => {
    expect(scaleInteger(value, numerator, denominator)).toBe(expectedResult);
  });

  it("is exact when the product exceeds the safe integers", () => {
    expect(scaleInteger(Number.MAX_SAFE_INTEGER - 1, 3, 6)).toBe(2 ** 52 - 1);
  });
});
