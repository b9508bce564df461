import dayjs from "dayjs";

import type { TripData, YearlyOdometerData } from "@/domain/entities";
import { deriveRecordId } from "@/domain/record-ids";

import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";

type DemoTrip = [
  dayOffset: number,
  time: string,
  startStreet: string,
  endStreet: string,
  miles: string,
  purpose: string,
  overrides?: Partial<TripData>,
];

const SHOP = "2210 Burleson Rd";
const MINUTES_PER_MILE = 2.5;
const VAN_ID = getDemoId("serviceVehicle", "van");

const RECENT_TRIPS: DemoTrip[] = [
  [0, "07:35", SHOP, "92 Pine Ave", "4.6", "Battery replacement"],
  [
    0,
    "08:45",
    "92 Pine Ave",
    "418 Alder St",
    "2.9",
    "Front brakes",
    { jobId: getDemoId("job", "danaBrakes") },
  ],
  [-1, "08:20", SHOP, "7 Lakeview Dr", "11.4", "Alternator replacement"],
  [-1, "11:05", "7 Lakeview Dr", "1500 Depot Rd", "9.6", "Parts pickup"],
  [-1, "16:10", "1500 Depot Rd", SHOP, "4.9", ""],
  [-2, "09:10", SHOP, "64 Market St", "3.8", "Brake inspection"],
  [-2, "17:40", "64 Market St", "83 Willow Bend", "6.1", "Dinner", { category: "personal" }],
  [-3, "07:15", "83 Willow Bend", SHOP, "3.3", "To the shop", { category: "commuting" }],
  [
    -3,
    "10:00",
    SHOP,
    "310 Harbor Blvd",
    "12.5",
    "Fleet brake service",
    { distanceSource: "manual" },
  ],
];

const REGULAR_STOPS = [
  { street: "310 Harbor Blvd", miles: "12.5", purpose: "Fleet service", tollsCents: 175 },
  { street: "550 Foothill Dr", miles: "10.8", purpose: "Service call", tollsCents: 0 },
  { street: "1500 Depot Rd", miles: "4.9", purpose: "Parts pickup", tollsCents: 0 },
];

function listEarlierTrips(): DemoTrip[] {
  return Array.from({ length: 15 }, (_, index): DemoTrip[] => {
    const { street, miles, purpose, tollsCents } = REGULAR_STOPS[index % REGULAR_STOPS.length];
    const dayOffset = -9 - index * 7;
    return [
      [dayOffset, "08:30", SHOP, street, miles, purpose, { tollsCents }],
      [dayOffset, "14:15", street, SHOP, miles, "Return to the shop"],
    ];
  }).flat();
}

function buildDemoTrip(trip: DemoTrip): DemoRecord {
  const [dayOffset, time, startStreet, endStreet, miles, purpose, overrides] = trip;
  const start = getDemoTimestamp(dayOffset, time);
  const data: TripData = {
    start,
    end: dayjs(start)
      .add(Math.round(Number(miles) * MINUTES_PER_MILE), "minute")
      .toISOString(),
    startAddr: `${startStreet}, Austin, TX`,
    endAddr: `${endStreet}, Austin, TX`,
    miles,
    purpose,
    category: "business",
    distanceSource: "gps",
    serviceVehicleId: VAN_ID,
    parkingCents: 0,
    tollsCents: 0,
    ...overrides,
  };
  return createDemoRecord("trip", `${dayOffset} ${time}`, data);
}

function buildDemoOdometer(readings: Omit<YearlyOdometerData, "serviceVehicleId">): DemoRecord {
  const id = deriveRecordId("yearlyOdometer", VAN_ID, String(readings.year));
  return { entity: "yearlyOdometer", id, data: { ...readings, serviceVehicleId: VAN_ID } };
}

export function buildDemoMileage(): DemoRecord[] {
  const year = dayjs().year();
  return [
    createDemoRecord("serviceVehicle", "van", {
      name: "2019 Ford Transit",
      plate: "MKT4821",
      inServiceDate: `${year - 1}-09-01`,
    }),
    buildDemoOdometer({ year: year - 1, startOdometer: "83760", endOdometer: "84120" }),
    {
      entity: "mileageRate",
      id: deriveRecordId("mileageRate", `${year}-01-01`),
      data: { year, ratePerMile: "0.70" },
    },
    ...[...RECENT_TRIPS, ...listEarlierTrips()].map(buildDemoTrip),
  ];
}
