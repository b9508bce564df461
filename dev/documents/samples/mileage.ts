import type { MileageLog } from "@/database/repositories/expenses/mileage-log";
import { renderMileageLog } from "@/documents/mileage/mileage-log-document";
import { addDays, toInstant } from "@/domain/dates";
import type { TripData } from "@/domain/entities";
import { calculateVehicleUsage, rateTrip, summarizeTrips } from "@/domain/expenses/mileage-log";
import { buildTrip } from "@test/builders/mileage";
import { buildSyncRecord } from "@test/builders/sync-records";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const ENVELOPE = { ...buildSyncRecord(), syncState: "synced" as const };
const OWNER_RATES = [{ startDate: "2026-07-01", endDate: "2026-12-31", ratePerMile: "0.76" }];

const TRIPS: (Partial<TripData> & { clientName?: string })[] = [
  { endAddr: "418 Alder St, Austin, TX", clientName: "Dana Ruiz" },
  { purpose: "Parts pickup", endAddr: "1500 Depot Rd, Austin, TX", miles: "4.9" },
  {
    purpose: 'Pads <worn> & 17" rotors on four vans',
    clientName: "Harbor Plumbing",
    endAddr: "310 Harbor Blvd, Austin, TX",
    miles: "18",
    distanceSource: "odometer",
    parkingCents: 800,
    tollsCents: 175,
  },
  { purpose: "", category: "commuting", endAddr: "83 Willow Bend, Austin, TX", miles: "3.3" },
  { purpose: "", endAddr: "64 Market St, Austin, TX", miles: "3.8" },
];

function buildLog(): MileageLog {
  const entries = Array.from({ length: 36 }, (_, index) => {
    const { clientName, ...overrides } = TRIPS[index % TRIPS.length];
    const data = buildTrip({
      start: toInstant(addDays("2026-05-04", index * 3), "08:45"),
      startAddr: "2210 Burleson Rd, Austin, TX",
      distanceSource: "gps",
      ...overrides,
    });
    return { ...rateTrip({ ...ENVELOPE, data }, OWNER_RATES), clientName };
  });
  const summary = summarizeTrips(entries);
  const readings = { startOdometer: "83760", endOdometer: "84120" };
  const vehicle = {
    ...ENVELOPE,
    data: { name: "2019 Ford Transit", plate: "MKT4821", inServiceDate: "2026-05-01" },
  };
  const usage = calculateVehicleUsage(summary, readings);

  return {
    year: 2026,
    business: SAMPLE_BUSINESS,
    summary,
    vehicleYears: [{ vehicle, readings, summary, usage }],
    entries,
  };
}

export const samples: DocumentSample[] = [
  { name: "mileage-log", render: () => renderMileageLog(buildLog()) },
];
