import { pressButton } from "@test/actions/screen-actions";
import { renderComponent } from "@test/app/render-component";

import { ActionSheet } from "../action-sheet";

beforeEach(() => jest.useFakeTimers());

describe("ActionSheet", () => {
  it("calls onClose before the chosen action", async () => {
    const calls: string[] = [];
    const { user } = renderComponent(
      <ActionSheet
        visible
        title="Invoice"
        onClose={() => calls.push("close")}
        actions={[{ label: "Void", icon: "block", onPress: () => calls.push("void") }]}
      />,
    );

    await pressButton(user, "Void");

    expect(calls).toEqual(["close", "void"]);
  });
});
