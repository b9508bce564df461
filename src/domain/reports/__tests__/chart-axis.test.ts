import { calculateAxisStepCents, formatAxisAmount } from "../chart-axis";

describe("the chart axis", () => {
  it.each([
    [0, "$20"],
    [118000, "$1.2k"],
    [190000, "$2k"],
    [123456789, "$1.6M"],
  ])("ends above %i cents at %s", (maxCents, expected) => {
    expect(formatAxisAmount(2 * calculateAxisStepCents(maxCents, 2))).toBe(expected);
  });
});
