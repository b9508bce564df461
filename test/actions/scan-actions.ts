import { createRecord } from "@/database/records";
import type { DiagnosticScanData } from "@/domain/entities";
import { openTab, renderApp, type RenderedApp, type User } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildVehicle } from "@test/builders/vehicles";

import { pressButton, pressText } from "./screen-actions";

/** Opens the record of the simulated pickup, with the network off. */
export async function openPickupOffline(
  savedScan?: Partial<DiagnosticScanData>,
): Promise<RenderedApp> {
  const app = await renderApp({
    seed: async (tx) => {
      const { id: clientId } = await createRecord(
        tx,
        "client",
        buildClient({ name: "Lee Okafor" }),
      );
      const vehicle = buildVehicle({
        clientId,
        year: 2014,
        make: "Ford",
        model: "F-150",
        vin: "1FTFW1ETXEFA00142",
      });
      const { id: vehicleId } = await createRecord(tx, "vehicle", vehicle);
      if (savedScan)
        await createRecord(tx, "diagnosticScan", buildDiagnosticScan({ vehicleId, ...savedScan }));
    },
    online: false,
  });
  await openTab(app.user, "Clients");
  await pressText(app.user, "Lee Okafor");
  await pressButton(app.user, /^2014 Ford F-150/);
  return app;
}

export async function pairAndScan(user: User): Promise<void> {
  await pressButton(user, /Scan OBD2/);
  await pressButton(user, /OBDII BLE/);
}
