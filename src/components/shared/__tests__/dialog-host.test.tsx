import { act, screen } from "@testing-library/react-native";

import { requestConfirmation } from "@/stores/dialog-store";
import { pressButton } from "@test/actions/screen-actions";
import { mockAndroidBackButton } from "@test/app/android-back-button";
import { renderComponent } from "@test/app/render-component";

import { Text } from "../text";

function openDialog(title = "Void this invoice?") {
  const onAnswer = jest.fn();
  act(() => {
    requestConfirmation({ title, message: "This is final.", confirmLabel: "Void" }).then(onAnswer);
  });
  return onAnswer;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("requestConfirmation", () => {
  it.each([
    ["Void", true],
    ["Cancel", false],
  ])("resolves the %s button to %s", async (label, expected) => {
    const { user } = renderComponent(<Text>Invoice</Text>);
    const onAnswer = openDialog();

    await pressButton(user, label);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  it("resolves to false on Android's back button", async () => {
    const pressBackButton = mockAndroidBackButton();
    renderComponent(<Text>Invoice</Text>);
    const onAnswer = openDialog();

    await pressBackButton();

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  it("resolves to false when a newer request replaces it", async () => {
    renderComponent(<Text>Invoice</Text>);
    const onFirstAnswer = openDialog();

    openDialog("Void the other invoice?");
    await screen.findByText("Void the other invoice?");

    expect(onFirstAnswer).toHaveBeenCalledWith(false);
  });
});
