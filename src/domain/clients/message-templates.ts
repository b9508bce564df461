import type { MessageKind } from "@/domain/entities";

export type Placeholder =
  | "client"
  | "business"
  | "owner"
  | "phone"
  | "number"
  | "total"
  | "balance"
  | "date"
  | "vehicle"
  | "job"
  | "service"
  | "link";

/** Display text by placeholder. */
export type MessageValues = Partial<Record<Placeholder, string>>;

export interface MessageText {
  /** Used for e-mail only. */
  subject: string;
  body: string;
}

interface MessageDefinition extends MessageText {
  label: string;
  /** The placeholders that this kind supplies, besides `COMMON_PLACEHOLDERS`. */
  placeholders: readonly Placeholder[];
}

const COMMON_PLACEHOLDERS: readonly Placeholder[] = ["client", "business", "owner", "phone"];
const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

/** Each kind's name and default text. */
export const MESSAGE_DEFINITIONS: Record<MessageKind, MessageDefinition> = {
  quote: {
    label: "Quote",
    subject: "Quote {number} from {business}",
    body: "Hi {client}, here is quote {number} for your {vehicle}: {total}, good until {date}. Let me know if you have any questions.\n\n{business}",
    placeholders: ["number", "total", "date", "vehicle"],
  },
  invoice: {
    label: "Invoice",
    subject: "Invoice {number} from {business}",
    body: "Hi {client}, here is invoice {number} for your {vehicle}. The balance is {balance}, due {date}. Thank you for your business!\n\n{business}",
    placeholders: ["number", "total", "balance", "date", "vehicle"],
  },
  payment_link: {
    label: "Payment link",
    subject: "Pay invoice {number} from {business}",
    body: "Hi {client}, you can pay the {balance} due on invoice {number} here: {link}\n\n{business}",
    placeholders: ["link", "number", "total", "balance", "date", "vehicle"],
  },
  payment_reminder: {
    label: "Payment reminder",
    subject: "Reminder: invoice {number} from {business}",
    body: "Hi {client}, a friendly reminder that invoice {number} has a balance of {balance}, due {date}. If you have already paid, thank you!\n\n{business}",
    placeholders: ["number", "total", "balance", "date", "vehicle"],
  },
  receipt: {
    label: "Receipt",
    subject: "Receipt for invoice {number} from {business}",
    body: "Hi {client}, invoice {number} is paid in full. Here is your receipt. Thank you!\n\n{business}",
    placeholders: ["number", "total", "vehicle"],
  },
  statement: {
    label: "Statement",
    subject: "Your statement from {business}",
    body: "Hi {client}, here is your statement. Your balance is {balance}.\n\n{business}",
    placeholders: ["balance"],
  },
  work_order: {
    label: "Work order",
    subject: "Work order from {business}",
    body: "Hi {client}, here is the work order for your {vehicle}.\n\n{business}",
    placeholders: ["job", "vehicle"],
  },
  fleet_summary: {
    label: "Fleet summary",
    subject: "Fleet service summary from {business}",
    body: "Hi {client}, here is a summary of the work on each of your vehicles.\n\n{business}",
    placeholders: ["job"],
  },
  inspection: {
    label: "Inspection report",
    subject: "Inspection report for your {vehicle}",
    body: "Hi {client}, here is the inspection report for your {vehicle}. I'm happy to go through it with you.\n\n{business}",
    placeholders: ["vehicle"],
  },
  service_history: {
    label: "Service history",
    subject: "Service history for your {vehicle}",
    body: "Hi {client}, here is the service history for your {vehicle}.\n\n{business}",
    placeholders: ["vehicle"],
  },
  service_reminder: {
    label: "Service reminder",
    subject: "Your {vehicle} is due for service",
    body: "Hi {client}, your {vehicle} is due for service: {service}. Reply with a day that works and I'll come to you.\n\n{business}",
    placeholders: ["service", "vehicle"],
  },
  on_my_way: {
    label: "On my way",
    subject: "{business} is on the way",
    body: "Hi {client}, I'm on my way to work on your {vehicle}. See you soon!\n\n{business}",
    placeholders: ["job", "vehicle"],
  },
};

export function listPlaceholders(kind: MessageKind): Placeholder[] {
  return [...COMMON_PLACEHOLDERS, ...MESSAGE_DEFINITIONS[kind].placeholders];
}

/** "{client}" */
export function formatPlaceholder(placeholder: Placeholder): string {
  return `{${placeholder}}`;
}

/** The first braced name in `template` that `kind` does not supply, with its braces. */
export function findUnknownPlaceholder(template: string, kind: MessageKind): string | undefined {
  const knownTokens = listPlaceholders(kind).map(formatPlaceholder);
  return template.match(PLACEHOLDER_PATTERN)?.find((token) => !knownTokens.includes(token));
}

/** Replaces each placeholder once, so braces inside a value are kept. A missing value is blank. */
export function fillMessageText(
  { subject, body }: MessageText,
  values: MessageValues,
): MessageText {
  const valuesByName = new Map(Object.entries(values));
  const fillTemplate = (template: string): string =>
    template.replace(PLACEHOLDER_PATTERN, (_token, name: string) => valuesByName.get(name) ?? "");
  return { subject: fillTemplate(subject), body: fillTemplate(body) };
}
