import { z } from "zod/v3";

import {
  findUnknownPlaceholder,
  formatPlaceholder,
  listPlaceholders,
  type MessageText,
} from "@/domain/clients/message-templates";
import {
  MESSAGE_CHANNELS,
  type MessageDraft,
  type OutgoingMessage,
} from "@/domain/clients/messages";
import type { MessageKind } from "@/domain/entities";

import {
  createTextSchema,
  emailSchema,
  type FieldSchema,
  phoneSchema,
  rejectValue,
} from "./fields";

const RECIPIENT_FIELDS = {
  sms: { name: "phone", schema: phoneSchema },
  email: { name: "email", schema: emailSchema },
} as const;

/** Validates the recipient of the selected channel only. */
export const sendMessageSchema = z
  .object({
    channel: z.enum(MESSAGE_CHANNELS),
    phone: z.string(),
    email: z.string(),
    subject: z.string().trim(),
    body: z.string().trim(),
  })
  .transform((values, context): OutgoingMessage => {
    const { channel, subject, body } = values;
    if (channel === "share") return { channel, subject, body };

    const { name, schema } = RECIPIENT_FIELDS[channel];
    const recipient = schema.safeParse(values[name]);
    if (recipient.success) return { channel, recipient: recipient.data, subject, body };
    context.addIssue({ code: "custom", path: [name], message: recipient.error.issues[0].message });
    return z.NEVER;
  });

type SendMessageFormValues = z.input<typeof sendMessageSchema>;

/** Prefers e-mail for an attachment, because many carriers drop a PDF from a text message. */
export function toSendMessageFormValues(
  { phone = "", email = "", subject, body }: MessageDraft,
  hasAttachment: boolean,
): SendMessageFormValues {
  const values = { phone, email, subject, body };
  if (email && (hasAttachment || !phone)) return { ...values, channel: "email" };
  return { ...values, channel: phone ? "sms" : "share" };
}

function createTemplateTextSchema(
  kind: MessageKind,
  options: { maxLength: number; requiredMessage: string },
): FieldSchema<string> {
  return createTextSchema(options).transform((text, context) => {
    const token = findUnknownPlaceholder(text, kind);
    if (!token) return text;
    return rejectValue(context, `${token} can't be filled in. Remove it, or tap a detail below.`);
  });
}

export function createMessageTemplateSchema(
  kind: MessageKind,
): z.ZodType<MessageText, z.ZodTypeDef, MessageText> {
  const isLinkRequired = listPlaceholders(kind).includes("link");
  const linkToken = formatPlaceholder("link");
  return z.object({
    subject: createTemplateTextSchema(kind, {
      maxLength: 200,
      requiredMessage: "Enter a subject.",
    }),
    body: createTemplateTextSchema(kind, {
      maxLength: 2000,
      requiredMessage: "Enter a message.",
    }).refine(
      (body) => !isLinkRequired || body.includes(linkToken),
      `Keep ${linkToken} in the message, so that your client can pay.`,
    ),
  });
}
