import { createRecord } from "@/database/records";
import type { DiagnosticScanData } from "@/domain/entities";
import { renderApp, type RenderedApp, type User } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildVehicle } from "@test/builders/vehicles";

import { openTab, pressButton, pressText } from "./screen-actions";

/** The vehicle that the simulated OBD2 adapter is plugged into. */
export const PICKUP = { year: 2014, make: "Ford", model: "F-150", vin: "1FTFW1ETXEFA00142" };

/** Opens Lee Okafor, who owns `PICKUP`, with the network off. */
export async function openPickupOwnerOffline(
  savedScan?: Partial<DiagnosticScanData>,
): Promise<RenderedApp> {
  const app = await renderApp({
    online: false,
    seed: async (tx) => {
      const client = await createRecord(tx, "client", buildClient({ name: "Lee Okafor" }));
      const vehicleData = buildVehicle({ ...PICKUP, clientId: client.id });
      const { id: vehicleId } = await createRecord(tx, "vehicle", vehicleData);
      if (savedScan) {
        await createRecord(tx, "diagnosticScan", buildDiagnosticScan({ vehicleId, ...savedScan }));
      }
    },
  });
  await openTab(app.user, "Clients");
  await pressText(app.user, "Lee Okafor");
  return app;
}

/** Opens the record of `PICKUP`, with the network off. */
export async function openPickupOffline(
  savedScan?: Partial<DiagnosticScanData>,
): Promise<RenderedApp> {
  const app = await openPickupOwnerOffline(savedScan);
  await pressButton(app.user, /^2014 Ford F-150/);
  return app;
}

export async function pairAndScan(user: User): Promise<void> {
  await pressButton(user, /Scan OBD2/);
  await pressButton(user, /OBDII BLE/);
}
