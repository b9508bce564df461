import { screen } from "@testing-library/react-native";

import { Button } from "@/components/shared/button";
import { pressButton, selectOption, toggleCheckbox } from "@test/actions/screen-actions";

import { PickerField } from "../picker-field";
import { renderForm } from "./render-form";

const ROWS = [
  { id: "dana", title: "Dana Ruiz" },
  { id: "lee", title: "Lee Okafor" },
];

function renderPickerField(props) {
  return (
    <PickerField
      {...props}
      placeholder="Choose a client"
      useOptions={(search) => ({ data: ROWS.filter(({ title }) => title.includes(search)) })}
      getOption={(row) => row}
      create={{
        label: "New client",
        renderSheet: ({ search, onCreated }) => (
          <Button label="Create" onPress={() => onCreated(search)} />
        ),
      }}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

describe("PickerField", () => {
  it("replaces a single selection", async () => {
    const { user, onSubmit } = await renderForm({
      value: "dana",
      renderField: renderPickerField,
    });

    await pressButton(user, "Value");
    await selectOption(user, "Lee Okafor");
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: "lee" });
  });

  it("toggles the rows of a multiple selection", async () => {
    const { user, onSubmit } = await renderForm({
      value: ["dana"],
      renderField: renderPickerField,
    });

    await pressButton(user, "Value");
    await toggleCheckbox(user, "Lee Okafor");
    await toggleCheckbox(user, "Dana Ruiz");
    await pressButton(user, "Done");
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: ["lee"] });
  });

  it("selects a record that is created from the search text", async () => {
    const { user, onSubmit } = await renderForm({ renderField: renderPickerField });

    await pressButton(user, "Value");
    await user.type(await screen.findByRole("searchbox"), "Mia");
    await pressButton(user, "New client");
    await pressButton(user, "Create");
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: "Mia" });
  });
});
