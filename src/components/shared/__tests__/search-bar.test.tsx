import { render, screen, userEvent } from "@testing-library/react-native";

import { SearchBar } from "../search-bar";

describe("SearchBar", () => {
  it("clears its text with the clear button", async () => {
    const onChangeText = jest.fn();
    render(
      <SearchBar
        accessibilityLabel="Search"
        placeholder="Name"
        value="Dana"
        onChangeText={onChangeText}
      />,
    );

    await userEvent.press(screen.getByRole("button", { name: "Clear search" }));

    expect(onChangeText).toHaveBeenCalledWith("");
  });
});
