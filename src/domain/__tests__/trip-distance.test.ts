import { METERS_PER_MILE } from "../coordinates";
import { type LocationFix, summarizeTrack } from "../trip-distance";

const METERS_PER_DEGREE = 111_195;

type Point = [eastMeters: number, northMeters: number];

/** Five miles, with seven right-angle turns. */
const CITY_ROUTE: Point[] = [
  [0, 0],
  [800, 0],
  [800, 1200],
  [2000, 1200],
  [2000, 1600],
  [3500, 1600],
  [3500, 3600],
  [4200, 3600],
  [4200, 3846.72],
];

function buildFix([eastMeters, northMeters]: Point, seconds: number, accuracyMeters = 5) {
  return {
    lat: 40 + northMeters / METERS_PER_DEGREE,
    lng: -100 + eastMeters / (METERS_PER_DEGREE * Math.cos((40 * Math.PI) / 180)),
    accuracyMeters,
    timestampMs: seconds * 1000,
  };
}

function buildDrive(route: Point[], { metersPerSecond = 13, startSeconds = 0 } = {}) {
  const points = route.slice(1).flatMap(([endEast, endNorth], legIndex) => {
    const [east, north] = route[legIndex];
    const fixCount = Math.ceil(Math.hypot(endEast - east, endNorth - north) / metersPerSecond / 2);
    return Array.from({ length: fixCount }, (_, index): Point => {
      const fraction = (index + 1) / fixCount;
      return [east + (endEast - east) * fraction, north + (endNorth - north) * fraction];
    });
  });
  return [route[0], ...points].map((point, index) => buildFix(point, startSeconds + index * 2));
}

function buildStop(point: Point, startSeconds: number, durationSeconds: number) {
  return Array.from({ length: durationSeconds / 2 }, (_, index) =>
    buildFix(point, startSeconds + index * 2),
  );
}

/** Adds seeded Gaussian noise that is within `accuracyMeters` 68% of the time. */
function addNoise(fixes: LocationFix[], accuracyMeters: number) {
  let state = 20270108;
  const getRandom = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return fixes.map((fix) => {
    const radius = (accuracyMeters / 1.51) * Math.sqrt(-2 * Math.log(getRandom()));
    const angle = 2 * Math.PI * getRandom();
    const offset = buildFix([radius * Math.cos(angle), radius * Math.sin(angle)], 0);
    return {
      ...fix,
      lat: fix.lat + offset.lat - 40,
      lng: fix.lng + offset.lng + 100,
      accuracyMeters,
    };
  });
}

function calculateTripMiles(fixes: LocationFix[]) {
  return summarizeTrack(fixes).miles;
}

function getErrorPercent(fixes: LocationFix[], expectedMiles: number) {
  return Math.abs(calculateTripMiles(fixes) / expectedMiles - 1) * 100;
}

it("ignores a fix at (0, 0)", () => {
  const fixes = [
    { lat: 40, lng: -100, accuracyMeters: 5, timestampMs: 0 },
    { lat: 0, lng: 0, accuracyMeters: 5, timestampMs: 30_000 },
    { lat: 40.01, lng: -100, accuracyMeters: 5, timestampMs: 60_000 },
  ];

  expect(calculateTripMiles(fixes)).toBe(0.69);
});

it("counts nothing for an hour of 22 m jumps at 30 m accuracy", () => {
  const fixes = Array.from({ length: 720 }, (_, index) =>
    buildFix([0, (index % 2) * 22], index * 5, 30),
  );

  expect(calculateTripMiles(fixes)).toBe(0);
});

it("measures the track of a round trip, not the distance between its ends", () => {
  const fixes = buildDrive([
    [0, 0],
    [0, 2 * METERS_PER_MILE],
    [0, 0],
  ]);

  expect(calculateTripMiles(fixes)).toBe(4);
});

it.each([0, 1])("measures a track of %i fixes as zero", (fixCount) => {
  expect(calculateTripMiles(buildDrive(CITY_ROUTE).slice(0, fixCount))).toBe(0);
});

it.each([
  { accuracyMeters: 5, maxErrorPercent: 2 },
  { accuracyMeters: 15, maxErrorPercent: 2 },
  { accuracyMeters: 30, maxErrorPercent: 3 },
])(
  "is within $maxErrorPercent percent on a city drive at $accuracyMeters m accuracy",
  ({ accuracyMeters, maxErrorPercent }) => {
    const fixes = addNoise(buildDrive(CITY_ROUTE), accuracyMeters);

    expect(getErrorPercent(fixes, 5)).toBeLessThan(maxErrorPercent);
  },
);

it("accumulates traffic that moves less per fix than the noise", () => {
  const fixes = addNoise(buildDrive(CITY_ROUTE, { metersPerSecond: 1 }), 10);

  expect(getErrorPercent(fixes, 5)).toBeLessThan(2);
});

it("starts at the first correct fix when the first one is miles away", () => {
  const drive = buildDrive(CITY_ROUTE, { startSeconds: 2 });

  expect(summarizeTrack([buildFix([-5000, 0], 0, 20), ...drive])).toEqual(summarizeTrack(drive));
});

it("ignores a long burst of wrong fixes", () => {
  const fixes = buildDrive([
    [0, 0],
    [0, 5 * METERS_PER_MILE],
  ]).map((fix, index) => (index >= 100 && index < 150 ? { ...fix, lng: fix.lng + 1 } : fix));

  expect(calculateTripMiles(fixes)).toBe(5);
});

it("ignores a wrong fix that follows a long gap", () => {
  const fixes = [
    ...buildDrive([
      [0, 0],
      [0, METERS_PER_MILE],
    ]),
    buildFix([2000, METERS_PER_MILE], 3598),
    ...buildDrive(
      [
        [0, METERS_PER_MILE],
        [0, 0],
      ],
      { startSeconds: 3600 },
    ),
  ];

  expect(calculateTripMiles(fixes)).toBe(2);
});

it("bridges a tunnel, in which only cell tower fixes arrive", () => {
  const fixes = buildDrive([
    [0, 0],
    [0, 5 * METERS_PER_MILE],
  ]).map((fix, index) =>
    index >= 100 && index < 200 ? { ...fix, lng: fix.lng + 0.01, accuracyMeters: 1400 } : fix,
  );

  expect(calculateTripMiles(fixes)).toBe(5);
});

it("adds less than a tenth of a mile for three hours parked after a drive", () => {
  const drive = buildDrive([
    [0, 0],
    [0, METERS_PER_MILE],
  ]);
  const stop = addNoise(buildStop([0, METERS_PER_MILE], 200, 3 * 3600), 15);

  expect(calculateTripMiles([...drive, ...stop])).toBeLessThan(1.1);
});

it("accepts fixes that are repeated and out of order", () => {
  const drive = buildDrive(CITY_ROUTE);

  expect(calculateTripMiles([...drive, ...drive].reverse())).toBe(calculateTripMiles(drive));
});

it.each([{ lat: NaN }, { lng: 400 }, { accuracyMeters: -1 }])("ignores a fix with %o", (fields) => {
  const fixes = [buildFix([0, 0], 0), { ...buildFix([0, 500], 60), ...fields }];

  expect(calculateTripMiles(fixes)).toBe(0);
});
