import { Stack } from "@/navigation/stack";
import { CreateAccountScreen } from "@/screens/auth/create-account-screen";
import { ForgotPasswordScreen } from "@/screens/auth/forgot-password-screen";
import { ResetPasswordScreen } from "@/screens/auth/reset-password-screen";
import { SignInScreen } from "@/screens/auth/sign-in-screen";

export type AuthParamList = {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

/** Also mounted while signed in, for an expired session whose password is forgotten. */
export const passwordResetRoutes = (
  <Stack.Group>
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);

export const authRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    {passwordResetRoutes}
  </Stack.Group>
);
