import { render, screen, userEvent } from "@testing-library/react-native";

import { Button } from "../button";

describe("Button", () => {
  it("ignores presses while loading", async () => {
    const onPress = jest.fn();
    render(<Button label="Save" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it("does not pass the press event to onPress", async () => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).toHaveBeenCalledWith();
  });
});
