import { AuthLayout } from "@/components/auth/auth-layout";
import { AuthLink } from "@/components/auth/auth-link";
import { CredentialsForm } from "@/components/auth/credentials-form";
import { useRegister } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";

export function CreateAccountScreen({ navigation }: RootScreenProps<"CreateAccount">) {
  const register = useRegister();

  return (
    <AuthLayout
      headline="Open your shop."
      message="Your clients, jobs and invoices, backed up and on every phone you use."
      bottomLink={
        <AuthLink prompt="Have an account?" label="Sign in" onPress={() => navigation.goBack()} />
      }
    >
      <CredentialsForm mode="register" onSubmit={register.mutateAsync} />
    </AuthLayout>
  );
}
