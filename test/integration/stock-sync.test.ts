import { findStockedPart, savePart } from "@/database/repositories/inventory/parts";
import { addStarterBlueprints } from "@/database/repositories/jobs/blueprints";
import { listRecordsByName } from "@/database/repositories/named-records";
import type { SyncContext } from "@/sync/sync-context";
import { syncRecords } from "@/sync/sync-engine";
import { buildJobPart, buildPart } from "@test/builders/inventory";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";
import { addRecord, createOfflineDevice } from "./offline-device";

describeBackends((getUrl) => {
  let phones: SyncContext[];

  beforeEach(async () => {
    const { apiClient } = await registerApiAccount(getUrl());
    phones = [await createOfflineDevice(apiClient), await createOfflineDevice(apiClient)];
  });

  async function syncPhones() {
    for (const phone of [...phones, phones[0]]) await syncRecords(phone);
  }

  it("ends at 5 in stock when two offline phones use 2 and 3 of 10", async () => {
    const { id: partId } = await phones[0].database.write((tx) =>
      savePart(tx, { ...buildPart(), openingQty: "10" }),
    );
    await syncPhones();
    await addRecord(phones[0], "jobPart", buildJobPart({ partId, qty: "2" }));
    await addRecord(phones[1], "jobPart", buildJobPart({ partId, qty: "3" }));

    await syncPhones();

    for (const { database } of phones) {
      expect(await findStockedPart(database.reader, partId)).toMatchObject({ qty: "5" });
    }
  });

  it("keeps one starter set when two offline phones each add it", async () => {
    for (const { database } of phones) await database.write(addStarterBlueprints);

    await syncPhones();

    const page = { limit: 50, offset: 0 };
    expect(await listRecordsByName(phones[0].database.reader, "blueprint", "", page)).toHaveLength(
      12,
    );
  });
});
