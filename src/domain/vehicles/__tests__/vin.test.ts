import { findVinError, hasCheckDigitMismatch, normalizeVin } from "../vin";

describe("normalizeVin", () => {
  it("uppercases and removes spaces and hyphens", () => {
    expect(normalizeVin(" 1hgcm-82633 a004352\n")).toBe("1HGCM82633A004352");
  });
});

describe("findVinError", () => {
  it("accepts 17 valid characters", () => {
    expect(findVinError("1HGCM82633A004352")).toBeUndefined();
  });

  it.each([
    ["IHGCM82633A004352", "ambiguousLetter"],
    ["1HGCM82633AO04352", "ambiguousLetter"],
    ["1HGCM82633AQ04352", "ambiguousLetter"],
    ["1HGCM82633A00435*", "invalidCharacter"],
    ["1HGCM82633A00435", "invalidLength"],
    ["1HGCM82633A0043521", "invalidLength"],
  ])("rejects %s with %s", (vin, expectedError) => {
    expect(findVinError(vin)).toBe(expectedError);
  });
});

describe("hasCheckDigitMismatch", () => {
  it.each(["1HGCM82633A004352", "1M8GDM9AXKP042788"])("is false for the valid VIN %s", (vin) => {
    expect(hasCheckDigitMismatch(vin)).toBe(false);
  });

  it("is true when two characters are transposed", () => {
    expect(hasCheckDigitMismatch("1HGCM82633A004325")).toBe(true);
  });

  it("is false for an incomplete VIN", () => {
    expect(hasCheckDigitMismatch("1HGCM8263")).toBe(false);
  });
});
