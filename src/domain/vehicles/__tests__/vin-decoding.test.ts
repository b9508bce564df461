import { decodeVin, extractVin } from "../vin-decoding";
import { VIN_MAKES } from "../vin-makes";

const CURRENT_YEAR = 2027;
const VIN = "1HGCM82633A004352";

describe("decodeVin", () => {
  it.each([
    [VIN, 2003, "Honda"],
    ["1FTFW1ETXEFA00142", 2014, "Ford"],
    ["1FTEF15N1ENA00142", 1984, "Ford"],
    ["1C4RJFBG5KC123456", 2019, "Jeep"],
    ["1C4RDJDG5KC123456", 2019, "Dodge"],
    ["1FUJA6CK57LX12345", 2007, "Freightliner"],
  ])("decodes %s as a %i %s", (vin, year, make) => {
    expect(decodeVin(vin, CURRENT_YEAR)).toEqual({ year, make });
  });

  it("returns no make for a prefix that two makes share", () => {
    expect(decodeVin("JN8AZ2NE5K9123456", CURRENT_YEAR).make).toBeUndefined();
  });

  it("decodes the year of a light vehicle whose make is ambiguous", () => {
    expect(decodeVin("JN8AZ2NE5K9123456", CURRENT_YEAR).year).toBe(2019);
  });

  it("returns no year for a heavy truck whose code fits both cycles", () => {
    expect(decodeVin("JALC4W163J7001234", CURRENT_YEAR)).toEqual({ make: "Isuzu" });
  });

  it("returns no year for a character that is not a year code", () => {
    expect(decodeVin("1HGCM82630A004352", CURRENT_YEAR).year).toBeUndefined();
  });

  it("returns undefined for an incomplete VIN", () => {
    expect(decodeVin("1HGCM82633A", CURRENT_YEAR)).toBeUndefined();
  });
});

describe("VIN_MAKES", () => {
  it("has no prefix that starts with another", () => {
    const overlaps = VIN_MAKES.filter((make) =>
      VIN_MAKES.some((other) => other !== make && make.prefix.startsWith(other.prefix)),
    );

    expect(overlaps).toEqual([]);
  });
});

describe("extractVin", () => {
  it.each([
    ["alone", VIN],
    ["in lower case", VIN.toLowerCase()],
    ["after an import marker", `I${VIN}`],
    ["between Code 39 delimiters", `*${VIN}*`],
    ["among delimited fields", `PARTNUMBER1234567,${VIN},NH623M,2003`],
    ["joined to other fields", `VIN${VIN}NH623M`],
    ["in a URL", `https://example.com/sticker?vin=${VIN}&lang=en`],
  ])("finds a VIN %s", (_description, barcodeText) => {
    expect(extractVin(barcodeText)).toBe(VIN);
  });

  it("keeps a VIN whose check digit is wrong", () => {
    expect(extractVin("1HGCM82633A004325")).toBe("1HGCM82633A004325");
  });

  it.each(["", "225/65R17", "11111111111111111", "A1B2C3D4E5F6G7H8J9K1L2M3"])(
    "finds no VIN in %j",
    (barcodeText) => {
      expect(extractVin(barcodeText)).toBeUndefined();
    },
  );
});
