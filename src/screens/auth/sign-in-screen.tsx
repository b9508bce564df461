import { AuthLayout } from "@/components/auth/auth-layout";
import { AuthLink } from "@/components/auth/auth-link";
import { CredentialsForm } from "@/components/auth/credentials-form";
import { useSignIn } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const signIn = useSignIn();

  return (
    <AuthLayout
      headline={"Your whole shop,\nsignal or not."}
      bottomLink={
        <AuthLink
          prompt="New here?"
          label="Create an account"
          onPress={() => navigation.navigate("CreateAccount")}
        />
      }
    >
      <CredentialsForm mode="signIn" onSubmit={signIn.mutateAsync} />
    </AuthLayout>
  );
}
