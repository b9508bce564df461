import { AuthLayout } from "@/components/auth/auth-layout";
import { CredentialsForm } from "@/components/auth/credentials-form";
import { useSignIn } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";
import type { CredentialValues } from "@/schemas/auth-schemas";
import { useActiveSession } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

/** The e-mail is editable, because another device may have changed it since it was stored. */
export function ReauthenticateScreen({ navigation }: RootScreenProps<"Reauthenticate">) {
  const { email } = useActiveSession();
  const signIn = useSignIn();

  async function renewSession(credentials: CredentialValues) {
    const isSignedIn = await signIn.mutateAsync(credentials);
    if (!isSignedIn) return;
    showToast({ message: "Signed in. Syncing your work.", tone: "success" });
    navigation.goBack();
  }

  return (
    <AuthLayout
      headline="Sign in again."
      message="Your work is safe on this phone. Sign in to keep it syncing. If you changed your e-mail, use the new one."
      navigationButton="close"
    >
      <CredentialsForm mode="signIn" defaultEmail={email} onSubmit={renewSession} />
    </AuthLayout>
  );
}
