import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import {
  fillField,
  openFromMore,
  pressButton,
  pressMenuAction,
  selectOption,
} from "@test/actions/screen-actions";
import { renderApp, type RenderAppOptions } from "@test/app/render-app";
import { buildBlueprint } from "@test/builders/templates";

async function renderTemplates(options?: RenderAppOptions) {
  const { user } = await renderApp(options);
  await openFromMore(user, "Templates");
  return user;
}

async function renderBlueprint() {
  const blueprint = buildBlueprint({ title: "Oil change", steps: ["Refill", "Drain"] });
  const user = await renderTemplates({ seed: (tx) => createRecord(tx, "blueprint", blueprint) });
  await pressButton(user, /Oil change/);
  return user;
}

it("adds the starter set from the empty state, priced at the owner's rate", async () => {
  const user = await renderTemplates();

  await pressButton(user, "Add 12 common services");

  expect(await screen.findByRole("button", { name: /Alternator/ })).toHaveTextContent(/\$180\.00/);
});

it("saves a step that was typed but not yet added", async () => {
  const user = await renderTemplates();
  await pressButton(user, "New blueprint");
  await fillField(user, "Service name", "Wiper blades");
  await fillField(user, "Next step", "Fit the blades");
  await pressButton(user, "Add step");
  await fillField(user, "Next step", "Test the washers");

  await pressButton(user, "Save blueprint");

  expect(await screen.findByText("Test the washers")).toBeOnTheScreen();
  expect(screen.getByText("2 steps")).toBeOnTheScreen();
});

it("saves steps in their new order", async () => {
  const user = await renderBlueprint();
  await pressButton(user, "Edit blueprint");
  await pressButton(user, "Reorder");
  await pressButton(user, "Move step 2 up");

  await pressButton(user, "Save blueprint");

  await screen.findByRole("button", { name: "Start a job" });
  expect(screen.getAllByText(/^(Drain|Refill)$/)[0]).toHaveTextContent("Drain");
});

it("restores a removed step on Undo", async () => {
  const user = await renderBlueprint();
  await pressButton(user, "Edit blueprint");
  await pressButton(user, /Drain/);
  await pressButton(user, "Remove step");

  await pressButton(user, "Undo");

  expect(await screen.findByRole("button", { name: /Drain/ })).toBeOnTheScreen();
});

it("previews notes as Markdown, with the text as typed", async () => {
  const user = await renderBlueprint();
  await pressButton(user, "Edit blueprint");
  await fillField(user, "Notes", '**Pads <worn> & 17" rotors**');

  await selectOption(user, "Preview");

  expect(screen.getByText('Pads <worn> & 17" rotors')).toBeOnTheScreen();
});

it("opens the copy of a duplicated blueprint", async () => {
  const user = await renderBlueprint();

  await pressMenuAction(user, "Duplicate");

  expect(await screen.findByText("Oil change (copy)")).toBeOnTheScreen();
});

it("removes a deleted blueprint from the list", async () => {
  const user = await renderBlueprint();

  await pressMenuAction(user, /Delete blueprint/);

  expect(await screen.findByText("Set up a service once")).toBeOnTheScreen();
});
