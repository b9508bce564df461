import { render, screen } from "@testing-library/react-native";

import { Avatar } from "../avatar";

describe("Avatar", () => {
  it.each([
    ["Dana Ruiz", "DR"],
    ["  mia  ", "M"],
    ["Émile de la Cruz", "ÉC"],
    ["Smith & (Sons) 🚗", "SS"],
  ])("shows %j as %s", (name, expected) => {
    render(<Avatar name={name} />);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
