import { screen } from "@testing-library/react-native";

import { openJob } from "@test/actions/job-actions";
import { fillField, pressButton, selectOption } from "@test/actions/screen-actions";

it("flags a budget of 100.00 after a part that costs 120.00", async () => {
  const { user } = await openJob({ budgetCents: 10000 });
  await selectOption(user, "Parts");

  await pressButton(user, /Bought for this job/);
  await fillField(user, "Part name", "Caliper");
  await fillField(user, "Cost each", "120");
  await pressButton(user, "Add to job");

  expect(await screen.findByText("Over budget by $20.00")).toBeOnTheScreen();
});
