import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { z } from "zod";

import { Button } from "@/components/shared/button";
import { createMoneySchema, createTextSchema } from "@/schemas/fields";
import { resetOverlayStores } from "@dev/preview/overlay-stores";
import { renderComponent } from "@test/app/render-component";

import { ChoiceField } from "../choice-field";
import { DateField } from "../date-field";
import { FormSheet } from "../form-sheet";
import { MoneyField } from "../money-field";
import { PasswordField } from "../password-field";
import { PickerField } from "../picker-field";
import { SwitchField } from "../switch-field";
import { TextField } from "../text-field";
import { TimeField } from "../time-field";
import { useSchemaForm } from "../use-schema-form";

const ROWS = [
  { id: "dana", title: "Dana Ruiz" },
  { id: "lee", title: "Lee Okafor" },
];

/** Renders a sheet whose form has one field under test, `value`, and an unrelated one, `note`. */
async function renderForm({ renderField, schema = z.any(), value = "", onSubmit = jest.fn() }) {
  const onClose = jest.fn();

  function Form() {
    const form = useSchemaForm(z.object({ value: schema }), { value, note: "" });
    return (
      <FormSheet title="Form" form={form} submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
        {renderField({ control: form.control, name: "value", label: "Value" })}
      </FormSheet>
    );
  }

  const { user } = renderComponent(<Form />);
  await screen.findByRole("button", { name: "Save" });
  const pressControl = async (name, role = "button") =>
    user.press(await screen.findByRole(role, { name }));
  return { user, pressControl, onSubmit, onClose };
}

function renderTextField(props) {
  return <TextField {...props} />;
}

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

beforeEach(() => {
  resetOverlayStores();
  jest.clearAllMocks();
});

describe("FormSheet", () => {
  it("submits the schema's output", async () => {
    const { user, pressControl, onSubmit } = await renderForm({
      schema: createMoneySchema(),
      renderField: (props) => <MoneyField {...props} variant="display" />,
    });

    await user.type(screen.getByLabelText("Value"), "12.5");
    await pressControl("Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: 1250 });
  });

  it("focuses an invalid field instead of submitting", async () => {
    const { pressControl, onSubmit } = await renderForm({
      schema: createTextSchema({ maxLength: 10 }),
      renderField: renderTextField,
    });

    await pressControl("Save");

    expect(TextInput.prototype.focus).toHaveBeenCalled();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("submits once for a double tap", async () => {
    const { onSubmit } = await renderForm({ renderField: renderTextField });
    const button = screen.getByRole("button", { name: "Save" });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(button).not.toBeBusy());
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it("shows a failed save and keeps the text", async () => {
    const onSubmit = jest.fn().mockRejectedValue(new Error("SQLITE_FULL"));
    const { user, pressControl } = await renderForm({ renderField: renderTextField, onSubmit });

    await user.type(screen.getByLabelText("Value"), "Pads");
    await pressControl("Save");

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Value")).toHaveDisplayValue("Pads");
  });

  it("stays open when the user keeps editing a changed form", async () => {
    const { user, pressControl, onClose } = await renderForm({ renderField: renderTextField });
    await user.type(screen.getByLabelText("Value"), "Pads");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(onClose).not.toHaveBeenCalled();
  });

  it("closes an unchanged form without asking", async () => {
    const { pressControl, onClose } = await renderForm({ renderField: renderTextField });

    await pressControl("Close");

    expect(onClose).toHaveBeenCalled();
  });
});

describe("TextField", () => {
  it("moves the focus to the next input on return", async () => {
    const { user } = await renderForm({ renderField: renderTextField });

    await user.type(screen.getByLabelText("Value"), "A", { submitEditing: true });

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("next");
  });

  it("does not render other fields on a keystroke", async () => {
    const onNoteRender = jest.fn();
    const { user } = await renderForm({
      renderField: (props) => (
        <>
          <TextField {...props} />
          <Profiler id="note" onRender={onNoteRender}>
            <TextField {...props} name="note" label="Note" />
          </Profiler>
        </>
      ),
    });
    await user.type(screen.getByLabelText("Value"), "P");
    onNoteRender.mockClear();

    await user.type(screen.getByLabelText("Value"), "ads");

    expect(onNoteRender).not.toHaveBeenCalled();
  });
});

it("reveals a password on request", async () => {
  const { pressControl } = await renderForm({
    renderField: (props) => <PasswordField {...props} />,
  });

  await pressControl("Show password");

  expect(screen.getByLabelText("Value")).toHaveProp("secureTextEntry", false);
});

it("toggles a switch", async () => {
  const { pressControl } = await renderForm({
    value: false,
    renderField: (props) => <SwitchField {...props} />,
  });

  await pressControl("Value", "switch");

  expect(screen.getByRole("switch", { name: "Value" })).toBeChecked();
});

it.each(["segments", "chips", "tiles"])("submits the option chosen from %s", async (variant) => {
  const options = [
    { value: "cash", label: "Cash", icon: "payments" },
    { value: "card", label: "Card", icon: "credit-card" },
  ];
  const { pressControl, onSubmit } = await renderForm({
    value: "cash",
    renderField: (props) => <ChoiceField {...props} variant={variant} options={options} />,
  });

  await pressControl("Card", "radio");
  await pressControl("Save");

  expect(onSubmit).toHaveBeenCalledWith({ value: "card" });
});

describe("DateField and TimeField", () => {
  it.each([
    ["2026-03-31", DateField],
    ["14:30", TimeField],
  ])("submits the picked local value %s", async (pickedValue, Field) => {
    const { user, pressControl, onSubmit } = await renderForm({
      renderField: (props) => <Field {...props} />,
    });

    await pressControl("Value");
    await user.paste(screen.getByLabelText("Picker value"), pickedValue);
    await pressControl("OK");
    await pressControl("Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: pickedValue });
  });

  it("clears an optional date", async () => {
    const { pressControl } = await renderForm({
      value: "2026-03-31",
      renderField: (props) => <DateField {...props} clearable />,
    });

    await pressControl("Clear value");

    expect(screen.getByText("Pick a date")).toBeOnTheScreen();
  });
});

describe("PickerField", () => {
  it("replaces a single selection", async () => {
    const { pressControl, onSubmit } = await renderForm({
      value: "dana",
      renderField: renderPickerField,
    });

    await pressControl("Value");
    await pressControl("Lee Okafor", "radio");
    await pressControl("Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: "lee" });
  });

  it("toggles the rows of a multiple selection", async () => {
    const { pressControl, onSubmit } = await renderForm({
      value: ["dana"],
      renderField: renderPickerField,
    });

    await pressControl("Value");
    await pressControl("Lee Okafor", "checkbox");
    await pressControl("Dana Ruiz", "checkbox");
    await pressControl("Done");
    await pressControl("Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: ["lee"] });
  });

  it("selects a record that is created from the search text", async () => {
    const { user, pressControl, onSubmit } = await renderForm({ renderField: renderPickerField });

    await pressControl("Value");
    await user.type(await screen.findByRole("searchbox"), "Mia");
    await pressControl("New client");
    await pressControl("Create");
    await pressControl("Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: "Mia" });
  });
});
