import type { ChangePasswordRequest } from "@/api/api-types";
import { showPasswordRequestError } from "@/components/account/password-error";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { PasswordField } from "@/components/shared/form/password-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { useChangePassword } from "@/hooks/account/use-account";
import type { RootScreenProps } from "@/navigation/types";
import { changePasswordSchema, NEW_PASSWORD_HINT } from "@/schemas/auth-schemas";
import { showToast } from "@/stores/toast-store";

export function ChangePasswordScreen({ navigation }: RootScreenProps<"ChangePassword">) {
  const form = useSchemaForm(changePasswordSchema, { currentPassword: "", newPassword: "" });
  const changePassword = useChangePassword();

  async function savePassword(request: ChangePasswordRequest) {
    try {
      await changePassword.mutateAsync(request);
      showToast({ message: "Password changed", tone: "success" });
      navigation.goBack();
    } catch (error) {
      showPasswordRequestError(error, form.setError, "currentPassword");
    }
  }

  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      onSubmit={savePassword}
    >
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        last
      />
      <Banner
        tone="info"
        message="This phone stays signed in. Your other devices will ask for the new password."
      />
    </FormScreen>
  );
}
