import { z } from "zod/v3";

import { emailSchema } from "./fields";

/** The server enforces the same minimum, counted in code points. */
const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 8;

export const NEW_PASSWORD_HINT = `${MIN_PASSWORD_LENGTH} characters or more.`;
export const INVALID_EMAIL_MESSAGE = "Check this e-mail address for typos.";

const currentPasswordSchema = z.string().min(1, "Enter your password.");
const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  );

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const registrationSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type CredentialValues = z.output<typeof signInSchema>;

export const forgotPasswordSchema = signInSchema.pick({ email: true });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ""))
    .refine(
      (code) => /^\d+$/.test(code) && code.length === RESET_CODE_LENGTH,
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
    ),
  password: newPasswordSchema,
});

export const changeEmailSchema = z.object({
  newEmail: emailSchema,
  currentPassword: currentPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const deleteAccountSchema = signInSchema.pick({ password: true });
