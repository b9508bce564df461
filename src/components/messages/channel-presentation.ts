import type { IconName } from "@/components/shared/icon";
import { MESSAGE_CHANNEL_LABELS } from "@/domain/clients/messages";
import type { MessageChannel } from "@/domain/entities";

interface ChannelPresentation {
  label: string;
  icon: IconName;
  submitLabel: string;
  unavailableMessage: string;
}

export const CHANNEL_PRESENTATIONS: Record<MessageChannel, ChannelPresentation> = {
  sms: {
    label: MESSAGE_CHANNEL_LABELS.sms,
    icon: "sms",
    submitLabel: "Send by text",
    unavailableMessage: "This device can't send texts. Choose E-mail or Share.",
  },
  email: {
    label: MESSAGE_CHANNEL_LABELS.email,
    icon: "mail",
    submitLabel: "Send by e-mail",
    unavailableMessage:
      "This phone's mail app isn't set up. Choose Share to send with another app.",
  },
  share: {
    label: MESSAGE_CHANNEL_LABELS.share,
    icon: "ios-share",
    submitLabel: "Choose an app",
    unavailableMessage: "This device can't share. Choose Text or E-mail.",
  },
};
