import type { SharedFile } from "@/adapters/share/share-adapter";

export interface SmsMessage {
  recipient: string;
  body?: string;
  attachments?: SharedFile[];
}

export interface MailMessage extends SmsMessage {
  subject?: string;
}

/** Android does not report what the user did in the composer, so its result is `unknown`. */
export type ComposeResult = "sent" | "cancelled" | "unknown" | "unavailable";

export interface MessagingAdapter {
  composeSms(message: SmsMessage): Promise<ComposeResult>;
  composeMail(message: MailMessage): Promise<ComposeResult>;
}
