import { createRecord, updateRecord } from "@/database/records";
import { correctPayment, recordPayment } from "@/database/repositories/payments/payments";
import { updateSettings } from "@/database/repositories/settings";
import { addNumberBlock, discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { countDaysBetween } from "@/domain/dates";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildVehicle } from "@test/builders/vehicles";
import { openTestDatabase } from "@test/storage/test-database";

import { assignDocumentNumbers } from "../document-content";
import { findInvoiceDetail } from "../invoice-details";
import { listInvoiceDuplicates } from "../invoice-duplicates";
import {
  createInvoice,
  deleteDraftInvoice,
  markInvoiceSent,
  renumberInvoice,
  saveInvoice,
  voidInvoice,
} from "../invoices";

const TODAY = "2027-01-08";

let database;
let clientId;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    await addNumberBlock(tx, "invoice", { firstNumber: 1, lastNumber: 20 });
    clientId = (await createRecord(tx, "client", buildClient({ address: "418 Alder St" }))).id;
  });
});

afterEach(() => database.close());

function writeInvoice(overrides = {}, invoiceId = undefined) {
  const input = {
    clientId,
    quoteIds: [],
    vehicleIds: [],
    issuedAt: TODAY,
    dueAt: TODAY,
    lineItems: [buildLineItem({ unitPriceCents: 30030 })],
    discountCents: 0,
    taxRate: "0",
    ...overrides,
  };
  return database.write((tx) => saveInvoice(tx, input, invoiceId));
}

async function writeSentInvoice(overrides = {}) {
  const { id } = await writeInvoice(overrides);
  await database.write((tx) => markInvoiceSent(tx, id));
  return readInvoice(id);
}

function payInvoice(invoiceId, amountCents) {
  return database.write((tx) =>
    recordPayment(tx, invoiceId, { amountCents, method: "cash", date: TODAY }),
  );
}

function readInvoice(invoiceId) {
  return findInvoiceDetail(database.reader, invoiceId);
}

function updateClient(changes) {
  return database.write((tx) => updateRecord(tx, "client", clientId, changes));
}

describe("numbering", () => {
  it("numbers invoices consecutively with the prefix from the settings", async () => {
    await database.write((tx) => updateSettings(tx, { numbering: { invoicePrefix: "OM-" } }));
    await writeInvoice();

    expect((await writeInvoice()).data.number).toBe("OM-00002");
  });

  it("keeps the number through an edit", async () => {
    const { id } = await writeInvoice();

    expect((await writeInvoice({ notes: "Edited" }, id)).data.number).toBe("INV-00001");
  });

  describe("with no reserved number left", () => {
    beforeEach(() => database.write(discardNumberBlocks));

    function reserveNumbers() {
      return database.write((tx) =>
        addNumberBlock(tx, "invoice", { firstNumber: 21, lastNumber: 40 }),
      );
    }

    it("saves an unnumbered draft", async () => {
      expect((await writeInvoice()).data).toMatchObject({ number: undefined, status: "draft" });
    });

    it("refuses to mark the draft as sent", async () => {
      await expect(writeSentInvoice()).rejects.toThrow("needs a number");
    });

    it("still records a payment", async () => {
      const { id } = await writeInvoice();

      await payInvoice(id, 30030);

      expect((await readInvoice(id)).status).toBe("paid");
    });

    it("numbers the draft at its next save after a reservation", async () => {
      const { id } = await writeInvoice();
      await reserveNumbers();

      expect((await writeInvoice({}, id)).data.number).toBe("INV-00021");
    });

    it("assigns a number on request after a reservation", async () => {
      const { id } = await writeInvoice();
      await reserveNumbers();

      await database.write((tx) => assignDocumentNumbers(tx, "invoice"));

      expect((await readInvoice(id)).data.number).toBe("INV-00021");
    });
  });
});

describe("createInvoice", () => {
  function createDraft(overrides = {}) {
    const input = {
      clientId,
      quoteIds: [],
      vehicleIds: [],
      lineItems: [buildLineItem()],
      ...overrides,
    };
    return database.write((tx) => createInvoice(tx, input));
  }

  it("applies the client's payment terms and PO number", async () => {
    await updateClient({ paymentTermsDays: 30, poNumber: "7731" });

    const { data } = await createDraft();

    expect(countDaysBetween(data.issuedAt, data.dueAt)).toBe(30);
    expect(data.poNumber).toBe("7731");
  });

  it("prefers the given tax rate to the one in the settings", async () => {
    await database.write((tx) => updateSettings(tx, { tax: { taxRate: "8" } }));

    expect((await createDraft({ taxRate: "7.25" })).data.taxCents).toBe(725);
  });
});

