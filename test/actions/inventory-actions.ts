import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import { savePart } from "@/database/repositories/inventory/parts";
import type { User } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildPart } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";

import { fillField, openTab, pressButton, selectOption } from "./screen-actions";

/** A job on a 2019 Honda CR-V, and 3 oil filters with a reorder level of 2. */
export async function seedJobAndStock(tx: Transaction): Promise<void> {
  const { id: clientId } = await createRecord(tx, "client", buildClient());
  const vehicle = await createRecord(
    tx,
    "vehicle",
    buildVehicle({ clientId, year: 2019, make: "Honda", model: "CR-V" }),
  );
  await createRecord(
    tx,
    "job",
    buildJob({ clientId, vehicleIds: [vehicle.id], title: "Annual service" }),
  );
  await savePart(tx, { ...buildPart({ name: "Oil filter", reorderLevel: "2" }), openingQty: "3" });
}

export async function openJobParts(user: User): Promise<void> {
  await openTab(user, "Jobs");
  await pressButton(user, /Annual service/);
  await selectOption(user, "Parts");
}

export async function addOilFilters(user: User, qty: string): Promise<void> {
  await pressButton(user, /^From stock/);
  await selectOption(user, "Oil filter");
  await fillField(user, "Quantity", qty);
  await pressButton(user, "Add to job");
}
