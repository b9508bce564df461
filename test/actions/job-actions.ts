import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import { toInstant, toLocalDate } from "@/domain/dates";
import type { Job, JobData } from "@/domain/entities";
import { renderApp, type RenderedApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";

import { pressButton } from "./screen-actions";

/** Renders the app offline, with one job today. `seedJobRecords` adds records that belong to it. */
export function renderAppWithJob(
  jobOverrides: Partial<JobData> = {},
  seedJobRecords?: (tx: Transaction, job: Job) => Promise<unknown>,
): Promise<RenderedApp> {
  async function seedRecords(tx: Transaction) {
    const address = "418 Alder St";
    await createRecord(tx, "client", buildClient({ name: "Mia Chen", address: "7 Lakeview Dr" }));
    const { id: clientId } = await createRecord(
      tx,
      "client",
      buildClient({ name: "Dana Ruiz", address }),
    );
    const vehicle = await createRecord(tx, "vehicle", buildVehicle({ clientId }));
    const scheduledAt = toInstant(toLocalDate(new Date()), "09:00");
    const job = await createRecord(
      tx,
      "job",
      buildJob({
        title: "Front brakes",
        clientId,
        vehicleIds: [vehicle.id],
        address,
        scheduledAt,
        ...jobOverrides,
      }),
    );
    await seedJobRecords?.(tx, job);
  }
  return renderApp({ seed: seedRecords, online: false });
}

/** Like `renderAppWithJob`, with the job in progress and open. */
export async function openJob(
  jobOverrides: Partial<JobData> = {},
  seedJobRecords?: (tx: Transaction, job: Job) => Promise<unknown>,
): Promise<RenderedApp> {
  const app = await renderAppWithJob({ status: "in_progress", ...jobOverrides }, seedJobRecords);
  await pressButton(app.user, "Open job");
  return app;
}
