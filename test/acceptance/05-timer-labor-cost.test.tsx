import { screen } from "@testing-library/react-native";

import { openJob } from "@test/actions/job-actions";
import { openFromMore, pressButton } from "@test/actions/screen-actions";
import { setClock } from "@test/app/clock";

afterEach(() => jest.useRealTimers());

async function runTimerForHalfAnHour() {
  setClock("09:00");
  const app = await openJob();
  await pressButton(app.user, "Start timer");
  await screen.findByRole("button", { name: "Stop timer" });
  setClock("09:30");
  await pressButton(app.user, "Stop timer");
  await screen.findByRole("button", { name: "Start timer" });
  return app;
}

it("costs 45.00 for 30 minutes at 90.00", async () => {
  await runTimerForHalfAnHour();

  expect(await screen.findByText("$45.00 labor so far")).toBeOnTheScreen();
});

it("adds 30 minutes to the weekly total as 0.5 h", async () => {
  const { user } = await runTimerForHalfAnHour();

  await pressButton(user, "Back");
  await openFromMore(user, "Time");

  expect(await screen.findByLabelText("This week: 0.5 h")).toBeOnTheScreen();
});
