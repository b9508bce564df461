import { screen, waitFor } from "@testing-library/react-native";

import type { User } from "@test/app/render-app";

export async function openTab(user: User, name: string): Promise<void> {
  await user.press(await screen.findByRole("tab", { name }));
}

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("button", { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(user: User, label: string | RegExp, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function pressText(user: User, text: string | RegExp): Promise<void> {
  await user.press(await screen.findByText(text));
}

export async function toggleCheckbox(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("checkbox", { name }));
}

export async function toggleSwitch(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("switch", { name }));
}

/** Presses a segment, a chip or a row of a picker. */
export async function selectOption(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("radio", { name }));
}

/** Opens the picker field labelled `label`, and selects the option `name`. */
export async function pickOption(user: User, label: string, name: string | RegExp): Promise<void> {
  await pressButton(user, label);
  await selectOption(user, name);
}

/** Opens the date or time picker behind the button `name`, and enters YYYY-MM-DD or HH:mm. */
export async function pickDateOrTime(user: User, name: string, value: string): Promise<void> {
  await pressButton(user, name);
  await fillField(user, "Picker value", value);
  await pressButton(user, "OK");
}

/** Presses an action in the header's "More actions" menu. */
export async function pressMenuAction(user: User, name: string | RegExp): Promise<void> {
  await pressButton(user, "More actions");
  await pressButton(user, name);
}

/** Opens the More tab, then presses the row with each of `titles` in turn. */
export async function openFromMore(user: User, ...titles: string[]): Promise<void> {
  await openTab(user, "More");
  for (const title of titles) {
    await pressText(user, title);
  }
}

export async function waitForTextRemoval(text: string): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
