import { Stack } from "@/navigation/stack";
import { CreateAccountScreen } from "@/screens/auth/create-account-screen";
import { SignInScreen } from "@/screens/auth/sign-in-screen";

export type AuthParamList = {
  SignIn: undefined;
  CreateAccount: undefined;
};

export const authRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
  </Stack.Group>
);
