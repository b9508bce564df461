import { screen, waitFor } from "@testing-library/react-native";

import type { Database } from "@/database/database";
import { createRecord } from "@/database/records";
import { invoices } from "@/database/schema/billing";
import { jobs, photos } from "@/database/schema/jobs";
import { addPartLine } from "@test/actions/billing-actions";
import { fillField, pickOption, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";

async function createWorkOffline() {
  const app = await renderApp({
    seed: async (tx) => {
      const client = await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
      await createRecord(tx, "vehicle", buildVehicle({ clientId: client.id }));
    },
  });
  const { user, standIns } = app;
  await app.runSync();
  standIns.network.setOnline(false);
  standIns.photoPicker.setPictures(["logo"]);

  await pressButton(user, "Schedule a job");
  await pickOption(user, "Client", "Dana Ruiz");
  await fillField(user, "Title", "Front brakes");
  await pressButton(user, "Save job");
  await pressButton(user, "Start job");
  await pressButton(user, "Take a photo");
  await pressButton(user, /How you found it/);
  await screen.findByText("1 photo added to the job");
  await pressButton(user, "Finish and invoice");
  await addPartLine(user, { "Price each": "120" });
  await pressButton(user, "Save invoice");
  await screen.findByText("INV-00001");
  return app;
}

async function getSyncStates({ reader }: Database) {
  const [job] = await reader.select().from(jobs);
  const [photo] = await reader.select().from(photos);
  const [invoice] = await reader.select().from(invoices);
  return { job: job.syncState, photo: photo.syncState, invoice: invoice.syncState };
}

describe("offline work", () => {
  it("saves a job with a photo and an invoice as pending", async () => {
    const { database } = await createWorkOffline();

    expect(await getSyncStates(database)).toEqual({
      job: "pending",
      photo: "pending",
      invoice: "pending",
    });
  });

  it("syncs the records and uploads the image after reconnecting", async () => {
    const { standIns, database, backend } = await createWorkOffline();
    const [photo] = await database.reader.select().from(photos);
    const [serverAccount] = backend.state.accountsByEmail.values();

    standIns.network.setOnline(true);

    await waitFor(async () => {
      expect(await getSyncStates(database)).toEqual({
        job: "synced",
        photo: "synced",
        invoice: "synced",
      });
      expect([...serverAccount.mediaFiles.keys()]).toEqual([photo.data.remoteId]);
    });
  });
});
