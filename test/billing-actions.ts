import { screen } from "@testing-library/react-native";

import { openTab, type User } from "./render-app";

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("button", { name }));
}

/** Replaces the text of each field, keyed by label. */
export async function fillFields(user: User, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
}

export async function startInvoice(user: User, clientName: string): Promise<void> {
  await openTab(user, "Billing");
  await screen.findByText("Write your first invoice");
  await pressButton(user, "New invoice");
  await pressButton(user, "Client");
  await user.press(await screen.findByRole("radio", { name: new RegExp(clientName) }));
}

export async function addPartLine(user: User, textByLabel: Record<string, string>): Promise<void> {
  await pressButton(user, "Add part");
  await fillFields(user, { Description: "Front rotor", ...textByLabel });
  await pressButton(user, "Add line");
}

export async function openInvoice(user: User, number: string): Promise<void> {
  await openTab(user, "Billing");
  await user.press(await screen.findByRole("radio", { name: "All" }));
  await user.press(await screen.findByText(new RegExp(number)));
}

export async function submitPayment(user: User, amount: string): Promise<void> {
  await pressButton(user, "Record payment");
  await fillFields(user, { Amount: amount });
  await pressButton(user, /^Record /);
}
