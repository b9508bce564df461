import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "@test/app/render-component";

import { Avatar } from "../avatar";
import { Button } from "../button";
import { CheckRow } from "../check-row";
import { ChipRow } from "../chip-row";
import { ErrorBoundary } from "../error-boundary";
import { ListRow } from "../list-row";
import { PagedList, type PagedQueryState } from "../paged-list";
import { ProgressBar } from "../progress-bar";
import { QueryView, type QueryState } from "../query-view";
import { Screen } from "../screen";
import { SearchBar } from "../search-bar";
import { SegmentedControl } from "../segmented-control";
import { Text } from "../text";
import { TileGroup } from "../tile-group";

describe("Button", () => {
  it("ignores presses while loading", async () => {
    const onPress = jest.fn();
    render(<Button label="Save" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it("does not pass the press event to onPress", async () => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).toHaveBeenCalledWith();
  });
});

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

describe("CheckRow", () => {
  it("reports the opposite state when pressed", async () => {
    const onChange = jest.fn();
    const { user } = renderComponent(<CheckRow title="Road test" checked onChange={onChange} />);

    await user.press(screen.getByRole("checkbox", { name: "Road test", checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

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

describe("Screen", () => {
  const Stack = createNativeStackNavigator();
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Clients">
        {({ navigation }) => (
          <Screen title="Clients">
            <ListRow title="Dana Ruiz" onPress={() => navigation.push("Client")} />
          </Screen>
        )}
      </Stack.Screen>
      <Stack.Screen name="Client">{() => <Screen title="Client" />}</Stack.Screen>
    </Stack.Navigator>
  );

  it("has no back button on the first screen", () => {
    renderComponent(navigator);

    expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  });

  it("returns to the previous screen with its back button", async () => {
    const { user } = renderComponent(navigator);
    await user.press(screen.getByRole("button", { name: "Dana Ruiz" }));

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(screen.getByRole("header")).toHaveTextContent("Clients");
  });
});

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

describe("PagedList", () => {
  function renderPagedList(state: Partial<PagedQueryState<string>>) {
    const query = {
      data: ["Dana Ruiz"],
      isError: false,
      hasNextPage: false,
      isFetchingNextPage: false,
      refetch: jest.fn(),
      fetchNextPage: jest.fn(),
      ...state,
    };
    render(
      <PagedList
        query={query}
        renderItem={(name) => <ListRow title={name} />}
        empty={<Text>No clients</Text>}
      />,
    );
    return query;
  }

  it("does not show the empty state while loading", () => {
    renderPagedList({ data: undefined });

    expect(screen.queryByText("No clients")).toBeNull();
  });

  it("shows the empty state when there are no items", () => {
    renderPagedList({ data: [] });

    expect(screen.getByText("No clients")).toBeOnTheScreen();
  });

  it("fetches the next page at the end of the list", async () => {
    const { fetchNextPage } = renderPagedList({ hasNextPage: true });

    fireEvent(await screen.findByText("Dana Ruiz"), "endReached");

    expect(fetchNextPage).toHaveBeenCalled();
  });

  it("fetches nothing after the last page", async () => {
    const { fetchNextPage } = renderPagedList({ hasNextPage: false });

    fireEvent(await screen.findByText("Dana Ruiz"), "endReached");

    expect(fetchNextPage).not.toHaveBeenCalled();
  });

  it("reports a failed page under the loaded items", async () => {
    renderPagedList({ isError: true });

    await screen.findByText("Dana Ruiz");

    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't load the rest of this list.");
  });
});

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
