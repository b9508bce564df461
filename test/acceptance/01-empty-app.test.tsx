import { screen } from "@testing-library/react-native";

import { fillField, openTab, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

describe("an empty app", () => {
  it("lists the first vehicle under its client with a health score of 100", async () => {
    const { user } = await renderApp();

    await openTab(user, "Clients");
    await pressButton(user, "Add client");
    await fillField(user, "Name", "Dana Ruiz");
    await pressButton(user, "Save client");

    await pressButton(user, "Add vehicle");
    await fillField(user, "VIN", "1HGCM82633A004352");
    await fillField(user, "Year", "2003");
    await fillField(user, "Make", "Honda");
    await fillField(user, "Model", "Accord");
    await pressButton(user, "Save vehicle");

    const vehicleRow = await screen.findByRole("button", { name: /2003 Honda Accord/ });
    expect(vehicleRow).toHaveTextContent(/Health 100/);
    expect(screen.getByText("Dana Ruiz")).toBeOnTheScreen();
  });
});
