import { strFromU8, unzipSync } from "fflate";

import { createRecord } from "@/database/records";
import { storeImage } from "@/sync/media/media-store";
import { uploadPendingMedia } from "@/sync/media/media-upload";
import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInPrint } from "@dev/stand-ins/stand-in-print";
import { buildExpense } from "@test/builders/expenses";
import { parseCsvRows } from "@test/documents/exported-csv";
import { createPaidInvoice } from "@test/fixtures/paid-invoice";
import { registerApiAccount } from "@test/sync/api-account";
import { createMediaContext } from "@test/sync/media-context";

import { createAccountantPackage } from "../accountant-package";
import { ExportCancelledError } from "../export-progress";

const RECEIPT_BYTES = Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 1, 2, 3]);

let backend;
let files;
let context;

beforeEach(async () => {
  backend = await startFakeBackend();
  files = createStandInFiles();
  const mediaContext = await createMediaContext(await registerApiAccount(backend.url), files);
  context = { ...mediaContext, print: createStandInPrint(files) };
});
afterEach(() => backend.close());

function createPackage(overrides = {}) {
  const control = { signal: new AbortController().signal, onProgress: jest.fn(), ...overrides };
  return createAccountantPackage(context, { year: 2026, basis: "payment" }, control);
}

async function readArchive() {
  return unzipSync(await files.readBytes("cache/accountant/Tax records 2026.zip"));
}

async function readCsvEntry(entryName) {
  return parseCsvRows(strFromU8((await readArchive())[entryName]));
}

async function addExpenseWithReceipt(vendor = "O'Reilly / Café") {
  const receiptRemoteId = await storeImage(
    context,
    `data:image/png;base64,${Buffer.from(RECEIPT_BYTES).toString("base64")}`,
  );
  const data = buildExpense({ date: "2026-03-04", vendor, receiptRemoteId });
  await context.database.write((tx) => createRecord(tx, "expense", data));
}

async function moveReceiptsToServer() {
  await uploadPendingMedia(context);
  await files.deleteDirectory("documents/media");
}

describe("createAccountantPackage", () => {
  it("contains the summary, the tables and the mileage log", async () => {
    await createPackage();

    expect(Object.keys(await readArchive())).toEqual([
      "Tax summary 2026.pdf",
      "Invoices.csv",
      "Payments.csv",
      "Expenses.csv",
      "Trips.csv",
      "Mileage log 2026.pdf",
    ]);
  });

  it("replaces an earlier package of the same year", async () => {
    await createPackage();
    await context.database.write((tx) => createPaidInvoice(tx, "2026-03-04"));

    await createPackage();

    expect(await readCsvEntry("Invoices.csv")).toMatchObject([{ Total: "100.00" }]);
  });

  it("stores each receipt under the distinct name in its expense row", async () => {
    await addExpenseWithReceipt();
    await addExpenseWithReceipt();

    await createPackage();

    const rows = await readCsvEntry("Expenses.csv");
    const receipts = Object.entries(await readArchive()).filter(([name]) => name.endsWith(".png"));
    expect(receipts).toEqual(rows.map((row) => [`Receipts/${row.Receipt}.png`, RECEIPT_BYTES]));
  });

  it("downloads a receipt that is only on the server", async () => {
    await addExpenseWithReceipt();
    await moveReceiptsToServer();

    expect((await createPackage()).missingReceipts).toEqual([]);
  });

  it("lists a receipt that cannot be downloaded", async () => {
    await addExpenseWithReceipt("AutoZone");
    await moveReceiptsToServer();
    backend.switches.isUnavailable = true;

    await createPackage();

    expect(await readCsvEntry("Missing receipts.csv")).toMatchObject([{ "Paid to": "AutoZone" }]);
  });

  it("stops downloading after a connection error", async () => {
    await addExpenseWithReceipt();
    await addExpenseWithReceipt();
    await moveReceiptsToServer();
    await backend.close();
    const sendRequest = jest.spyOn(context.apiClient, "sendRequest");

    await createPackage();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it("ends at full progress", async () => {
    await addExpenseWithReceipt();
    const onProgress = jest.fn();

    await createPackage({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it("leaves no file after a cancellation", async () => {
    const controller = new AbortController();

    const result = createPackage({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(ExportCancelledError);
    expect(files.listPaths()).toEqual([]);
  });
});