describe("a duplicate number", () => {
  let duplicateId;

  beforeEach(async () => {
    await writeSentInvoice();
    duplicateId = (await writeSentInvoice()).id;
    await database.write((tx) => updateRecord(tx, "invoice", duplicateId, { number: "INV-00001" }));
  });

  it("flags both invoices", async () => {
    expect(await listInvoiceDuplicates(database.reader)).toMatchObject([
      { reason: "number" },
      { reason: "number" },
    ]);
  });

  it.each([
    ["voided", voidInvoice],
    ["renumbered", renumberInvoice],
  ])("is resolved when one is %s", async (_outcome, resolveDuplicate) => {
    await database.write((tx) => resolveDuplicate(tx, duplicateId));

    expect(await listInvoiceDuplicates(database.reader)).toEqual([]);
  });
});

describe("snapshots", () => {
  it("takes the client's current details when a draft is saved", async () => {
    const { id } = await writeInvoice({ taxRate: "8" });
    await updateClient({ address: "9 New Rd", taxExempt: true });

    const { data } = await writeInvoice({ taxRate: "8" }, id);

    expect(data).toMatchObject({ billTo: { address: "9 New Rd" }, taxCents: 0 });
  });

  it("keeps the bill-to and exemption when a sent invoice is edited", async () => {
    const { id } = await writeSentInvoice({ taxRate: "8" });
    await updateClient({ address: "9 New Rd", taxExempt: true });

    const { data } = await writeInvoice({ taxRate: "8" }, id);

    expect(data).toMatchObject({ billTo: { address: "418 Alder St" }, taxCents: 2402 });
  });

  it("keeps the odometer when a sent invoice is edited", async () => {
    const vehicle = await database.write((tx) =>
      createRecord(tx, "vehicle", buildVehicle({ clientId, odometer: 61204 })),
    );
    const { id } = await writeSentInvoice({ vehicleIds: [vehicle.id] });
    await database.write((tx) => updateRecord(tx, "vehicle", vehicle.id, { odometer: 70000 }));

    const { data } = await writeInvoice({ vehicleIds: [vehicle.id] }, id);

    expect(data.vehicles).toMatchObject([{ odometer: 61204 }]);
  });
});

describe("payments", () => {
  it("issues a draft", async () => {
    const { id } = await writeInvoice();

    await payInvoice(id, 10010);

    expect(await readInvoice(id)).toMatchObject({ status: "partial", data: { status: "sent" } });
  });

  it("reaches a balance of zero when a note is edited between two payments", async () => {
    const { id } = await writeInvoice();
    await payInvoice(id, 10010);
    await writeInvoice({ notes: "Thank you" }, id);

    await payInvoice(id, 20020);

    expect(await readInvoice(id)).toMatchObject({ status: "paid", balanceCents: 0 });
  });

  it("does not rewrite a sent invoice", async () => {
    const { id, revision } = await writeSentInvoice();

    await payInvoice(id, 10010);

    expect((await readInvoice(id)).revision).toBe(revision);
  });

  it("reopens an invoice when its payment is corrected to less", async () => {
    const { id } = await writeInvoice();
    const payment = await payInvoice(id, 30030);

    await database.write((tx) =>
      correctPayment(tx, payment.id, { ...payment.data, amountCents: 30000 }),
    );

    expect(await readInvoice(id)).toMatchObject({ status: "partial", balanceCents: 30 });
  });

  it("refuses a payment on a void invoice", async () => {
    const { id } = await writeSentInvoice();
    await database.write((tx) => voidInvoice(tx, id));

    await expect(payInvoice(id, 100)).rejects.toThrow("is void");
  });
});

describe("removal", () => {
  it("refuses to void an invoice that has a payment", async () => {
    const { id } = await writeInvoice();
    await payInvoice(id, 100);

    await expect(database.write((tx) => voidInvoice(tx, id))).rejects.toThrow("can't be voided");
  });

  it("voids an invoice whose payments net to zero", async () => {
    const { id } = await writeInvoice();
    await payInvoice(id, 100);
    await payInvoice(id, -100);

    await database.write((tx) => voidInvoice(tx, id));

    expect((await readInvoice(id)).status).toBe("void");
  });

  it("deletes a draft", async () => {
    const { id } = await writeInvoice();

    await database.write((tx) => deleteDraftInvoice(tx, id));

    expect(await readInvoice(id)).toBeNull();
  });

  it("refuses to delete a sent invoice", async () => {
    const { id } = await writeSentInvoice();

    await expect(database.write((tx) => deleteDraftInvoice(tx, id))).rejects.toThrow(
      "Only a draft",
    );
  });
});
