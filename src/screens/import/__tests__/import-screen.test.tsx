import { screen, waitFor } from "@testing-library/react-native";

import { countPlannedRecords } from "@/database/repositories/transfer/import-plan";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { openTab, pressButton, pressText, selectOption } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

async function chooseFile(text: string, fileName = "List.csv") {
  const { user, standIns, database } = await renderApp({ online: false });
  standIns.documentPicker.setDocument({ fileName, text });
  await openTab(user, "Clients");
  await pressButton(user, "Import a spreadsheet");
  await pressButton(user, "Choose a CSV file");
  return { user, database };
}

async function importFile(text: string) {
  const { user } = await chooseFile(text);
  await pressButton(user, "Preview");
  await pressButton(user, /^Import \d+ rows/);
  return user;
}

it("lists imported clients", async () => {
  const user = await importFile(DEMO_CLIENTS_CSV);

  await pressButton(user, "View clients");

  expect(await screen.findByText("Noor Haddad")).toBeOnTheScreen();
});

it("lists imported parts", async () => {
  const user = await importFile(DEMO_PARTS_CSV);

  await pressButton(user, "View parts");

  expect(await screen.findByText("Serpentine belt")).toBeOnTheScreen();
});

it("undoes an import from the list of past imports", async () => {
  const user = await importFile(DEMO_CLIENTS_CSV);
  await pressButton(user, "Import another file");

  await pressButton(user, "Undo List.csv");
  await pressButton(user, "Undo import");

  expect(await screen.findByText("Removed 8 records.")).toBeOnTheScreen();
});

it("keeps a column that the user matched after going back from the preview", async () => {
  const { user } = await chooseFile("Who,Phone\nDana Ruiz,555-0142");
  await pressButton(user, "Who: Left out");
  await selectOption(user, "Name");
  await pressButton(user, "Preview");
  await screen.findByText("1 client");

  await pressButton(user, "Back");

  expect(await screen.findByRole("button", { name: "Who: Name" })).toBeOnTheScreen();
});

it("shows only the rows of the chosen outcome", async () => {
  const { user } = await chooseFile(DEMO_CLIENTS_CSV);
  await pressButton(user, "Preview");
  await screen.findByText("Greta Lindqvist");

  await pressText(user, "Duplicate · 1");

  await waitFor(() => expect(screen.queryByText("Greta Lindqvist")).not.toBeOnTheScreen());
  expect(screen.getByText("Same client as row 7.")).toBeOnTheScreen();
});

it("previews the file again after a column is matched differently", async () => {
  const { user } = await chooseFile("Name,Who\nDana Ruiz,Mia Chen");
  await pressButton(user, "Preview");
  await screen.findByText("Row 2");
  await pressButton(user, "Back");
  await pressButton(user, "Who: Left out");
  await selectOption(user, "Name");

  await pressButton(user, "Preview");

  await screen.findByText("Row 2");
  expect(screen.getByText("Mia Chen")).toBeOnTheScreen();
});

it("discards the plan after going back from the preview", async () => {
  const { user, database } = await chooseFile(DEMO_CLIENTS_CSV);
  await pressButton(user, "Preview");
  await screen.findByText("Greta Lindqvist");

  await pressButton(user, "Back");

  await waitFor(async () => expect(await countPlannedRecords(database.reader)).toEqual({}));
});

it("says when the preview cannot be stored", async () => {
  const { user, database } = await chooseFile(DEMO_CLIENTS_CSV);
  jest.spyOn(database, "write").mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await pressButton(user, "Preview");

  expect(await screen.findByText(/Couldn't check the file.*free storage/)).toBeOnTheScreen();
});

it("explains how to save a workbook as CSV", async () => {
  await chooseFile("PK", "Clients.xlsx");

  expect(await screen.findByText(/is a workbook.*Save As/)).toBeOnTheScreen();
});
