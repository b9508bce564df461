import { getNextNumbers } from "@/api/numbers-api";
import { updateSettings } from "@/database/repositories/settings";
import { addNumberBlock, getReservedNumbers } from "@/database/repositories/sync/number-blocks";
import { buildBusinessSettings } from "@test/builders/settings";
import { setUpSyncFixture } from "@test/fixtures/sync-fixture";
import { openTestDatabase } from "@test/storage/test-database";

import { changeNextNumber, refillNumberBlocks } from "../number-reservation";
import { syncRecords } from "../sync-engine";

const { database, device } = setUpSyncFixture();

it("reserves nothing before set-up", async () => {
  await refillNumberBlocks(device);

  expect(await getNextNumbers(device.apiClient)).toEqual({
    nextInvoiceNumber: 1,
    nextQuoteNumber: 1,
  });
});

it.each([
  [19, 39],
  [20, 20],
])("refills %d remaining numbers to %d", async (remainingCount, expectedCount) => {
  await database.write(async (tx) => {
    await updateSettings(tx, { business: buildBusinessSettings() });
    await addNumberBlock(tx, "invoice", { firstNumber: 101, lastNumber: 100 + remainingCount });
  });

  await refillNumberBlocks(device);

  const reserved = await getReservedNumbers(database.reader, "invoice");
  expect(reserved.remainingCount).toBe(expectedCount);
});

it("holds the chosen next number as soon as it is set, even before set-up is saved", async () => {
  await changeNextNumber(device, { kind: "invoice", nextNumber: 1001 });

  expect(await getReservedNumbers(database.reader, "invoice")).toEqual({
    remainingCount: 20,
    nextNumber: 1001,
  });
});

it("accepts the same next number twice", async () => {
  const request = { kind: "invoice", nextNumber: 1001 } as const;
  await changeNextNumber(device, request);

  await expect(changeNextNumber(device, request)).resolves.toBeUndefined();
});

it("makes another device discard its block, in an account with the default prefixes", async () => {
  const otherDevice = { ...device, database: await openTestDatabase() };
  await otherDevice.database.write((tx) =>
    addNumberBlock(tx, "invoice", { firstNumber: 1, lastNumber: 20 }),
  );

  await changeNextNumber(device, { kind: "invoice", nextNumber: 1001 });
  await syncRecords(device);
  await syncRecords(otherDevice);

  const reserved = await getReservedNumbers(otherDevice.database.reader, "invoice");
  expect(reserved.remainingCount).toBe(0);
});
