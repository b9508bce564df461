import { updateRecord } from "@/database/records";
import { markInvoiceSent } from "@/database/repositories/billing/invoices";
import {
  readInvoiceDocumentData,
  setPhotosIncluded,
} from "@/database/repositories/billing/printed-documents";
import { updateSettings } from "@/database/repositories/settings";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildLineItem } from "@test/builders/documents";
import { buildPhoto } from "@test/builders/jobs";
import { getDocumentText } from "@test/documents/document-text";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { renderInvoiceDocument } from "../invoice-document";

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

const { database, submitApproval, submitQuote } = setUpQuoteFixture();

async function createInvoice(overrides = {}) {
  const data = buildInvoice({ clientId: CLIENT_ID, ...overrides });
  return (await database.createRecord("invoice", data)).id;
}

async function printInvoice(invoiceId) {
  return renderInvoiceDocument(await readInvoiceDocumentData(database.reader, invoiceId));
}

async function getInvoiceText(invoiceId) {
  return getDocumentText(await printInvoice(invoiceId));
}

describe("an invoice", () => {
  it("prints markup characters as text", async () => {
    const id = await createInvoice({
      lineItems: [buildLineItem({ description: 'Pads <worn> & 17" rotors' })],
    });

    expect(await getInvoiceText(id)).toContain("Pads &lt;worn&gt; &amp; 17&quot; rotors");
  });

  it("prices 50 minutes at 95.00 an hour as 79.17", async () => {
    const id = await createInvoice({
      lineItems: [buildLineItem({ minutes: 50, unitPriceCents: 9500 })],
    });

    expect(await getInvoiceText(id)).toContain("50m $95.00/h $79.17");
  });

  it("is identical whatever its lines cost", async () => {
    const withoutCostId = await createInvoice();
    const withCostId = await createInvoice({ lineItems: [buildLineItem({ unitCostCents: 4137 })] });

    expect(await printInvoice(withCostId)).toEqual(await printInvoice(withoutCostId));
  });

  it("subtotals labor and parts above the discount and the tax", async () => {
    const lineItems = [
      buildLineItem({ kind: "part", unitPriceCents: 20000 }),
      buildLineItem({ unitPriceCents: 30000, taxable: false }),
    ];
    const id = await createInvoice({ lineItems, taxRate: "8.25", discountCents: 5000 });

    expect(await getInvoiceText(id)).toContain(
      "Labor $300.00 Parts $200.00 Subtotal $500.00 Discount -$50.00 Tax on parts (8.25%) $14.85 Total $464.85",
    );
  });

  it("identifies the vehicle", async () => {
    const id = await createInvoice({ vehicles: [SEDAN] });

    expect(await getInvoiceText(id)).toContain(
      "2003 Honda Accord VIN 1HGCM82633A004352 Plate KLM-4821 Odometer 61,204 mi",
    );
  });

  it.each([
    [4000, "Cash -$40.00 Balance due $60.00"],
    [10000, "Paid in full"],
    [12000, "Overpaid $20.00"],
  ])("shows a payment of %i cents as %s", async (amountCents, expected) => {
    const invoiceId = await createInvoice();
    await database.createRecord("payment", buildPayment({ invoiceId, amountCents }));

    expect(await getInvoiceText(invoiceId)).toContain(expected);
  });

  it("asks for nothing when it is void", async () => {
    const id = await createInvoice({ status: "void" });

    expect(await getInvoiceText(id)).toContain("Void Balance due $0.00");
  });

  it("cites the approval of its quote", async () => {
    const quote = await submitQuote();
    await submitApproval(quote, { method: "phone" });
    const id = await createInvoice({ quoteIds: [quote.id] });

    expect(await getInvoiceText(id)).toContain(
      "Quote Q-00001 approved by phone for $300.00. Dana Ruiz",
    );
  });

  it("prints the client's current address while it is a draft", async () => {
    const id = await createInvoice({ status: "draft" });

    expect(await getInvoiceText(id)).toContain("418 Alder St");
  });

  it("prints the current terms while it is a draft", async () => {
    const id = await createInvoice({ status: "draft" });

    await database.write((tx) => updateSettings(tx, { documents: { terms: "Checks welcome" } }));

    expect(await getInvoiceText(id)).toContain("Terms Checks welcome");
  });

  it("reprints as it was sent after the client moves and becomes tax-exempt", async () => {
    const id = await createInvoice({ status: "draft", taxRate: "8" });
    const sentDocument = await printInvoice(id);

    await database.write(async (tx) => {
      await markInvoiceSent(tx, id);
      await updateRecord(tx, "client", CLIENT_ID, {
        address: "9 Oak Ave",
        taxExempt: true,
        taxId: "74-1",
      });
      await updateSettings(tx, { business: { name: "Renamed" }, documents: { terms: "New" } });
    });

    expect(await printInvoice(id)).toEqual(sentDocument);
  });
});

describe("a fleet invoice", () => {
  const vehicles = [VAN, SEDAN];

  it("groups and subtotals its lines by vehicle", async () => {
    const lineItems = ["van", "sedan", "van"].map((vehicleId) => buildLineItem({ vehicleId }));
    const id = await createInvoice({ vehicles, lineItems });

    expect(await getInvoiceText(id)).toContain(
      "Subtotal · 2020 Ford Transit $200.00 2003 Honda Accord VIN 1HGCM82633A004352",
    );
  });

  it("lists a vehicle that has no line of its own", async () => {
    const id = await createInvoice({ vehicles, lineItems: [buildLineItem({ vehicleId: "van" })] });

    expect(await getInvoiceText(id)).toContain("2003 Honda Accord 1HGCM82633A004352 KLM-4821");
  });
});

describe("photos", () => {
  async function createInvoiceWithPhotos(kinds) {
    const id = await createInvoice();
    const photos = await Promise.all(
      kinds.map((kind) => database.createRecord("photo", buildPhoto({ kind, remoteId: kind }))),
    );
    const photoIds = photos.map((photo) => photo.id);
    await database.write((tx) =>
      setPhotosIncluded(tx, { entity: "invoice", id }, { photoIds, isIncluded: true }),
    );
    return { id, photoIds };
  }

  it("prints before photos ahead of after photos", async () => {
    const { id } = await createInvoiceWithPhotos(["after", "before"]);

    expect(await getInvoiceText(id)).toContain("Photos Before After");
  });

  it("omits a deleted photo", async () => {
    const { id, photoIds } = await createInvoiceWithPhotos(["before", "after"]);

    await database.deleteRecord("photo", photoIds[0]);

    expect(await getInvoiceText(id)).toContain("Photos After");
  });
});
