import { z } from "zod/v3";

import { formatFullDate } from "@/domain/date-format";
import { type LocalDate, toInstant } from "@/domain/dates";
import {
  type ApprovalInput,
  isExpiredOn,
  type QuoteInput,
  REMOTE_APPROVAL_METHODS,
} from "@/domain/quotes/quotes";
import { isSignatureDrawn, type Stroke } from "@/domain/quotes/signature";

import { checkDiscount, documentSchema, toDocumentFormValues } from "./document-schema";
import {
  createMoneySchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  makeOptional,
  phoneSchema,
  timeSchema,
} from "./fields";

export const quoteSchema = documentSchema
  .extend({
    title: makeOptional(createTextSchema({ maxLength: 120 })),
    issuedAt: dateSchema,
    expiresAt: dateSchema,
  })
  .superRefine(checkDiscount)
  .refine(({ issuedAt, expiresAt }) => expiresAt >= issuedAt, {
    path: ["expiresAt"],
    message: "Pick the quote date or later.",
  });

export function toQuoteFormValues(input: QuoteInput): z.input<typeof quoteSchema> {
  const { title = "", issuedAt, expiresAt } = input;
  return { ...toDocumentFormValues(input), title, issuedAt, expiresAt };
}

type ExtensionValues = Pick<QuoteInput, "expiresAt">;

export function createExtensionSchema(
  today: LocalDate,
): z.ZodType<ExtensionValues, z.ZodTypeDef, ExtensionValues> {
  return z.object({
    expiresAt: dateSchema.refine((date) => !isExpiredOn(date, today), "Pick today or later."),
  });
}

const signerNameSchema = createTextSchema({
  maxLength: 120,
  requiredMessage: "Enter the name of the person approving.",
});

export const signatureSchema = z.object({
  signerName: signerNameSchema,
  strokes: z.array(z.custom<Stroke>()).refine(isSignatureDrawn, "Add your signature first."),
});

export type SignatureFormValues = z.infer<typeof signatureSchema>;

const approvalFieldsSchema = z.object({
  signerName: signerNameSchema,
  phone: z.string(),
  email: z.string(),
  date: dateSchema,
  time: timeSchema,
  amountCents: createMoneySchema({ requiredMessage: "Enter the amount that they approved." }),
});

/** Validates only the contact field that `method` shows. */
const remoteApprovalFieldsSchema = z.discriminatedUnion("method", [
  approvalFieldsSchema.extend({ method: z.literal("email"), email: makeOptional(emailSchema) }),
  approvalFieldsSchema.extend({
    method: z.enum(REMOTE_APPROVAL_METHODS).exclude(["email"]),
    phone: makeOptional(phoneSchema),
  }),
]);

export function createRemoteApprovalSchema(
  expiresAt: LocalDate,
  today: LocalDate,
): z.ZodType<ApprovalInput, z.ZodTypeDef, z.input<typeof remoteApprovalFieldsSchema>> {
  return remoteApprovalFieldsSchema
    .refine(({ date }) => date <= today, { path: ["date"], message: "Pick today or earlier." })
    .refine(({ date }) => !isExpiredOn(expiresAt, date), {
      path: ["date"],
      message: `The quote expired after ${formatFullDate(expiresAt)}. Extend it first.`,
    })
    .transform(({ phone, email, date, time, ...fields }) => ({
      ...fields,
      signerContact: fields.method === "email" ? email : phone,
      signedAt: toInstant(date, time),
    }));
}
