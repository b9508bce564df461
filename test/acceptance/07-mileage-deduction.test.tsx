import { screen, waitFor } from "@testing-library/react-native";

import { logTrip, openMileage } from "@test/actions/mileage-actions";
import { fillField, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

it("deducts $8.75 for a 12.5-mile trip at a rate of 0.70", async () => {
  const { user } = await renderApp({ online: false });
  await openMileage(user);
  await pressButton(user, "Set rate");
  await fillField(user, "Rate per mile", "0.70");
  await pressButton(user, "Save rate");
  await waitFor(() => expect(screen.queryAllByLabelText("Rate per mile").length).toBe(0));

  await logTrip(user, "12.5");

  expect(await screen.findByText("12.5 business miles at $0.70 a mile")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /Front brakes/ })).toHaveTextContent(/\$8\.75/);
  expect(screen.getAllByText("$8.75")).toHaveLength(2);
});
