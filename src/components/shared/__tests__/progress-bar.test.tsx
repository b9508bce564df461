import { render, screen } from "@testing-library/react-native";

import { ProgressBar } from "../progress-bar";

describe("ProgressBar", () => {
  it.each([
    [0.5, 50],
    [1.2, 100],
    [-1, 0],
    [NaN, 0],
  ])("reports a progress of %d as %d percent", (progress, expected) => {
    render(<ProgressBar accessibilityLabel="Budget" progress={progress} />);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: expected });
  });
});
