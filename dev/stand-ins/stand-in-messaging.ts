import type {
  ComposeResult,
  MailMessage,
  MessagingAdapter,
  SmsMessage,
} from "@/adapters/messaging/messaging-adapter";

interface StandInMessaging extends MessagingAdapter {
  smsMessages: SmsMessage[];
  mailMessages: MailMessage[];
  setResult(result: ComposeResult): void;
}

export function createStandInMessaging(): StandInMessaging {
  const smsMessages: SmsMessage[] = [];
  const mailMessages: MailMessage[] = [];
  let result: ComposeResult = "sent";

  return {
    smsMessages,
    mailMessages,
    async composeSms(message) {
      smsMessages.push(message);
      return result;
    },
    async composeMail(message) {
      mailMessages.push(message);
      return result;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
