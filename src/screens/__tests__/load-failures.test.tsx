import { screen } from "@testing-library/react-native";

import { openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

/** Launches the app on a database that rejects reads of `tableNames` until `clearFault` is called. */
async function renderWithUnreadableTables(...tableNames: string[]) {
  const { user, standIns, restartApp } = await renderApp({ online: false });
  const { openDatabase } = standIns;
  const readPattern = new RegExp(`^select .*"(${tableNames.join("|")})"`, "s");
  let hasFault = true;
  jest.spyOn(standIns, "openDatabase").mockImplementation(async (accountId) => {
    const connection = await openDatabase(accountId);
    return {
      ...connection,
      async executeStatement(statement, parameters) {
        if (hasFault && readPattern.test(statement)) throw new Error("disk I/O error");
        return connection.executeStatement(statement, parameters);
      },
    };
  });
  await restartApp();
  return {
    user,
    clearFault() {
      hasFault = false;
    },
  };
}

it("does not report an empty day when the stops fail to load", async () => {
  await renderWithUnreadableTables("jobs");

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText("No stops")).not.toBeOnTheScreen();
});

it("reloads a screen's other failed queries from one Try again", async () => {
  const { user, clearFault } = await renderWithUnreadableTables("jobs", "revenue_entries");
  await screen.findByText("Couldn't load this");
  await screen.findByLabelText("Collected: –");
  clearFault();

  await pressButton(user, "Try again");

  expect(await screen.findByLabelText("Collected: $0")).toBeOnTheScreen();
});

it("counts the records to export again after a failure", async () => {
  const { user, clearFault } = await renderWithUnreadableTables("invoices", "invoice_summaries");
  await openFromMore(user, "Export");
  await screen.findByText("Couldn't read your records.");
  clearFault();

  await pressButton(user, "Try again");

  expect(await screen.findByText("0 invoices")).toBeOnTheScreen();
});
