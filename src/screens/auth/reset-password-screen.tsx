import { hasErrorCode } from "@/api/api-error";
import { AuthLayout } from "@/components/auth/auth-layout";
import { AuthLink } from "@/components/auth/auth-link";
import { RootErrorBanner } from "@/components/auth/root-error-banner";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { InputField } from "@/components/shared/form/input-field";
import { PasswordField } from "@/components/shared/form/password-field";
import { useFormSubmit } from "@/components/shared/form/use-form-submit";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import {
  getRequestErrorMessage,
  showRequestErrorToast,
} from "@/components/shared/request-error-message";
import { useRequestResetCode, useResetPassword } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";
import { NEW_PASSWORD_HINT, resetPasswordSchema } from "@/schemas/auth-schemas";
import { useSession } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

const INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or send a new one.";

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<"ResetPassword">) {
  const { email } = route.params;
  const isSignedIn = useSession().status === "signedIn";
  const form = useSchemaForm(resetPasswordSchema, { code: "", password: "" });
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();

  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    try {
      await resetPassword.mutateAsync({ email, ...values });
      showToast({ message: "Password changed", tone: "success" });
      // From the signed-out state, the new session replaces the whole navigator.
      if (isSignedIn) navigation.popToTop();
    } catch (error) {
      if (hasErrorCode(error, "invalid_reset_code")) {
        form.setError("code", { message: INVALID_CODE_MESSAGE }, { shouldFocus: true });
      } else {
        form.setError("root", { message: getRequestErrorMessage(error) });
      }
    }
  });

  function resendCode() {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => showToast({ message: "New code sent. Use the latest e-mail." }),
      onError: showRequestErrorToast,
    });
  }

  return (
    <AuthLayout
      headline="Check your e-mail."
      message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      navigationButton="back"
      bottomLink={<AuthLink prompt="No e-mail?" label="Send a new code" onPress={resendCode} />}
    >
      <Column gap="lg">
        <InputField
          control={form.control}
          name="code"
          label="Code"
          inputProps={{ keyboardType: "number-pad", autoComplete: "one-time-code" }}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
        <RootErrorBanner control={form.control} />
        <Button label="Save and sign in" loading={isSubmitting} onPress={submitForm} />
      </Column>
    </AuthLayout>
  );
}
