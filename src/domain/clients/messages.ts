import { formatDocumentVehicles } from "@/domain/billing/documents";
import { formatFullDate } from "@/domain/date-format";
import type {
  BusinessSettingsData,
  ClientData,
  DocumentContent,
  Invoice,
  MessageChannel,
  MessageKind,
  Quote,
  SentMessageData,
} from "@/domain/entities";
import { formatMoney } from "@/domain/money";

import {
  fillMessageText,
  MESSAGE_DEFINITIONS,
  type MessageText,
  type MessageValues,
} from "./message-templates";

export interface MessageRequest {
  kind: MessageKind;
  clientId: string;
  /** The record under which the message is logged. */
  recordId?: string;
  /** The values particular to `kind`. The client's and the business's are added on drafting. */
  values: MessageValues;
}

/** A filled template and the client's current contact details. */
export interface MessageDraft extends MessageText {
  phone?: string;
  email?: string;
}

export type OutgoingMessage = MessageText &
  ({ channel: "sms" | "email"; recipient: string } | { channel: "share"; recipient?: undefined });

export const MESSAGE_CHANNELS = ["sms", "email", "share"] as const satisfies MessageChannel[];

export const MESSAGE_CHANNEL_LABELS: Record<MessageChannel, string> = {
  sms: "Text",
  email: "E-mail",
  share: "Share",
};

const CHANNEL_TARGETS: Record<MessageChannel, string> = {
  sms: "your messaging app",
  email: "your mail app",
  share: "the share sheet",
};

/** Captures the first name of "Ruiz, Dana", but no title or suffix, as in "Acme, Inc". */
const INVERTED_NAME_PATTERN =
  /^\S+, (?!(?:inc|llc|ltd|co|jr|sr|dr|mrs?|ms)(?:\s|$))([^\s.,]{2,})(?:\s|$)/i;

/** "Invoice handed to your mail app". The app never learns whether a message was delivered. */
export function formatHandoffSummary({ kind, channel }: SentMessageData): string {
  return `${MESSAGE_DEFINITIONS[kind].label} handed to ${CHANNEL_TARGETS[channel]}`;
}

/** A person's first name. A company, or a name that starts with a title or initial, stays whole. */
function getGreetingName({ name, type, company }: ClientData): string {
  const [firstWord] = name.split(/\s+/);
  const isCompanyName = type === "commercial" && (company ?? name) === name;
  if (isCompanyName) return name;
  return INVERTED_NAME_PATTERN.exec(name)?.[1] ?? (/[.,]$/.test(firstWord) ? name : firstWord);
}

export function getBusinessValues({ name, ownerName, phone }: BusinessSettingsData): MessageValues {
  return { business: name, owner: ownerName ?? name, phone };
}

export function buildMessageDraft(
  template: MessageText,
  {
    client,
    business,
    values,
  }: { client: ClientData; business: BusinessSettingsData; values: MessageValues },
): MessageDraft {
  const text = fillMessageText(template, {
    ...values,
    client: getGreetingName(client),
    ...getBusinessValues(business),
    // Keeps "your {vehicle}" grammatical for a record without a vehicle.
    vehicle: values.vehicle || "vehicle",
  });
  return { ...text, phone: client.phone, email: client.email };
}

/** `draft` addressed to each channel that can reach the client, in order of preference. */
export function listOutgoingMessages({ phone, email, ...text }: MessageDraft): OutgoingMessage[] {
  const messages: OutgoingMessage[] = [];
  if (phone) messages.push({ ...text, channel: "sms", recipient: phone });
  if (email) messages.push({ ...text, channel: "email", recipient: email });
  return [...messages, { ...text, channel: "share" }];
}

function getDocumentValues(content: DocumentContent & { number?: string }): MessageValues {
  const { number, totalCents, vehicles } = content;
  return {
    number,
    total: formatMoney(totalCents),
    vehicle: formatDocumentVehicles(vehicles),
  };
}

export function buildInvoiceMessage(
  kind: Extract<MessageKind, "invoice" | "receipt" | "payment_reminder" | "payment_link">,
  { id, data, balanceCents }: Pick<Invoice, "id" | "data"> & { balanceCents: number },
  { link }: Pick<MessageValues, "link"> = {},
): MessageRequest {
  const values = {
    ...getDocumentValues(data),
    balance: formatMoney(balanceCents),
    date: formatFullDate(data.dueAt),
    link,
  };
  return { kind, clientId: data.clientId, recordId: id, values };
}

export function buildQuoteMessage({ id, data }: Pick<Quote, "id" | "data">): MessageRequest {
  const values = { ...getDocumentValues(data), date: formatFullDate(data.expiresAt) };
  return { kind: "quote", clientId: data.clientId, recordId: id, values };
}
