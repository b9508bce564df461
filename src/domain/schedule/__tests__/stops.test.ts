import { toInstant } from "@/domain/dates";

import {
  calculateRouteMiles,
  findTimeConflict,
  formatRouteMiles,
  planRoute,
  sortStops,
} from "../stops";

const ORIGIN = { lat: 0, lng: 0 };

/** A stop on the equator, where 0.1 degrees of longitude are 6.91 miles. */
function buildStop(id, lng, overrides = {}) {
  return {
    id,
    start: toInstant("2027-01-08", "09:00"),
    status: "scheduled" as const,
    coordinates: lng === undefined ? undefined : { lat: 0, lng },
    ...overrides,
  };
}

describe("planRoute", () => {
  const far = buildStop("far", 0.2);
  const near = buildStop("near", 0.1);

  it("reports the distance saved from the origin", () => {
    expect(planRoute([far, near], ORIGIN).savedMiles).toBeCloseTo(6.91, 2);
  });

  it("keeps an order that is as short as the best", () => {
    expect(planRoute([near, far], ORIGIN)).toEqual({ stopIds: ["near", "far"], savedMiles: 0 });
  });

  it("puts done stops first, then those in progress", () => {
    const active = buildStop("active", 0.8, { status: "in_progress" });
    const done = buildStop("done", 0.9, { status: "completed" });

    expect(planRoute([far, active, near, done], ORIGIN).stopIds).toEqual([
      "done",
      "active",
      "near",
      "far",
    ]);
  });

  it("lists a stop without coordinates last", () => {
    const stops = [buildStop("unknown", undefined), far, near];

    expect(planRoute(stops, ORIGIN).stopIds).toEqual(["near", "far", "unknown"]);
  });

  it("starts from the last started stop without a position", () => {
    const done = buildStop("done", 0.3, { status: "completed" });

    expect(planRoute([done, near, far]).stopIds).toEqual(["done", "far", "near"]);
  });

  it("starts from the first stop without a position or a started stop", () => {
    expect(planRoute([buildStop("first", 0), far, near]).stopIds).toEqual(["first", "near", "far"]);
  });
});

describe("sortStops", () => {
  it("skips ids that left the day and appends new stops", () => {
    const stops = sortStops([{ id: "new" }, { id: "a" }, { id: "b" }], ["b", "removed", "a"]);

    expect(stops.map(({ id }) => id)).toEqual(["b", "a", "new"]);
  });
});

describe("findTimeConflict", () => {
  const morning = buildStop("morning", 0);
  const afternoon = buildStop("afternoon", 0, { start: toInstant("2027-01-08", "15:00") });

  it("finds a preceding stop that is booked later", () => {
    expect(findTimeConflict([afternoon, morning], morning)).toBe(afternoon);
  });

  it("accepts stops that are booked at the same time", () => {
    expect(findTimeConflict([buildStop("other", 0), morning], morning)).toBeUndefined();
  });

  it("ignores a preceding stop that is done", () => {
    const done = buildStop("done", 0, { start: afternoon.start, status: "completed" });

    expect(findTimeConflict([done, morning], morning)).toBeUndefined();
  });
});

describe("route distance", () => {
  it("skips a stop without coordinates", () => {
    const stops = [buildStop("a", 0), buildStop("b", undefined), buildStop("c", 0.1)];

    expect(calculateRouteMiles(stops)).toBeCloseTo(6.91, 2);
  });

  it.each([
    [4.24, "4.2 mi"],
    [26.6, "27 mi"],
  ])("formats %d miles as %s", (miles, expectedText) => {
    expect(formatRouteMiles(miles)).toBe(expectedText);
  });
});
