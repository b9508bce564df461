import { sumBy } from "@/utils/collections";
import {
  calculateGapPercent,
  generateDays,
  generateTypicalDays,
} from "@test/fixtures/route-samples";

import { orderStops } from "../route";

const ORIGIN = { lat: 0, lng: 0 };

function orderLongitudes(longitudes, origin = ORIGIN) {
  const stops = longitudes.map((lng) => ({ lat: 0, lng }));
  return orderStops(origin, stops).map(({ lng }) => lng);
}

describe("orderStops", () => {
  it("returns no stops for an empty day", () => {
    expect(orderStops(ORIGIN, [])).toEqual([]);
  });

  it("visits stops along a road from the nearest outward", () => {
    expect(orderLongitudes([0.3, 0.1, 0.2])).toEqual([0.1, 0.2, 0.3]);
  });

  it("starts at a farther stop when the nearest would force a long way back", () => {
    expect(orderLongitudes([0.1, 0.3, 0.6, -0.15])).toEqual([-0.15, 0.1, 0.3, 0.6]);
  });

  it("keeps stops with equal coordinates together", () => {
    expect(orderLongitudes([0.2, 0.1, 0.2, 0.1])).toEqual([0.1, 0.1, 0.2, 0.2]);
  });

  it("measures across the antimeridian", () => {
    expect(orderLongitudes([-179.8, 179.9, -179.9], { lat: 0, lng: 179.8 })).toEqual([
      179.9, -179.9, -179.8,
    ]);
  });

  it("returns each of 40 stops once", () => {
    const [{ origin, stops }] = generateDays(1, 40);

    const indexes = orderStops(origin, Object.freeze(stops)).map((stop) => stops.indexOf(stop));

    expect(indexes.sort((first, second) => first - second)).toEqual([...stops.keys()]);
  });

  it("averages within 0.5% of the shortest order on 1,000 random days of 5 to 12 stops", () => {
    const days = generateTypicalDays(1000);

    const meanGapPercent = sumBy(days, (day) => Math.abs(calculateGapPercent(day))) / days.length;

    expect(meanGapPercent).toBeLessThan(0.5);
  });
});
