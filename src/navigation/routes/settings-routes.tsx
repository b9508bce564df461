import { Stack } from "@/navigation/stack";
import { ReauthenticateScreen } from "@/screens/auth/reauthenticate-screen";
import { BusinessSettingsScreen } from "@/screens/settings/business-settings-screen";
import { RatesSettingsScreen } from "@/screens/settings/rates-settings-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";

export type SettingsParamList = {
  Settings: undefined;
  BusinessSettings: undefined;
  RatesSettings: undefined;
  Reauthenticate: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
    <Stack.Screen name="RatesSettings" component={RatesSettingsScreen} />
    <Stack.Screen
      name="Reauthenticate"
      component={ReauthenticateScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
