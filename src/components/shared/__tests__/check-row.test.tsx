import { screen } from "@testing-library/react-native";

import { renderComponent } from "@test/app/render-component";

import { CheckRow } from "../check-row";

describe("CheckRow", () => {
  it("reports the opposite state when pressed", async () => {
    const onChange = jest.fn();
    const { user } = renderComponent(<CheckRow title="Road test" checked onChange={onChange} />);

    await user.press(screen.getByRole("checkbox", { name: "Road test", checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});
