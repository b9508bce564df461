import { screen } from "@testing-library/react-native";

import type { User } from "./render-app";

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("button", { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(user: User, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}
