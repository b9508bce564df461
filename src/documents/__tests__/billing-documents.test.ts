import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { markInvoiceSent } from "@/database/repositories/billing/invoices";
import {
  readInvoiceDocumentData,
  readQuoteDocumentData,
  setPhotosIncluded,
} from "@/database/repositories/billing/printed-documents";
import { updateSettings } from "@/database/repositories/settings";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildPhoto } from "@test/builders/jobs";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { getDocumentText } from "@test/documents/document-text";
import { openTestDatabase } from "@test/storage/test-database";

import { renderInvoiceDocument } from "../billing/invoice-document";
import { renderQuoteDocument } from "../billing/quote-document";

const VAN = { vehicleId: "van", year: 2020, make: "Ford", model: "Transit", plate: "HBR-1" };
const SEDAN = {
  vehicleId: "sedan",
  year: 2003,
  make: "Honda",
  model: "Accord",
  vin: "1HGCM82633A004352",
  plate: "KLM-4821",
  odometer: 61204,
};

let database;
let clientId;

async function insertRecord(entity, data) {
  return (await database.write((tx) => createRecord(tx, entity, data))).id;
}

function insertInvoice(overrides = {}) {
  return insertRecord("invoice", buildInvoice({ clientId, ...overrides }));
}

async function insertApprovedQuote(approvalOverrides = {}) {
  const quote = buildQuote({ clientId });
  const quoteId = await insertRecord("quote", quote);
  await insertRecord("quoteApproval", buildQuoteApproval({ quoteId, quote, ...approvalOverrides }));
  return quoteId;
}

async function printInvoice(invoiceId) {
  return renderInvoiceDocument(await readInvoiceDocumentData(database.reader, invoiceId));
}

async function printQuote(quoteId) {
  return renderQuoteDocument(await readQuoteDocumentData(database.reader, quoteId));
}

async function getInvoiceText(invoiceId) {
  return getDocumentText(await printInvoice(invoiceId));
}

beforeEach(async () => {
  database = await openTestDatabase();
  clientId = await insertRecord("client", buildClient({ address: "418 Alder St" }));
});

afterEach(() => database.close());

describe("an invoice", () => {
  it("prints markup characters as text", async () => {
    const id = await insertInvoice({
      lineItems: [buildLineItem({ description: 'Pads <worn> & 17" rotors' })],
    });

    expect(await getInvoiceText(id)).toContain("Pads &lt;worn&gt; &amp; 17&quot; rotors");
  });

  it("prices 50 minutes at 95.00 an hour as 79.17", async () => {
    const id = await insertInvoice({
      lineItems: [buildLineItem({ minutes: 50, unitPriceCents: 9500 })],
    });

    expect(await getInvoiceText(id)).toContain("50m $95.00/h $79.17");
  });

  it("is identical whatever its lines cost", async () => {
    const withoutCostId = await insertInvoice();
    const withCostId = await insertInvoice({ lineItems: [buildLineItem({ unitCostCents: 4137 })] });

    expect(await printInvoice(withCostId)).toEqual(await printInvoice(withoutCostId));
  });

  it("subtotals labor and parts above the discount and the tax", async () => {
    const lineItems = [
      buildLineItem({ kind: "part", unitPriceCents: 20000 }),
      buildLineItem({ unitPriceCents: 30000, taxable: false }),
    ];
    const id = await insertInvoice({ lineItems, taxRate: "8.25", discountCents: 5000 });

    expect(await getInvoiceText(id)).toContain(
      "Labor $300.00 Parts $200.00 Subtotal $500.00 Discount -$50.00 Tax on parts (8.25%) $14.85 Total $464.85",
    );
  });

  it("identifies the vehicle", async () => {
    const id = await insertInvoice({ vehicles: [SEDAN] });

    expect(await getInvoiceText(id)).toContain(
      "2003 Honda Accord VIN 1HGCM82633A004352 Plate KLM-4821 Odometer 61,204 mi",
    );
  });

  it.each([
    [4000, "Cash -$40.00 Balance due $60.00"],
    [10000, "Paid in full"],
    [12000, "Overpaid $20.00"],
  ])("shows a payment of %i cents as %s", async (amountCents, expected) => {
    const invoiceId = await insertInvoice();
    await insertRecord("payment", buildPayment({ invoiceId, amountCents }));

    expect(await getInvoiceText(invoiceId)).toContain(expected);
  });

  it("asks for nothing when it is void", async () => {
    const id = await insertInvoice({ status: "void" });

    expect(await getInvoiceText(id)).toContain("Void Balance due $0.00");
  });

  it("cites the approval of its quote", async () => {
    const id = await insertInvoice({ quoteIds: [await insertApprovedQuote()] });

    expect(await getInvoiceText(id)).toContain(
      "Quote Q-00001 approved by phone for $100.00. Dana Ruiz",
    );
  });

  it("prints the current terms while it is a draft", async () => {
    const id = await insertInvoice({ status: "draft" });

    await database.write((tx) => updateSettings(tx, { documents: { terms: "Checks welcome" } }));

    expect(await getInvoiceText(id)).toContain("Terms Checks welcome");
  });

  it("reprints as it was sent after the client moves and becomes tax-exempt", async () => {
    const id = await insertInvoice({ status: "draft", taxRate: "8" });
    const sentDocument = await printInvoice(id);

    await database.write(async (tx) => {
      await markInvoiceSent(tx, id);
      await updateRecord(tx, "client", clientId, {
        address: "9 Oak Ave",
        taxExempt: true,
        taxId: "74-1",
      });
      await updateSettings(tx, { business: { name: "Renamed" }, documents: { terms: "New" } });
    });

    expect(sentDocument.markup).toContain("418 Alder St");
    expect(await printInvoice(id)).toEqual(sentDocument);
  });
});

