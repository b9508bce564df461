import { useRoute } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";
import { type ComponentProps, useState } from "react";

import { pressButton } from "@test/actions/screen-actions";
import { mockAndroidBackButton } from "@test/app/android-back-button";
import { renderComponent } from "@test/app/render-component";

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

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
  it("closes with its close button", async () => {
    const { user } = renderComponent(<OpenedSheet />);

    await pressButton(user, "Close");

    expect(screen.queryByText("Record payment")).toBeNull();
  });

  it("stays open when onRequestClose refuses", async () => {
    const { user } = renderComponent(<OpenedSheet onRequestClose={async () => false} />);

    await pressButton(user, "Close");

    expect(screen.getByRole("header", { name: "Record payment" })).toBeOnTheScreen();
  });

  it("closes when onRequestClose agrees", async () => {
    const { user } = renderComponent(<OpenedSheet onRequestClose={async () => true} />);

    await pressButton(user, "Close");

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

    await pressButton(user, "Close");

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

    await pressButton(user, "Open");

    expect(screen.getByText("Route: Client")).toBeOnTheScreen();
  });
});
