import fc from "fast-check";

import { addDays, toInstant } from "@/domain/dates";
import { getTimeZoneFixture } from "@test/fixtures/time-zone-fixtures";

import { createVisitInterval } from "../calendar";
import { calculateDayLayout, getInitialMinute } from "../calendar-layout";
import { calculateEnd } from "../time-entries";

const DATE = "2027-01-08";
const NEXT_DATE = addDays(DATE, 1);
const { shortDate, longDate } = getTimeZoneFixture();

function buildInterval(time: string, minutes: number, date = DATE) {
  return createVisitInterval(toInstant(date, time), minutes);
}

describe("calculateDayLayout", () => {
  it("gives back-to-back visits the full width", () => {
    const visits = [buildInterval("09:00", 60), buildInterval("10:00", 60)];

    expect(calculateDayLayout(visits, DATE)).toMatchObject([
      { startMinute: 540, endMinute: 600, columnCount: 1, hasOverlap: false },
      { startMinute: 600, endMinute: 660, columnCount: 1, hasOverlap: false },
    ]);
  });

  it("puts overlapping visits side by side", () => {
    const visits = [buildInterval("09:00", 60), buildInterval("09:00", 60)];

    expect(calculateDayLayout(visits, DATE)).toMatchObject([
      { columnIndex: 0, columnCount: 2 },
      { columnIndex: 1, columnCount: 2 },
    ]);
  });

  it("flags overlapping visits", () => {
    const visits = [buildInterval("09:00", 60), buildInterval("09:00", 60)];

    expect(calculateDayLayout(visits, DATE).map((block) => block.hasOverlap)).toEqual([true, true]);
  });

  it("reuses a column once its visit has ended", () => {
    const visits = ["09:00", "09:30", "10:00"].map((time) => buildInterval(time, 60));

    expect(calculateDayLayout(visits, DATE).map((block) => block.columnIndex)).toEqual([0, 1, 0]);
  });

  it("does not flag short visits that only their minimum height puts side by side", () => {
    const visits = [buildInterval("09:00", 10), buildInterval("09:15", 10)];

    expect(calculateDayLayout(visits, DATE)[1]).toMatchObject({
      columnIndex: 1,
      hasOverlap: false,
    });
  });

  it.each([
    { date: DATE, startMinute: 1380, endMinute: 1440 },
    { date: NEXT_DATE, startMinute: 0, endMinute: 120 },
  ])("clips a visit over midnight to $date", ({ date, ...expectedBlock }) => {
    expect(calculateDayLayout([buildInterval("23:00", 180)], date)).toMatchObject([expectedBlock]);
  });

  it("omits a visit that ends at the day's first instant", () => {
    expect(calculateDayLayout([buildInterval("23:00", 60)], NEXT_DATE)).toEqual([]);
  });

  it.each([shortDate, longDate])("aligns 9:00 with its label on daylight saving day %s", (date) => {
    expect(calculateDayLayout([buildInterval("09:00", 60, date)], date)).toMatchObject([
      { startMinute: 540, endMinute: 600 },
    ]);
  });

  it.each([
    [shortDate, 300],
    [longDate, 180],
  ])("ends a visit that spans the clock change on %s at minute %d", (date, endMinute) => {
    expect(calculateDayLayout([buildInterval("00:00", 240, date)], date)).toMatchObject([
      { endMinute },
    ]);
  });

  it("never lets two blocks intersect", () => {
    const intervalArbitrary = fc
      .tuple(fc.integer({ min: -200, max: 1500 }), fc.integer({ min: 1, max: 400 }))
      .map(([offset, minutes]) =>
        createVisitInterval(calculateEnd(toInstant(DATE), offset), minutes),
      );

    fc.assert(
      fc.property(fc.array(intervalArbitrary), (visits) => {
        const blocks = calculateDayLayout(visits, DATE);
        const intersectingBlocks = blocks.filter((block, index) =>
          blocks
            .slice(index + 1)
            .filter((later) => later.startMinute < block.endMinute)
            .some(
              (later) =>
                later.columnIndex === block.columnIndex || later.columnCount !== block.columnCount,
            ),
        );
        expect(intersectingBlocks).toEqual([]);
      }),
      { seed: 20270108 },
    );
  });
});

describe("getInitialMinute", () => {
  const now = toInstant(DATE, "10:05");

  it("prefers the day's first visit to one that began the night before", () => {
    const visits = [buildInterval("23:00", 180), buildInterval("09:00", 60, NEXT_DATE)];

    expect(getInitialMinute(visits, [NEXT_DATE], now)).toBe(540);
  });

  it("is the current time if today is empty", () => {
    expect(getInitialMinute([], [DATE], now)).toBe(605);
  });

  it("is the start of the workday on any other empty day", () => {
    expect(getInitialMinute([], [NEXT_DATE], now)).toBe(480);
  });
});
