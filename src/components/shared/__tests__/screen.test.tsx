import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";

import { renderComponent } from "@test/app/render-component";

import { ListRow } from "../list-row";
import { Screen } from "../screen";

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
