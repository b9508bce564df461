import { AuthLayout } from "@/components/auth/auth-layout";
import { CredentialsForm } from "@/components/auth/credentials-form";
import { useSignIn } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";
import type { CredentialValues } from "@/schemas/auth-schemas";
import { useActiveSession } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

export function ReauthenticateScreen({ navigation }: RootScreenProps<"Reauthenticate">) {
  const { email } = useActiveSession();
  const signIn = useSignIn();

  async function renewSession(credentials: CredentialValues) {
    await signIn.mutateAsync(credentials);
    showToast({ message: "Signed in. Syncing your work.", tone: "success" });
    navigation.goBack();
  }

  return (
    <AuthLayout
      headline="Sign in again."
      message={`Your work is safe on this phone. Enter the password for ${email} to keep it syncing.`}
      navigationButton="close"
    >
      <CredentialsForm mode="signIn" accountEmail={email} onSubmit={renewSession} />
    </AuthLayout>
  );
}
