import { render, screen, userEvent } from "@testing-library/react-native";

import { ErrorBoundary } from "../error-boundary";
import { Text } from "../text";

describe("ErrorBoundary", () => {
  afterEach(() => jest.restoreAllMocks());

  it("renders its children again on Try again", async () => {
    jest.spyOn(console, "error").mockImplementation();
    let shouldThrow = true;
    function Child() {
      if (shouldThrow) throw new Error("Render failed");
      return <Text>Today</Text>;
    }
    render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    shouldThrow = false;

    await userEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(screen.getByText("Today")).toBeOnTheScreen();
  });
});
