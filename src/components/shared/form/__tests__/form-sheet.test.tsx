import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { createMoneySchema, createTextSchema } from "@/schemas/fields";
import { pressButton } from "@test/actions/screen-actions";

import { MoneyField } from "../money-field";
import { renderForm } from "./render-form";

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("FormSheet", () => {
  it("submits the schema's output", async () => {
    const { user, onSubmit } = await renderForm({
      schema: createMoneySchema(),
      renderField: (props) => <MoneyField {...props} variant="display" />,
    });

    await user.type(screen.getByLabelText("Value"), "12.5");
    await pressButton(user, "Save");

    expect(onSubmit).toHaveBeenCalledWith({ value: 1250 });
  });

  it("focuses an invalid field instead of submitting", async () => {
    const { user, onSubmit } = await renderForm({
      schema: createTextSchema({ maxLength: 10 }),
    });

    await pressButton(user, "Save");

    expect(TextInput.prototype.focus).toHaveBeenCalled();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("submits once for a double tap", async () => {
    const { onSubmit } = await renderForm();
    const button = screen.getByRole("button", { name: "Save" });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(button).not.toBeBusy());
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it("shows a failed save and keeps the text", async () => {
    const onSubmit = jest.fn().mockRejectedValue(new Error("SQLITE_FULL"));
    const { user } = await renderForm({ onSubmit });

    await user.type(screen.getByLabelText("Value"), "Pads");
    await pressButton(user, "Save");

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Value")).toHaveDisplayValue("Pads");
  });

  it("stays open when the user keeps editing a changed form", async () => {
    const { user, onClose } = await renderForm();
    await user.type(screen.getByLabelText("Value"), "Pads");

    await pressButton(user, "Close");
    await pressButton(user, "Keep editing");

    expect(onClose).not.toHaveBeenCalled();
  });

  it("closes an unchanged form without asking", async () => {
    const { user, onClose } = await renderForm();

    await pressButton(user, "Close");

    expect(onClose).toHaveBeenCalled();
  });
});
