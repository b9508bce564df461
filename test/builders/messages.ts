import type { MessageTemplateData, SentMessageData } from "@/domain/entities";

import { DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "./defaults";

export function buildSentMessage(overrides: Partial<SentMessageData> = {}): SentMessageData {
  return {
    kind: "invoice",
    channel: "sms",
    clientId: MISSING_RECORD_ID,
    at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildMessageTemplate(
  overrides: Partial<MessageTemplateData> = {},
): MessageTemplateData {
  return { kind: "on_my_way", body: "I am on my way.", ...overrides };
}
