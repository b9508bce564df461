import { hasErrorCode } from "@/api/api-error";
import type { ChangeEmailRequest } from "@/api/api-types";
import { showPasswordRequestError } from "@/components/account/password-error";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { PasswordField } from "@/components/shared/form/password-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { useChangeEmail } from "@/hooks/account/use-account";
import type { RootScreenProps } from "@/navigation/types";
import { changeEmailSchema, INVALID_EMAIL_MESSAGE } from "@/schemas/auth-schemas";
import { useActiveSession } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

/** The server errors that are shown under `newEmail`. */
const EMAIL_ERRORS = [
  { code: "invalid_email", message: INVALID_EMAIL_MESSAGE },
  { code: "email_taken", message: "Another account already uses that e-mail." },
] as const;

export function ChangeEmailScreen({ navigation }: RootScreenProps<"ChangeEmail">) {
  const { email } = useActiveSession();
  const form = useSchemaForm(changeEmailSchema, { newEmail: "", currentPassword: "" });
  const changeEmail = useChangeEmail();

  async function saveEmail(request: ChangeEmailRequest) {
    try {
      await changeEmail.mutateAsync(request);
      showToast({ message: "E-mail changed", tone: "success" });
      navigation.goBack();
    } catch (error) {
      const emailError = EMAIL_ERRORS.find(({ code }) => hasErrorCode(error, code));
      if (emailError) {
        form.setError("newEmail", { message: emailError.message }, { shouldFocus: true });
      } else {
        showPasswordRequestError(error, form.setError, "currentPassword");
      }
    }
  }

  return (
    <FormScreen title="Change e-mail" form={form} submitLabel="Save e-mail" onSubmit={saveEmail}>
      <TextField
        control={form.control}
        name="newEmail"
        label="New e-mail"
        hint={`Replaces ${email}.`}
        preset="username"
      />
      <PasswordField control={form.control} name="currentPassword" label="Current password" last />
      <Banner
        tone="info"
        message="Your devices stay signed in. Use the new address next time you sign in or reset your password."
      />
    </FormScreen>
  );
}
