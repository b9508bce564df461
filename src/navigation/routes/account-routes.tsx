import { Stack } from "@/navigation/stack";
import { ChangeEmailScreen } from "@/screens/account/change-email-screen";
import { ChangePasswordScreen } from "@/screens/account/change-password-screen";
import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { DevicesScreen } from "@/screens/account/devices-screen";

import { passwordResetRoutes } from "./auth-routes";

export type AccountParamList = {
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    {passwordResetRoutes}
  </Stack.Group>
);
