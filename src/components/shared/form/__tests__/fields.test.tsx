import { screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import {
  pickDateOrTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from "@test/actions/screen-actions";

import { ChoiceField } from "../choice-field";
import { DateField } from "../date-field";
import { PasswordField } from "../password-field";
import { SwitchField } from "../switch-field";
import { TextField } from "../text-field";
import { TimeField } from "../time-field";
import { renderForm } from "./render-form";

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("TextField", () => {
  it("moves the focus to the next input on return", async () => {
    const { user } = await renderForm();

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

describe("PasswordField", () => {
  it("reveals a password on request", async () => {
    const { user } = await renderForm({
      renderField: (props) => <PasswordField {...props} />,
    });

    await pressButton(user, "Show password");

    expect(screen.getByLabelText("Value")).toHaveProp("secureTextEntry", false);
  });
});

describe("SwitchField", () => {
  it("turns on when pressed", async () => {
    const { user } = await renderForm({
      value: false,
      renderField: (props) => <SwitchField {...props} />,
    });

    await toggleSwitch(user, "Value");

    expect(screen.getByRole("switch", { name: "Value" })).toBeChecked();
  });
});

describe("ChoiceField", () => {
  it.each(["segments", "chips", "tiles"])("submits the option chosen from %s", async (variant) => {
    const options = [
      { value: "cash", label: "Cash", icon: "payments" },
      { value: "card", label: "Card", icon: "credit-card" },
    ];
    const { user, onSubmit } = await renderForm({
      value: "cash",
      renderField: (props) => <ChoiceField {...props} variant={variant} options={options} />,
    });

    await selectOption(user, "Card");
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: "card" });
  });
});

describe("DateField and TimeField", () => {
  it.each([
    ["2026-03-31", DateField],
    ["14:30", TimeField],
  ])("submits the picked local value %s", async (pickedValue, Field) => {
    const { user, onSubmit } = await renderForm({
      renderField: (props) => <Field {...props} />,
    });

    await pickDateOrTime(user, "Value", pickedValue);
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: pickedValue });
  });

  it("clears an optional date", async () => {
    const { user } = await renderForm({
      value: "2026-03-31",
      renderField: (props) => <DateField {...props} clearable />,
    });

    await pressButton(user, "Clear value");

    expect(screen.getByText("Pick a date")).toBeOnTheScreen();
  });
});
