import { screen, waitFor } from "@testing-library/react-native";

import { writeRecords } from "@/database/records";
import { MAX_PDF_ROWS } from "@/domain/transfer/exports";
import { openFromMore, pickOption, pressButton, selectOption } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildSupplier } from "@test/builders/inventory";

async function openSupplierExport(supplierCount: number) {
  const app = await renderApp({
    online: false,
    seed: (tx) =>
      writeRecords(
        tx,
        "supplier",
        Array.from({ length: supplierCount }, () => ({ id: tx.createId(), data: buildSupplier() })),
      ),
  });
  await openFromMore(app.user, "Export");
  await pickOption(app.user, "What to export", "Suppliers");
  return app;
}

it("offers CSV in place of a PDF above the row limit", async () => {
  const { user } = await openSupplierExport(MAX_PDF_ROWS + 1);
  await selectOption(user, "PDF");

  await pressButton(user, "Use CSV");

  expect(await screen.findByRole("button", { name: "Export CSV" })).toBeOnTheScreen();
});

it("says when the dates hold nothing", async () => {
  const { user } = await openSupplierExport(1);

  await pickOption(user, "Dates", "Last year");

  expect(await screen.findByText(/Nothing to export/)).toBeOnTheScreen();
});

it("shares everything as JSON", async () => {
  const { user, standIns } = await openSupplierExport(1);
  await pickOption(user, "What to export", "Everything");

  await pressButton(user, "Export JSON");

  await waitFor(() =>
    expect(standIns.share.sharedFiles).toMatchObject([{ mimeType: "application/json" }]),
  );
});

it("says when the file cannot be written", async () => {
  const { user, standIns } = await openSupplierExport(1);
  standIns.files.setStorageFull(true);

  await pressButton(user, "Export CSV");

  expect(await screen.findByText(/Couldn't make the file/)).toBeOnTheScreen();
});

it("says when the device has no share sheet", async () => {
  const { user, standIns } = await openSupplierExport(1);
  standIns.share.setResult("unavailable");

  await pressButton(user, "Export CSV");

  expect(await screen.findByText("Couldn't open the share sheet.")).toBeOnTheScreen();
});
