import { screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { readExportedText } from "@test/documents/exported-files";

const INVOICE_NUMBERS = ["INV-00001", "INV-00002", "INV-00003"];

it("shares three invoices as a CSV file with a header row and three rows", async () => {
  const { user, standIns } = await renderApp({
    online: false,
    seed: async (tx) => {
      for (const [index, number] of INVOICE_NUMBERS.entries()) {
        await createRecord(tx, "invoice", buildInvoice({ number, issuedAt: `2026-12-1${index}` }));
      }
    },
  });
  await openFromMore(user, "Export");
  await screen.findByText("3 invoices");

  await pressButton(user, "Export CSV");

  await waitFor(() =>
    expect(standIns.share.sharedFiles).toMatchObject([
      { fileName: "Invoices.csv", mimeType: "text/csv" },
    ]),
  );
  const text = await readExportedText(standIns.files, standIns.share.sharedFiles[0]);
  const firstCells = text
    .trim()
    .split("\r\n")
    .map((line) => line.split(",")[0]);
  expect(firstCells).toEqual(["Number", ...INVOICE_NUMBERS]);
});
