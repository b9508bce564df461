import { buildInvoice } from "@test/builders/billing";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { addNumberBlock, takeDocumentNumber } from "../number-blocks";

const database = setUpDatabase();

function addInvoiceBlock(firstNumber: number, lastNumber: number) {
  return database.write((tx) => addNumberBlock(tx, "invoice", { firstNumber, lastNumber }));
}

function takeInvoiceNumber() {
  return database.write((tx) => takeDocumentNumber(tx, "invoice", "INV-"));
}

it("takes numbers in ascending order across blocks", async () => {
  await addInvoiceBlock(61, 80);
  await addInvoiceBlock(19, 20);

  const numbers = [await takeInvoiceNumber(), await takeInvoiceNumber(), await takeInvoiceNumber()];

  expect(numbers).toEqual(["INV-00019", "INV-00020", "INV-00061"]);
});

it("returns no number once the blocks are used up", async () => {
  await addInvoiceBlock(20, 20);
  await takeInvoiceNumber();

  expect(await takeInvoiceNumber()).toBeUndefined();
});

it("takes no quote number from an invoice block", async () => {
  await addInvoiceBlock(1, 20);

  expect(await database.write((tx) => takeDocumentNumber(tx, "quote", "Q-"))).toBeUndefined();
});

it("skips a number that an invoice already has", async () => {
  await addInvoiceBlock(1, 20);
  await database.createRecord("invoice", buildInvoice({ number: "INV-00001" }));

  expect(await takeInvoiceNumber()).toBe("INV-00002");
});

it("keeps a number whose document failed to save", async () => {
  await addInvoiceBlock(1, 20);
  const failedSave = database.write(async (tx) => {
    await takeDocumentNumber(tx, "invoice", "INV-");
    throw new Error("Disk full");
  });
  await expect(failedSave).rejects.toThrow("Disk full");

  expect(await takeInvoiceNumber()).toBe("INV-00001");
});
