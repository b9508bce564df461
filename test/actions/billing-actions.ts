import { screen } from "@testing-library/react-native";

import type { User } from "@test/app/render-app";

import {
  fillField,
  openTab,
  pickOption,
  pressButton,
  pressText,
  selectOption,
} from "./screen-actions";

export async function startInvoice(user: User, clientName: string): Promise<void> {
  await openTab(user, "Billing");
  await screen.findByText("Write your first invoice");
  await pressButton(user, "New invoice");
  await pickOption(user, "Client", new RegExp(clientName));
}

export async function addPartLine(user: User, textByLabel: Record<string, string>): Promise<void> {
  await pressButton(user, "Add part");
  await fillField(user, "Description", "Front rotor");
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(user, label, text);
  }
  await pressButton(user, "Add line");
}

export async function openInvoice(user: User, number: string): Promise<void> {
  await openTab(user, "Billing");
  await selectOption(user, "All");
  await pressText(user, new RegExp(number));
}

export async function submitPayment(user: User, amount: string): Promise<void> {
  await pressButton(user, "Record payment");
  await fillField(user, "Amount", amount);
  await pressButton(user, /^Record /);
}
