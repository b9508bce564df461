import type { ServiceHistory } from "@/database/repositories/maintenance/service-history";
import { renderServiceHistory } from "@/documents/maintenance/service-history-document";
import { calculateServiceSchedule } from "@/domain/maintenance/service-intervals";
import { STARTER_MAINTENANCE_TEMPLATES } from "@/domain/maintenance/starter-maintenance-templates";
import { DEMO_VEHICLES } from "@dev/demo/vehicles";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const CURRENT_READING = { date: "2027-01-08", odometer: DEMO_VEHICLES.leeF150.odometer };

const RECORDS = [
  { service: "Battery", date: "2026-09-14", odometer: 138020, notes: "Group 65 AGM" },
  { service: "Oil and filter", date: "2026-07-20", odometer: 136500, notes: "5W-30, 6 qt" },
  { service: "Tire rotation", date: "2026-07-20", odometer: 136500 },
  { service: "Coolant", date: "2023-06-28", odometer: 100000 },
];

const HISTORY: ServiceHistory = {
  date: CURRENT_READING.date,
  business: SAMPLE_BUSINESS,
  client: { name: "Lee Okafor", address: "52 Quarry Rd, Sacramento, CA 95820" },
  vehicle: { ...DEMO_VEHICLES.leeF150, vehicleId: "truck" },
  services: STARTER_MAINTENANCE_TEMPLATES.flatMap(({ data: template }) => {
    const record = RECORDS.find(({ service }) => service === template.service);
    if (!record) return [];
    return { template, ...calculateServiceSchedule(template, record, [CURRENT_READING]) };
  }),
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
