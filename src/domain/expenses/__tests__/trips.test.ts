import { STREET_POSITIONS } from "@dev/stand-ins/stand-in-location";

import { summarizeTripTrack } from "../trips";

it("ignores a cached fix from before the trip", () => {
  const start = "2027-01-08T17:00:00.000Z";
  const fixes = [
    {
      ...STREET_POSITIONS["92 Pine Ave"],
      accuracyMeters: 5,
      timestampMs: Date.parse(start) - 3_600_000,
    },
    { ...STREET_POSITIONS["418 Alder St"], accuracyMeters: 5, timestampMs: Date.parse(start) },
  ];

  expect(summarizeTripTrack(start, fixes).miles).toBe(0);
});
