import { updateSettings } from "@/database/repositories/settings";
import { addNumberBlock, discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { countDaysBetween } from "@/domain/dates";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildLineItem } from "@test/builders/documents";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { createInvoice, deleteDraftInvoice, markInvoiceSent, voidInvoice } from "../invoices";

const { database, readInvoice, submitInvoice, submitPayment } = setUpBillingFixture();

async function submitSentInvoice(overrides = {}) {
  const invoice = await submitInvoice(overrides);
  await database.write((tx) => markInvoiceSent(tx, invoice.id));
  return invoice;
}

function updateClient(changes) {
  return database.updateRecord("client", CLIENT_ID, changes);
}

describe("saveInvoice", () => {
  it("numbers invoices consecutively with the prefix from the settings", async () => {
    await database.write((tx) => updateSettings(tx, { numbering: { invoicePrefix: "OM-" } }));
    await submitInvoice();

    expect((await submitInvoice()).data.number).toBe("OM-00002");
  });

  it("keeps the number through an edit", async () => {
    const { id } = await submitInvoice();

    expect((await submitInvoice({ notes: "Edited" }, id)).data.number).toBe("INV-00001");
  });

  it("saves an unnumbered draft with no reserved number left", async () => {
    await database.write(discardNumberBlocks);

    expect((await submitInvoice()).data).toMatchObject({ number: undefined, status: "draft" });
  });

  it("numbers an unnumbered draft after a reservation", async () => {
    await database.write(discardNumberBlocks);
    const { id } = await submitInvoice();
    await database.write((tx) =>
      addNumberBlock(tx, "invoice", { firstNumber: 21, lastNumber: 40 }),
    );

    expect((await submitInvoice({}, id)).data.number).toBe("INV-00021");
  });

  it("takes the client's current details when a draft is saved", async () => {
    const { id } = await submitInvoice({ taxRate: "8" });
    await updateClient({ address: "9 New Rd", taxExempt: true });

    const { data } = await submitInvoice({ taxRate: "8" }, id);

    expect(data).toMatchObject({ billTo: { address: "9 New Rd" }, taxCents: 0 });
  });

  it("keeps the bill-to and exemption when a sent invoice is edited", async () => {
    const { id } = await submitSentInvoice({ taxRate: "8" });
    await updateClient({ address: "9 New Rd", taxExempt: true });

    const { data } = await submitInvoice({ taxRate: "8" }, id);

    expect(data).toMatchObject({ billTo: { address: "418 Alder St" }, taxCents: 2402 });
  });

  it("keeps the odometer when a sent invoice is edited", async () => {
    const vehicle = await database.createRecord(
      "vehicle",
      buildVehicle({ clientId: CLIENT_ID, odometer: 61204 }),
    );
    const { id } = await submitSentInvoice({ vehicleIds: [vehicle.id] });
    await database.updateRecord("vehicle", vehicle.id, { odometer: 70000 });

    const { data } = await submitInvoice({ vehicleIds: [vehicle.id] }, id);

    expect(data.vehicles).toMatchObject([{ odometer: 61204 }]);
  });
});

describe("createInvoice", () => {
  function createDraft(overrides = {}) {
    const input = {
      clientId: CLIENT_ID,
      quoteIds: [],
      vehicleIds: [],
      lineItems: [buildLineItem()],
      ...overrides,
    };
    return database.write((tx) => createInvoice(tx, input));
  }

  it("applies the client's payment terms", async () => {
    await updateClient({ paymentTermsDays: 30 });

    const { data } = await createDraft();

    expect(countDaysBetween(data.issuedAt, data.dueAt)).toBe(30);
  });

  it("applies the client's PO number", async () => {
    await updateClient({ poNumber: "7731" });

    expect((await createDraft()).data.poNumber).toBe("7731");
  });

  it("prefers the given tax rate to the one in the settings", async () => {
    await database.write((tx) => updateSettings(tx, { tax: { taxRate: "8" } }));

    expect((await createDraft({ taxRate: "7.25" })).data.taxCents).toBe(725);
  });
});

describe("markInvoiceSent", () => {
  it("refuses a draft that has no number", async () => {
    await database.write(discardNumberBlocks);
    const { id } = await submitInvoice();

    await expect(database.write((tx) => markInvoiceSent(tx, id))).rejects.toThrow("needs a number");
  });
});

describe("voidInvoice", () => {
  it("refuses to void an invoice that has a payment", async () => {
    const { id } = await submitInvoice();
    await submitPayment(id, 100);

    await expect(database.write((tx) => voidInvoice(tx, id))).rejects.toThrow("can't be voided");
  });

  it("voids an invoice whose payments net to zero", async () => {
    const { id } = await submitInvoice();
    await submitPayment(id, 100);
    await submitPayment(id, -100);

    await database.write((tx) => voidInvoice(tx, id));

    expect((await readInvoice(id)).status).toBe("void");
  });
});

describe("deleteDraftInvoice", () => {
  it("deletes a draft", async () => {
    const { id } = await submitInvoice();

    await database.write((tx) => deleteDraftInvoice(tx, id));

    expect(await readInvoice(id)).toBeNull();
  });

  it("refuses to delete a sent invoice", async () => {
    const { id } = await submitSentInvoice();

    await expect(database.write((tx) => deleteDraftInvoice(tx, id))).rejects.toThrow(
      "Only a draft",
    );
  });
});
