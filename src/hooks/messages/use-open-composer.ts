import { useAdapters } from "@/adapters/adapters-context";
import type { ComposeResult } from "@/adapters/messaging/messaging-adapter";
import type { SharedFile } from "@/adapters/share/share-adapter";
import type { OutgoingMessage } from "@/domain/clients/messages";

type OpenComposer = (message: OutgoingMessage, attachment?: SharedFile) => Promise<ComposeResult>;

/** Opens the composer or share sheet of the message's channel. A native failure is `unavailable`. */
export function useOpenComposer(): OpenComposer {
  const { messaging, share } = useAdapters();

  const openComposer: OpenComposer = ({ channel, recipient, subject, body }, attachment) => {
    const attachments = attachment && [attachment];
    switch (channel) {
      case "sms":
        return messaging.composeSms({ recipient, body, attachments });
      case "email":
        return messaging.composeMail({ recipient, subject, body, attachments });
      case "share":
        return attachment ? share.shareFile(attachment) : share.shareText(body);
    }
  };

  return (message, attachment) => openComposer(message, attachment).catch(() => "unavailable");
}
