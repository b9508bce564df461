import { screen } from "@testing-library/react-native";

import { openTab, type User } from "./render-app";

export async function openQuoteList(user: User): Promise<void> {
  await openTab(user, "Billing");
  await user.press(await screen.findByText("Quotes"));
}

export async function openQuote(user: User, number: string): Promise<void> {
  await openQuoteList(user);
  await user.press(await screen.findByText(new RegExp(number)));
}
