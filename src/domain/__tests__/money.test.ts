import {
  formatMoney,
  formatMoneyInput,
  formatWholeDollars,
  multiplyCents,
  parseMoney,
} from "../money";

describe("parseMoney", () => {
  it.each([
    ["$1,250", 125000],
    ["110.7 $", 11070],
    [".5", 50],
    ["12,50", 1250],
    ["12.", 1200],
    [" $ 19.99 ", 1999],
    ["1,234,567.89", 123456789],
    ["1.250,50", 125050],
    ["-$45", -4500],
    ["(45.00)", -4500],
    ["-0", 0],
  ])("parses %j as %d cents", (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  it.each(["", "$", ".", "abc", "12abc", "1e3", "1.2.3", "1,2,3", "1$2", "1 2", "--5"])(
    "rejects %j",
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it("rejects a fraction of a cent", () => {
    expect(parseMoney("1.005")).toBeNull();
  });

  it("rejects an amount beyond the safe integer range", () => {
    expect(parseMoney("99999999999999999999")).toBeNull();
  });
});

describe("formatMoney", () => {
  it.each([
    [0, "$0.00"],
    [5, "$0.05"],
    [123456789, "$1,234,567.89"],
    [-4500, "-$45.00"],
  ])("formats %d cents as %s", (cents, expectedText) => {
    expect(formatMoney(cents)).toBe(expectedText);
  });
});

describe("formatWholeDollars", () => {
  it("rounds to the nearest dollar", () => {
    expect(formatWholeDollars(125050)).toBe("$1,251");
  });

  it("omits the sign of an amount that rounds to zero", () => {
    expect(formatWholeDollars(-20)).toBe("$0");
  });
});

describe("formatMoneyInput", () => {
  it("omits the symbol and grouping", () => {
    expect(formatMoneyInput(125000)).toBe("1250.00");
  });

  it.each([
    [0, "0.00"],
    [5, "0.05"],
    [-45, "-0.45"],
  ])("writes %i cents as %s", (cents, expectedText) => {
    expect(formatMoneyInput(cents)).toBe(expectedText);
  });
});

describe("multiplyCents", () => {
  it("rounds a half cent that binary floating point would round down", () => {
    expect(multiplyCents(100, "1.005")).toBe(101);
  });

  it("rounds a negative half cent away from zero", () => {
    expect(multiplyCents(-5, "0.5")).toBe(-3);
  });
});
