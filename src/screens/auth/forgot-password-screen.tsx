import { AuthLayout } from "@/components/auth/auth-layout";
import { AuthLink } from "@/components/auth/auth-link";
import { RootErrorBanner } from "@/components/auth/root-error-banner";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { TextField } from "@/components/shared/form/text-field";
import { useFormSubmit } from "@/components/shared/form/use-form-submit";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { getRequestErrorMessage } from "@/components/shared/request-error-message";
import { useRequestResetCode } from "@/hooks/auth/use-auth";
import type { RootScreenProps } from "@/navigation/types";
import { forgotPasswordSchema } from "@/schemas/auth-schemas";

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<"ForgotPassword">) {
  const form = useSchemaForm(forgotPasswordSchema, { email: route.params.email });
  const requestCode = useRequestResetCode();

  const openCodeEntry = (values: { email: string }) => navigation.navigate("ResetPassword", values);
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    try {
      await requestCode.mutateAsync(values.email);
      openCodeEntry(values);
    } catch (error) {
      form.setError("root", { message: getRequestErrorMessage(error) });
    }
  });

  return (
    <AuthLayout
      headline="Forgot your password?"
      message="We'll e-mail you a code to choose a new one. Your work stays as it is."
      navigationButton="back"
      bottomLink={
        <AuthLink
          prompt="Already have a code?"
          label="Enter it"
          onPress={() => form.handleSubmit(openCodeEntry)()}
        />
      }
    >
      <Column gap="lg">
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          preset="username"
          onSubmitEditing={submitForm}
        />
        <RootErrorBanner control={form.control} />
        <Button label="Send code" loading={isSubmitting} onPress={submitForm} />
      </Column>
    </AuthLayout>
  );
}
