import { z } from "zod";

import { emailSchema } from "./fields";

/** The server enforces the same minimum, counted in code points. */
export const MIN_PASSWORD_LENGTH = 8;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export const registrationSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .refine(
      (password) => [...password].length >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});

export type CredentialValues = z.output<typeof signInSchema>;
