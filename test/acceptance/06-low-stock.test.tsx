import { screen } from "@testing-library/react-native";

import { addOilFilters, openJobParts, seedJobAndStock } from "@test/actions/inventory-actions";
import { openTab, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

it("alerts on Today after a job takes a part from 3 to its reorder level of 2", async () => {
  const { user } = await renderApp({ seed: seedJobAndStock, online: false });
  await openJobParts(user);

  await addOilFilters(user, "1");

  expect(await screen.findByText("2 in stock")).toBeOnTheScreen();
  await pressButton(user, "Back");
  await openTab(user, "Today");
  expect(await screen.findByRole("button", { name: "1 part low" })).toBeOnTheScreen();
});
