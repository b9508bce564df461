import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { addDays, getYear, toLocalDate } from "@/domain/dates";
import { getDefaultTaxDate } from "@/domain/reports/report-periods";
import { openFromMore, pressButton, selectOption } from "@test/actions/screen-actions";
import { setClock } from "@test/app/clock";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildExpense } from "@test/builders/expenses";
import { getDocumentText } from "@test/documents/document-text";
import { createPaidInvoice } from "@test/fixtures/paid-invoice";

const TODAY = toLocalDate(new Date());
const TAX_DATE = getDefaultTaxDate(TODAY);

async function seedSale(tx, date = TODAY) {
  const client = await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
  const lineItems = [buildLineItem({ kind: "part", unitPriceCents: 20000, unitCostCents: 12000 })];
  await createPaidInvoice(tx, date, { clientId: client.id, lineItems, taxRate: "8" });
}

function seedExpense(tx, overrides = {}) {
  const fields = { category: "supplies", description: "Shop towels", date: TAX_DATE };
  return createRecord(tx, "expense", buildExpense({ ...fields, ...overrides }));
}

async function openReport(title, seed) {
  const app = await renderApp({ seed, online: false });
  await openFromMore(app.user, title);
  return app;
}

describe("Reports", () => {
  it("steps back to an earlier week", async () => {
    const { user } = await openReport("Reports", (tx) => seedSale(tx, addDays(TODAY, -7)));
    await screen.findByText("Down 100%");

    await pressButton(user, "Previous week");

    expect(await screen.findByText("$80 gross profit")).toBeOnTheScreen();
  });

  it("says that a period has no sales in place of an empty chart", async () => {
    await openReport("Reports", undefined);

    expect(await screen.findByText("No sales in this period")).toBeOnTheScreen();
  });

  it("counts an unpaid invoice after a switch to invoice date", async () => {
    const { user } = await openReport("Reports", (tx) =>
      createRecord(tx, "invoice", buildInvoice({ issuedAt: TODAY })),
    );
    await screen.findByText("0 jobs");

    await selectOption(user, "Invoice date");

    expect(await screen.findByText("$100 gross profit")).toBeOnTheScreen();
  });

  it("updates when a payment is saved", async () => {
    const { database } = await openReport("Reports", undefined);
    await screen.findByText("0 jobs");

    await act(() => database.write((tx) => seedSale(tx)));

    expect(await screen.findByText("$80 gross profit")).toBeOnTheScreen();
  });

  it("opens the records behind a figure", async () => {
    const { user } = await openReport("Reports", (tx) => seedSale(tx));

    await pressButton(user, /Profit margin/);

    expect(await screen.findByRole("button", { name: /INV-00001 · Cash/ })).toHaveTextContent(
      /\$80\.00/,
    );
  });

  it("shares the period as a PDF", async () => {
    const { user, standIns } = await openReport("Reports", (tx) => seedSale(tx));

    await pressButton(user, "Share as PDF");

    await waitFor(() => expect(standIns.share.sharedFiles).toHaveLength(1));
    expect(getDocumentText(standIns.print.createdDocuments[0])).toContain(
      "Parts $200.00 $120.00 $80.00 40%",
    );
  });
});

describe("a business whose records start this January", () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ["Sales tax", "Tax collected · Q1 2027"],
    ["Profit and loss", "Net profit · 2027"],
  ])("opens %s on the current year", async (title, label) => {
    setClock("09:00");

    await openReport(title, (tx) => seedSale(tx, "2027-01-08"));

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

describe("Sales tax", () => {
  it("opens on the period that is being filed", async () => {
    await openReport("Sales tax", (tx) => seedSale(tx, TAX_DATE));

    expect(await screen.findByRole("button", { name: /On \$200\.00/ })).toHaveTextContent(
      /\$16\.00/,
    );
  });
});

describe("Profit and loss", () => {
  async function requestPackage(user) {
    await pressButton(user, "Send to accountant");
    await pressButton(user, "Share ZIP file");
  }

  it("shows the year's income in the header", async () => {
    await openReport("Profit and loss", (tx) => seedSale(tx, TAX_DATE));

    expect(await screen.findByLabelText("Income: $200")).toBeOnTheScreen();
  });

  it("opens the expenses behind a line", async () => {
    const { user } = await openReport("Profit and loss", (tx) => seedExpense(tx));

    await pressButton(user, /Line 22/);

    expect(await screen.findByText("Shop towels")).toBeOnTheScreen();
  });

  it("shares the year as one ZIP while offline", async () => {
    const { user, standIns } = await openReport("Profit and loss", (tx) => seedSale(tx, TAX_DATE));

    await requestPackage(user);

    const fileName = `Tax records ${getYear(TAX_DATE)}.zip`;
    await waitFor(() => expect(standIns.share.sharedFiles).toMatchObject([{ fileName }]));
  });

  it("names a missing receipt before sharing", async () => {
    const { user, standIns } = await openReport("Profit and loss", (tx) =>
      seedExpense(tx, { receiptRemoteId: randomUUID() }),
    );

    await requestPackage(user);

    expect(await screen.findByText("Shop towels")).toBeOnTheScreen();
    expect(standIns.share.sharedFiles).toEqual([]);
  });

  it("explains a failure on a full phone", async () => {
    const { user, standIns } = await openReport("Profit and loss", undefined);
    standIns.files.setStorageFull(true);

    await requestPackage(user);

    expect(await screen.findByText(/Couldn't make the file/)).toBeOnTheScreen();
  });
});
