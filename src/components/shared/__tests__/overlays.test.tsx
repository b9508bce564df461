import { useRoute } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { useState, type ComponentProps } from "react";
import { BackHandler, Platform } from "react-native";

import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";
import { renderComponent } from "@test/app/render-component";

import { ActionSheet } from "../action-sheet";
import { Button } from "../button";
import { Sheet } from "../sheet";
import { Text } from "../text";

const Stack = createNativeStackNavigator();

function OpenedSheet({
  title = "Record payment",
  children,
  ...props
}: Partial<ComponentProps<typeof Sheet>>) {
  const [visible, setVisible] = useState(true);
  return (
    <Sheet visible={visible} title={title} onClose={() => setVisible(false)} {...props}>
      {children}
    </Sheet>
  );
}

function RouteName() {
  return <Text>Route: {useRoute().name}</Text>;
}

function findButton(name: string) {
  return screen.findByRole("button", { name });
}

function openDialog(title = "Void this invoice?") {
  const onAnswer = jest.fn();
  act(() => {
    requestConfirmation({ title, message: "This is final.", confirmLabel: "Void" }).then(onAnswer);
  });
  return onAnswer;
}

/** Returns a function that calls the newest back button listener, as Android does. */
function mockAndroidBackButton() {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return () => act(async () => addEventListener.mock.lastCall?.[1](event));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
  it("closes with its close button", async () => {
    const { user } = renderComponent(<OpenedSheet />);

    await user.press(await findButton("Close"));

    expect(screen.queryByText("Record payment")).toBeNull();
  });

  it("stays open when onRequestClose refuses", async () => {
    const { user } = renderComponent(<OpenedSheet onRequestClose={async () => false} />);

    await user.press(await findButton("Close"));

    expect(screen.getByRole("header", { name: "Record payment" })).toBeOnTheScreen();
  });

  it("closes when onRequestClose agrees", async () => {
    const { user } = renderComponent(<OpenedSheet onRequestClose={async () => true} />);

    await user.press(await findButton("Close"));

    expect(screen.queryByText("Record payment")).toBeNull();
  });

  it("hides the screen behind it from screen readers", async () => {
    renderComponent(
      <>
        <Text>Invoice</Text>
        <OpenedSheet />
      </>,
    );

    await screen.findByText("Record payment");

    expect(screen.queryByText("Invoice")).toBeNull();
  });

  it("returns to the lower sheet when a stacked one closes", async () => {
    const { user } = renderComponent(
      <OpenedSheet>
        <OpenedSheet title="Choose a client" />
      </OpenedSheet>,
    );
    await screen.findByText("Choose a client");

    await user.press(await findButton("Close"));

    expect(screen.getByRole("header")).toHaveTextContent("Record payment");
  });

  it("closes only the top sheet on Android's back button", async () => {
    const pressBackButton = mockAndroidBackButton();
    renderComponent(
      <OpenedSheet>
        <OpenedSheet title="Choose a client" />
      </OpenedSheet>,
    );
    await screen.findByText("Choose a client");

    await pressBackButton();

    expect(screen.getByRole("header")).toHaveTextContent("Record payment");
  });

  it("gives its content the route of the screen that owns it", async () => {
    renderComponent(
      <Stack.Navigator>
        <Stack.Screen name="Invoice">{() => <OpenedSheet footer={<RouteName />} />}</Stack.Screen>
      </Stack.Navigator>,
    );

    expect(await screen.findByText("Route: Invoice")).toBeOnTheScreen();
  });

  it("does not cover a screen pushed over its owner", async () => {
    const { user } = renderComponent(
      <Stack.Navigator>
        <Stack.Screen name="Invoice">
          {({ navigation }) => (
            <OpenedSheet
              footer={<Button label="Open" onPress={() => navigation.push("Client")} />}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Client" component={RouteName} />
      </Stack.Navigator>,
    );

    await user.press(await findButton("Open"));

    expect(screen.getByText("Route: Client")).toBeOnTheScreen();
  });
});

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

    await user.press(await findButton("Void"));

    expect(calls).toEqual(["close", "void"]);
  });
});

describe("requestConfirmation", () => {
  it.each([
    ["Void", true],
    ["Cancel", false],
  ])("resolves the %s button to %s", async (label, expected) => {
    const { user } = renderComponent(<Text>Invoice</Text>);
    const onAnswer = openDialog();

    await user.press(await findButton(label));

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  it("resolves to false on Android's back button", async () => {
    const pressBackButton = mockAndroidBackButton();
    renderComponent(<Text>Invoice</Text>);
    const onAnswer = openDialog();

    await pressBackButton();

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  it("resolves to false when a newer request replaces it", async () => {
    renderComponent(<Text>Invoice</Text>);
    const onFirstAnswer = openDialog();

    openDialog("Void the other invoice?");
    await screen.findByText("Void the other invoice?");

    expect(onFirstAnswer).toHaveBeenCalledWith(false);
  });
});

describe("showToast", () => {
  it("removes a plain toast after three seconds", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client saved" }));
    const toast = screen.getByText("Client saved");

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(toast).not.toBeOnTheScreen();
  });

  it("gives a replacing toast its full duration", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client saved" }));
    await act(() => jest.advanceTimersByTimeAsync(2000));

    act(() => showToast({ message: "Vehicle saved" }));
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByText("Vehicle saved")).toBeOnTheScreen();
  });

  it("keeps Undo available for longer than a plain toast", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client deleted", onUndo: jest.fn() }));

    await act(() => jest.advanceTimersByTimeAsync(7000));

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("offers Undo only once", async () => {
    const onUndo = jest.fn();
    const { user } = renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client deleted", onUndo }));

    await user.press(await findButton("Undo"));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("plays the error haptic for a failure", () => {
    const { standIns } = renderComponent(<Text>Clients</Text>);

    act(() => showToast({ message: "Couldn't save", tone: "danger" }));

    expect(standIns.haptics.notifications).toEqual(["error"]);
  });
});
