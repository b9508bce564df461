import { and, desc, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecordColumns,
  saveRecord,
} from "@/database/records";
import { getSettings } from "@/database/repositories/settings";
import { sentMessages } from "@/database/schema/messages";
import { MESSAGE_DEFINITIONS, type MessageText } from "@/domain/clients/message-templates";
import {
  buildMessageDraft,
  type MessageDraft,
  type MessageRequest,
  type OutgoingMessage,
} from "@/domain/clients/messages";
import type { MessageKind, SentMessage } from "@/domain/entities";
import { deriveRecordId } from "@/domain/record-ids";

export interface ResolvedTemplate extends MessageText {
  /** False while the default text applies. */
  isCustom: boolean;
}

export type SentMessageFilter = { recordId: string } | { clientId: string };

export async function getMessageTemplate(
  reader: Reader,
  kind: MessageKind,
): Promise<ResolvedTemplate> {
  const { subject, body } = MESSAGE_DEFINITIONS[kind];
  const record = await findRecord(
    reader,
    "messageTemplate",
    deriveRecordId("messageTemplate", kind),
  );
  if (!record || record.deletedAt) return { subject, body, isCustom: false };
  return { subject: record.data.subject ?? subject, body: record.data.body, isCustom: true };
}

/** Saving the default text deletes the stored template, so that later defaults apply. */
export async function saveMessageTemplate(
  tx: Transaction,
  kind: MessageKind,
  { subject, body }: MessageText,
): Promise<void> {
  const templateId = deriveRecordId("messageTemplate", kind);
  const defaults = MESSAGE_DEFINITIONS[kind];
  if (subject !== defaults.subject || body !== defaults.body) {
    await saveRecord(tx, "messageTemplate", templateId, { kind, subject, body });
  } else if ((await getMessageTemplate(tx, kind)).isCustom) {
    await deleteRecord(tx, "messageTemplate", templateId);
  }
}

/** Null when the client has not synced to this device. */
export async function findMessageDraft(
  reader: Reader,
  { kind, clientId, values }: MessageRequest,
): Promise<MessageDraft | null> {
  const client = await findRecord(reader, "client", clientId);
  if (!client) return null;
  const { business } = await getSettings(reader);
  const template = await getMessageTemplate(reader, kind);
  return buildMessageDraft(template, { client: client.data, business, values });
}

export function logSentMessage(
  tx: Transaction,
  { kind, clientId, recordId }: MessageRequest,
  { channel, recipient }: Pick<OutgoingMessage, "channel" | "recipient">,
): Promise<SentMessage> {
  const at = tx.getNow().toISOString();
  return createRecord(tx, "sentMessage", { kind, clientId, recordId, channel, recipient, at });
}

/** Newest first. */
export function listSentMessages(
  reader: Reader,
  filter: SentMessageFilter,
  { limit, offset }: Page,
): Promise<SentMessage[]> {
  const condition =
    "recordId" in filter
      ? eq(sentMessages.recordId, filter.recordId)
      : eq(sentMessages.clientId, filter.clientId);
  return reader
    .select(getRecordColumns(sentMessages))
    .from(sentMessages)
    .where(and(condition, isNotDeleted(sentMessages)))
    .orderBy(desc(sentMessages.at))
    .limit(limit)
    .offset(offset);
}
