import type { MaintenanceTemplateData } from "@/domain/entities";
import {
  deriveStarterTemplateId,
  STARTER_MAINTENANCE_TEMPLATES,
} from "@/domain/maintenance/starter-maintenance-templates";
import { deriveRecordId } from "@/domain/record-ids";

import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import type { DemoVehicleKey } from "./vehicles";

/** The demo owner's edits to the starter templates, by name. */
const TEMPLATE_EDITS: Record<string, Partial<MaintenanceTemplateData>> = {
  "Oil and filter": { intervalDays: 365 },
  "Tire rotation": { intervalDays: 184 },
  Coolant: { intervalDays: undefined },
};

type DemoService = [
  vehicleKey: DemoVehicleKey,
  service: string,
  dayOffset: number,
  odometer: number,
  notes?: string,
];

const DEMO_SERVICES: Record<string, DemoService> = {
  leeBattery: ["leeF150", "Battery replaced", -116, 138020, "Group 65 AGM, 3-year warranty"],
  leeOil: ["leeF150", "Oil and filter", -172, 136500, "5W-30 synthetic, 6 qt"],
  leeTires: ["leeF150", "Tire rotation", -172, 136500],
  leeEarlierOil: ["leeF150", "Oil and filter", -340, 131420],
  leeCoolant: ["leeF150", "Coolant", -1290, 100000],
  hannahOil: ["hannahCx5", "Oil and filter", -205, 40600],
  danaBrakeFluid: ["danaCrv", "Brake fluid", -380, 49810],
  miaOil: ["miaOutback", "Oil and filter", -64, 96900],
  priyaCabinFilter: ["priyaCamry", "Cabin air filter", -300, 30150],
  samTransmission: ["samSilverado", "Transmission fluid", -520, 90200],
};

function buildSentReminder(): DemoRecord {
  const vehicleId = getDemoId("vehicle", "hannahCx5");
  const templateId = deriveStarterTemplateId("oil-change");
  const maintenanceRecordId = getDemoId("maintenanceRecord", "hannahOil");
  const sentAt = getDemoTimestamp(-2);
  return {
    entity: "reminder",
    id: deriveRecordId("reminder", vehicleId, templateId, maintenanceRecordId),
    data: { vehicleId, templateId, maintenanceRecordId, status: "sent", sentAt },
  };
}

export function buildDemoMaintenance(): DemoRecord[] {
  const templates = STARTER_MAINTENANCE_TEMPLATES.map(({ id, data }): DemoRecord => ({
    entity: "maintenanceTemplate",
    id,
    data: { ...data, ...TEMPLATE_EDITS[data.name] },
  }));
  const records = Object.entries(DEMO_SERVICES).map(
    ([key, [vehicleKey, service, dayOffset, odometer, notes]]) => {
      const vehicleId = getDemoId("vehicle", vehicleKey);
      const data = { vehicleId, service, date: getDemoDate(dayOffset), odometer, notes };
      return createDemoRecord("maintenanceRecord", key, data, getDemoTimestamp(dayOffset));
    },
  );
  return [...templates, ...records, buildSentReminder()];
}
