import { render, screen, userEvent } from "@testing-library/react-native";

import { type QueryState, QueryView } from "../query-view";
import { Text } from "../text";

describe("QueryView", () => {
  function renderQueryView(state: Partial<QueryState<string>>) {
    const query = { data: undefined, isError: false, refetch: jest.fn(), ...state };
    render(
      <QueryView query={query} notFoundTitle="Client not found">
        {(name) => <Text>{name}</Text>}
      </QueryView>,
    );
    return query;
  }

  it("shows a skeleton while loading", () => {
    renderQueryView({});

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("shows not found for null data", () => {
    renderQueryView({ data: null });

    expect(screen.getByText("Client not found")).toBeOnTheScreen();
  });

  it("refetches a failed query on Try again", async () => {
    const { refetch } = renderQueryView({ isError: true });

    await userEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it("keeps loaded data after a failed refetch", () => {
    renderQueryView({ data: "Dana Ruiz", isError: true });

    expect(screen.getByText("Dana Ruiz")).toBeOnTheScreen();
  });
});
