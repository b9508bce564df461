import type { ServiceHistory } from "@/database/repositories/maintenance/service-history";
import { renderServiceHistory } from "@/documents/maintenance/service-history-document";
import type { ServiceSchedule } from "@/domain/maintenance/service-intervals";
import { STARTER_MAINTENANCE_TEMPLATES } from "@/domain/maintenance/starter-maintenance-templates";
import { DEMO_VEHICLES } from "@dev/demo/vehicles";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const SCHEDULES: Record<string, ServiceSchedule> = {
  "Oil and filter": {
    dueDate: "2027-01-16",
    dueOdometer: 141500,
    remainingMiles: -880,
    dueFrom: "2027-01-02",
    overdueFrom: "2027-01-08",
  },
  "Tire rotation": {
    dueDate: "2027-01-16",
    dueOdometer: 144000,
    remainingMiles: 1620,
    dueFrom: "2027-01-02",
    overdueFrom: "2027-01-17",
  },
  Coolant: {
    dueDate: "2028-06-26",
    dueOdometer: 160000,
    remainingMiles: 17620,
    dueFrom: "2028-06-12",
    overdueFrom: "2028-06-27",
  },
  Battery: {
    dueDate: "2030-09-13",
    dueOdometer: null,
    remainingMiles: null,
    dueFrom: "2030-08-30",
    overdueFrom: "2030-09-14",
  },
};

const RECORDS = [
  { service: "Battery", date: "2026-09-14", odometer: 138020, notes: "Group 65 AGM" },
  { service: "Oil and filter", date: "2026-07-20", odometer: 136500, notes: "5W-30, 6 qt" },
  { service: "Tire rotation", date: "2026-07-20", odometer: 136500 },
  { service: "Coolant", date: "2023-06-28", odometer: 100000 },
];

const HISTORY: ServiceHistory = {
  date: "2027-01-08",
  business: SAMPLE_BUSINESS,
  client: { name: "Lee Okafor", address: "52 Quarry Rd, Sacramento, CA 95820" },
  vehicle: { ...DEMO_VEHICLES.leeF150, vehicleId: "truck" },
  services: STARTER_MAINTENANCE_TEMPLATES.flatMap(({ data: template }) =>
    template.service in SCHEDULES ? { template, ...SCHEDULES[template.service] } : [],
  ),
  records: RECORDS,
  completedJobs: [
    {
      service: "Battery and terminals",
      date: "2026-09-14",
      odometer: 138020,
      notes: "Replaced the battery and both corroded terminals. Charging at 14.3 V.",
    },
    { service: "Oil and tire rotation", date: "2026-07-20", odometer: 136500 },
  ],
};

export const samples: DocumentSample[] = [
  { name: "service-history", render: () => renderServiceHistory(HISTORY) },
];
