import { calculateLaborCents } from "../labor";

describe("calculateLaborCents", () => {
  it("charges half the rate for 30 minutes", () => {
    expect(calculateLaborCents(30, 9000)).toBe(4500);
  });

  it("does not round the hours before multiplying", () => {
    expect(calculateLaborCents(50, 9500)).toBe(7917);
  });
});
