import { useNavigation } from "@react-navigation/native";

import { hasErrorCode } from "@/api/api-error";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { PasswordField } from "@/components/shared/form/password-field";
import { TextField } from "@/components/shared/form/text-field";
import { useFormSubmit } from "@/components/shared/form/use-form-submit";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { getRequestErrorMessage } from "@/components/shared/request-error-message";
import {
  type CredentialValues,
  INVALID_EMAIL_MESSAGE,
  NEW_PASSWORD_HINT,
  registrationSchema,
  signInSchema,
} from "@/schemas/auth-schemas";

import { RootErrorBanner } from "./root-error-banner";

const MODES = {
  signIn: {
    schema: signInSchema,
    submitLabel: "Sign in",
    passwordProps: { autoComplete: "current-password" },
  },
  register: {
    schema: registrationSchema,
    submitLabel: "Create account",
    passwordProps: { autoComplete: "new-password", hint: NEW_PASSWORD_HINT },
  },
} as const;

/** The server errors that are shown under a field. */
const FIELD_ERRORS = [
  {
    code: "invalid_credentials",
    name: "password",
    message: "That e-mail and password don't match.",
  },
  { code: "invalid_email", name: "email", message: INVALID_EMAIL_MESSAGE },
  {
    code: "email_taken",
    name: "email",
    message: "That e-mail already has an account. Sign in instead.",
  },
] as const;

interface CredentialsFormProps {
  mode: keyof typeof MODES;
  defaultEmail?: string;
  onSubmit: (credentials: CredentialValues) => Promise<unknown>;
}

export function CredentialsForm({ mode, defaultEmail = "", onSubmit }: CredentialsFormProps) {
  const { schema, submitLabel, passwordProps } = MODES[mode];
  const form = useSchemaForm(schema, { email: defaultEmail, password: "" });
  const navigation = useNavigation();

  function showRequestError(error: unknown) {
    const fieldError = FIELD_ERRORS.find(({ code }) => hasErrorCode(error, code));
    if (fieldError) {
      form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    } else {
      form.setError("root", { message: getRequestErrorMessage(error) });
    }
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, (credentials) =>
    onSubmit(credentials).catch(showRequestError),
  );

  return (
    <Column gap="lg">
      <TextField control={form.control} name="email" label="E-mail" preset="username" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
        {...passwordProps}
      />
      <RootErrorBanner control={form.control} />
      <Column gap="xs">
        <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
        {mode === "signIn" && (
          <Button
            label="Forgot password?"
            variant="link"
            onPress={() =>
              navigation.navigate("ForgotPassword", { email: form.getValues("email") })
            }
          />
        )}
      </Column>
    </Column>
  );
}
