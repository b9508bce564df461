import { calculateHealthScore } from "../health-score";

describe("calculateHealthScore", () => {
  it("is 100 with no overdue service and no active code", () => {
    expect(calculateHealthScore({ overdueServiceCount: 0, activeCodeCount: 0 })).toBe(100);
  });

  it("subtracts 10 per overdue service", () => {
    expect(calculateHealthScore({ overdueServiceCount: 2, activeCodeCount: 0 })).toBe(80);
  });

  it("subtracts 15 per active code", () => {
    expect(calculateHealthScore({ overdueServiceCount: 0, activeCodeCount: 2 })).toBe(70);
  });

  it("is never negative", () => {
    expect(calculateHealthScore({ overdueServiceCount: 5, activeCodeCount: 5 })).toBe(0);
  });
});