describe("a fleet invoice", () => {
  const vehicles = [VAN, SEDAN];

  it("groups and subtotals its lines by vehicle", async () => {
    const lineItems = ["van", "sedan", "van"].map((vehicleId) => buildLineItem({ vehicleId }));
    const id = await insertInvoice({ vehicles, lineItems });

    expect(await getInvoiceText(id)).toContain(
      "Subtotal · 2020 Ford Transit $200.00 2003 Honda Accord VIN 1HGCM82633A004352",
    );
  });

  it("lists a vehicle that has no line of its own", async () => {
    const id = await insertInvoice({ vehicles, lineItems: [buildLineItem({ vehicleId: "van" })] });

    expect(await getInvoiceText(id)).toContain("2003 Honda Accord 1HGCM82633A004352 KLM-4821");
  });
});

describe("photos", () => {
  async function insertInvoiceWithPhotos(kinds) {
    const id = await insertInvoice();
    const photoIds = await Promise.all(
      kinds.map((kind) => insertRecord("photo", buildPhoto({ kind, remoteId: kind }))),
    );
    await database.write((tx) =>
      setPhotosIncluded(tx, { entity: "invoice", id }, { photoIds, isIncluded: true }),
    );
    return { id, photoIds };
  }

  it("prints before photos ahead of after photos", async () => {
    const { id } = await insertInvoiceWithPhotos(["after", "before"]);

    expect(await getInvoiceText(id)).toContain("Photos Before After");
  });

  it("omits a deleted photo", async () => {
    const { id, photoIds } = await insertInvoiceWithPhotos(["before", "after"]);

    await database.write((tx) => deleteRecord(tx, "photo", photoIds[0]));

    expect(await getInvoiceText(id)).toContain("Photos After");
  });

  it("refuses a change on an approved quote", async () => {
    const id = await insertApprovedQuote();

    const write = database.write((tx) =>
      setPhotosIncluded(tx, { entity: "quote", id }, { photoIds: ["photo"], isIncluded: true }),
    );

    await expect(write).rejects.toThrow("approved");
  });
});

describe("a quote", () => {
  it("has a line to sign until it is approved", async () => {
    const id = await insertRecord("quote", buildQuote({ clientId }));

    expect(getDocumentText(await printQuote(id))).toContain("Signature and date");
  });

  it("shows the client's signature", async () => {
    const id = await insertApprovedQuote({ method: "signature", signaturePng: "c2lnbmVk" });

    expect((await printQuote(id)).markup).toContain('src="data:image/png;base64,c2lnbmVk"');
  });

  it("prints as approved after another device overwrites it", async () => {
    const id = await insertApprovedQuote();
    const approvedDocument = await printQuote(id);

    await database.write((tx) =>
      updateRecord(tx, "quote", id, buildQuote({ clientId, totalCents: 99900 })),
    );

    expect(await printQuote(id)).toEqual(approvedDocument);
  });
});
