import { screen } from "@testing-library/react-native";

import { addOilFilters, openJobParts, seedJobAndStock } from "@test/actions/inventory-actions";
import { fillField, pressButton, selectOption } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

/** Submits the sheet inside an open transaction, which blocks its read of the stock until then. */
async function addOilFiltersBeforeStockLoads({ database, user }, qty) {
  await pressButton(user, /^From stock/);
  await screen.findByRole("radio", { name: "Oil filter" });
  await database.write(async () => {
    await selectOption(user, "Oil filter");
    await fillField(user, "Quantity", qty);
    await pressButton(user, "Add to job");
  });
}

it("warns of an overdraft that is submitted before the stock has loaded", async () => {
  const app = await renderApp({ seed: seedJobAndStock });
  await openJobParts(app.user);

  await addOilFiltersBeforeStockLoads(app, "5");

  expect(await screen.findByText(/Your stock shows 3\. It will go to -2 /)).toBeOnTheScreen();
});

it("warns of an overdraft that the stock cached before the previous use would cover", async () => {
  const app = await renderApp({ seed: seedJobAndStock });
  await openJobParts(app.user);
  await addOilFilters(app.user, "2");
  await screen.findByText("1 in stock");

  await addOilFiltersBeforeStockLoads(app, "2");

  expect(await screen.findByText(/Your stock shows 1\. It will go to -1 /)).toBeOnTheScreen();
});
