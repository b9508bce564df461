import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

describe("app navigation", () => {
  it("opens on Sign in without a stored session", async () => {
    await renderApp({ signedIn: false });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("opens on Today from a stored session while offline", async () => {
    await renderApp({ online: false });

    expect(await screen.findByRole("tab", { name: "Today" })).toBeSelected();
  });

  it("shows a tab's screen when the tab is pressed", async () => {
    const { user } = await renderApp();

    await openTab(user, "Clients");

    expect(await screen.findByText("Add your first client")).toBeOnTheScreen();
  });

  it("opens on a retry after the database failed to open", async () => {
    const { user, standIns, restartApp } = await renderApp();
    jest.spyOn(standIns, "openDatabase").mockRejectedValueOnce(new Error("disk I/O error"));
    await restartApp();

    await pressButton(user, "Try again");

    expect(await screen.findByRole("tab", { name: "Today" })).toBeSelected();
  });
});
