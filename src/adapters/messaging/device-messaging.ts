import { File } from "expo-file-system";
import * as MailComposer from "expo-mail-composer";
import * as Sms from "expo-sms";
import { Platform } from "react-native";

import { deviceLinking } from "@/adapters/linking/device-linking";
import type { SharedFile } from "@/adapters/share/share-adapter";

import type { ComposeResult, MailMessage, MessagingAdapter } from "./messaging-adapter";

const MAIL_RESULTS: Record<MailComposer.MailComposerStatus, ComposeResult> = {
  sent: "sent",
  saved: "cancelled",
  cancelled: "cancelled",
  undetermined: "unknown",
};

function convertSmsAttachment({ uri, mimeType, fileName }: SharedFile): Sms.SMSAttachment {
  // Another Android app can read the file only through a content URI.
  const readableUri = Platform.OS === "android" ? new File(uri).contentUri : uri;
  return { uri: readableUri, mimeType, filename: fileName };
}

async function openMailtoUrl({
  recipient,
  subject = "",
  body = "",
}: MailMessage): Promise<ComposeResult> {
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  const result = await deviceLinking.openUrl(`mailto:${recipient}?${query}`);
  return result === "opened" ? "unknown" : "unavailable";
}

export const deviceMessaging: MessagingAdapter = {
  async composeSms({ recipient, body = "", attachments }) {
    if (!(await Sms.isAvailableAsync())) {
      return "unavailable";
    }
    const { result } = await Sms.sendSMSAsync(recipient, body, {
      attachments: attachments?.map(convertSmsAttachment),
    });
    return result;
  },

  async composeMail(message) {
    const { recipient, subject, body, attachments = [] } = message;
    if (Platform.OS === "android" && attachments.length === 0) {
      // Without attachments, the library sends an ACTION_SENDTO intent that lacks its mailto URI.
      return openMailtoUrl(message);
    }
    if (!(await MailComposer.isAvailableAsync())) {
      // The iOS composer requires an Apple Mail account. A mailto URL reaches any other mail app,
      // but cannot carry attachments.
      return attachments.length === 0 ? openMailtoUrl(message) : "unavailable";
    }
    const { status } = await MailComposer.composeAsync({
      recipients: [recipient],
      subject,
      body,
      attachments: attachments.map((attachment) => attachment.uri),
    });
    // On Android, `status` is "sent" even when the user discards the message.
    return Platform.OS === "android" ? "unknown" : MAIL_RESULTS[status];
  },
};
