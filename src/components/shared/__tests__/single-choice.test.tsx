import { screen } from "@testing-library/react-native";

import { renderComponent } from "@test/app/render-component";

import { ChipRow } from "../chip-row";
import { SegmentedControl } from "../segmented-control";
import { TileGroup } from "../tile-group";

describe.each([ChipRow, SegmentedControl, TileGroup])("%p", (Choice) => {
  const options = [
    { value: "cash", label: "Cash", icon: "payments" },
    { value: "card", label: "Card", icon: "credit-card" },
  ] as const;

  function renderChoice() {
    const onChange = jest.fn();
    const element = (
      <Choice accessibilityLabel="Method" options={options} value="cash" onChange={onChange} />
    );
    return { onChange, ...renderComponent(element) };
  }

  it("reports the pressed option", async () => {
    const { user, onChange } = renderChoice();

    await user.press(screen.getByRole("radio", { name: "Card", checked: false }));

    expect(onChange).toHaveBeenCalledWith("card");
  });

  it("ignores a press on the selected option", async () => {
    const { user, onChange } = renderChoice();

    await user.press(screen.getByRole("radio", { name: "Cash", checked: true }));

    expect(onChange).not.toHaveBeenCalled();
  });
});
