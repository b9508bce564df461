import { render } from "@testing-library/react-native";
import { Pressable, Text, TextInput } from "react-native";

import { Icon } from "@/components/shared/icon";
import { Touchable } from "@/components/shared/touchable";

import { listAccessibilityViolations } from "../accessibility-audit";

describe("listAccessibilityViolations", () => {
  it("reports a button that has only an icon", () => {
    render(
      <Touchable>
        <Icon name="add" />
      </Touchable>,
    );

    expect(listAccessibilityViolations()).toEqual(["a button has no label"]);
  });

  it("reports an input without a label", () => {
    render(<TextInput />);

    expect(listAccessibilityViolations()).toEqual(["a TextInput has no label"]);
  });

  it("reports a control without a role", () => {
    render(<Pressable accessibilityLabel="Save" />);

    expect(listAccessibilityViolations()).toEqual(['"Save" has no role']);
  });

  it("reports a control inside another", () => {
    render(
      <Touchable>
        <Text>Dana Ruiz</Text>
        <Touchable accessibilityLabel="Call" />
      </Touchable>,
    );

    expect(listAccessibilityViolations()).toEqual(['"Call" is inside an accessible view']);
  });
});
