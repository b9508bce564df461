import { deleteRecord, findRecord, getRecord } from "@/database/records";
import { updateSettings } from "@/database/repositories/settings";
import { takeDocumentNumber } from "@/database/repositories/sync/number-blocks";
import { syncConflicts } from "@/database/schema/conflicts";
import { changeNextNumber, refillNumberBlocks } from "@/sync/number-reservation";
import { pullChanges } from "@/sync/pull";
import type { SyncContext } from "@/sync/sync-context";
import { syncRecords } from "@/sync/sync-engine";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildBusinessSettings, buildNumberingSettings } from "@test/builders/settings";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";
import { addRecord, createOfflineDevice, editNotes } from "./offline-device";

async function syncInOrder(...devices: SyncContext[]) {
  for (const device of devices) {
    await syncRecords(device);
    await refillNumberBlocks(device);
  }
}

function getClient({ database }: SyncContext, id: string) {
  return getRecord(database.reader, "client", id);
}

function listConflicts({ database }: SyncContext) {
  return database.reader.select().from(syncConflicts);
}

function completeSetup({ database }: SyncContext) {
  const settings = { business: buildBusinessSettings(), numbering: buildNumberingSettings() };
  return database.write((tx) => updateSettings(tx, settings));
}

function takeInvoiceNumber({ database }: SyncContext) {
  return database.write((tx) => takeDocumentNumber(tx, "invoice", "INV-"));
}

describeBackends((getUrl) => {
  let phone: SyncContext;
  /** Its clock is an hour ahead of the phone's. */
  let tablet: SyncContext;

  beforeEach(async () => {
    const { apiClient } = await registerApiAccount(getUrl());
    phone = await createOfflineDevice(apiClient, "09:00");
    tablet = await createOfflineDevice(apiClient, "10:00");
  });

  async function addSharedClient() {
    const { id } = await addRecord(phone, "client", buildClient());
    await syncInOrder(phone, tablet);
    return id;
  }

  it("delivers an invoice with its line items to the other device", async () => {
    const invoice = await addRecord(phone, "invoice", buildInvoice());

    await syncInOrder(phone, tablet);

    expect(await findRecord(tablet.database.reader, "invoice", invoice.id)).toEqual({
      ...invoice,
      syncState: "synced",
    });
  });

  it.each(["Peña 🔧", 'Say "ah" \\u00e9', "] [", "Line 1\nLine 2\u2028"])(
    "delivers the text %j unchanged",
    async (notes) => {
      const { id } = await addRecord(phone, "client", buildClient({ notes }));

      await syncInOrder(phone, tablet);

      expect((await getClient(tablet, id)).data.notes).toBe(notes);
    },
  );

  it("delivers a deletion", async () => {
    const id = await addSharedClient();
    await phone.database.write((tx) => deleteRecord(tx, "client", id));

    await syncInOrder(phone, tablet);

    expect(await getClient(tablet, id)).toMatchObject({ deletedAt: expect.any(String) });
  });

  describe("after concurrent edits", () => {
    let id: string;
    beforeEach(async () => {
      id = await addSharedClient();
      await editNotes(phone, id, "Older");
      await editNotes(tablet, id, "Newer");
    });

    async function expectNewerEditAndOneConflict() {
      for (const device of [phone, tablet]) {
        expect((await getClient(device, id)).data.notes).toBe("Newer");
        expect(await listConflicts(device)).toMatchObject([
          { syncState: "synced", data: { id, data: { notes: "Older" } } },
        ]);
      }
    }

    it("converges when the older edit is pushed first", async () => {
      await syncInOrder(phone, tablet, phone);

      await expectNewerEditAndOneConflict();
    });

    it("converges when the newer edit is pushed first", async () => {
      await syncInOrder(tablet, phone, tablet);

      await expectNewerEditAndOneConflict();
    });

    it("converges when a pull overwrites the older edit before its push", async () => {
      await syncInOrder(tablet);
      await pullChanges(phone);
      await syncInOrder(phone, tablet);

      await expectNewerEditAndOneConflict();
    });
  });

  it("refills a server that has lost its records", async () => {
    const { id } = await addRecord(phone, "client", buildClient());
    await syncInOrder(phone);
    // To a device, a new account is a server that was restored to before the first push.
    const { apiClient } = await registerApiAccount(getUrl());

    await syncInOrder({ ...phone, apiClient }, { ...tablet, apiClient });

    expect(await getClient(tablet, id)).toEqual(await getClient(phone, id));
  });

  it("gives each device its own invoice numbers", async () => {
    await completeSetup(phone);

    await syncInOrder(phone, tablet);

    expect(await takeInvoiceNumber(phone)).toBe("INV-00001");
    expect(await takeInvoiceNumber(tablet)).toBe("INV-00021");
  });

  it("replaces both devices' blocks when one changes the next number", async () => {
    await completeSetup(phone);
    await syncInOrder(phone, tablet);

    await changeNextNumber(phone, { kind: "invoice", nextNumber: 500 });
    await syncInOrder(phone, tablet);

    expect(await takeInvoiceNumber(phone)).toBe("INV-00500");
    expect(await takeInvoiceNumber(tablet)).toBe("INV-00520");
  });
});
