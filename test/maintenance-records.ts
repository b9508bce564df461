import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import { addDays, toLocalDate } from "@/domain/dates";

import { buildClient } from "./builders/clients";
import { buildMaintenanceRecord, buildMaintenanceTemplate } from "./builders/maintenance";
import { buildVehicle } from "./builders/vehicles";

export const OIL_TEMPLATE_ID = "0b6f3c52-7a1e-4d0c-9c55-1f2a3b4c5d6e";

/**
 * Creates Dana Ruiz's vehicle, read at 52,000 miles yesterday, whose oil was changed `daysAgo` at
 * 50,000 miles. The oil template repeats every 90 days or 5,000 miles.
 */
export async function seedServicedVehicle(
  tx: Transaction,
  { daysAgo }: { daysAgo: number },
): Promise<{ clientId: string; vehicleId: string; recordId: string }> {
  const today = toLocalDate(tx.getNow());
  const template = buildMaintenanceTemplate({ intervalMiles: 5000 });
  await createRecord(tx, "maintenanceTemplate", template, OIL_TEMPLATE_ID);
  const client = buildClient({ name: "Dana Ruiz", phone: "(916) 555-0142" });
  const { id: clientId } = await createRecord(tx, "client", client);
  const vehicle = buildVehicle({ clientId, odometerDate: addDays(today, -1) });
  const { id: vehicleId } = await createRecord(tx, "vehicle", vehicle);
  const date = addDays(today, -daysAgo);
  const record = buildMaintenanceRecord({ vehicleId, date, odometer: 50000 });
  const { id: recordId } = await createRecord(tx, "maintenanceRecord", record);
  return { clientId, vehicleId, recordId };
}
