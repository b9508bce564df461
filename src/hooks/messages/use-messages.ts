import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import {
  findMessageDraft,
  getMessageTemplate,
  listSentMessages,
  type ResolvedTemplate,
  saveMessageTemplate,
  type SentMessageFilter,
} from "@/database/repositories/clients/messages";
import { settingsTables } from "@/database/repositories/settings";
import { clients } from "@/database/schema/clients";
import { messageTemplates, sentMessages } from "@/database/schema/messages";
import type { MessageText } from "@/domain/clients/message-templates";
import type { MessageDraft, MessageRequest } from "@/domain/clients/messages";
import type { MessageKind, SentMessage } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useMessageDraft(request: MessageRequest): UseQueryResult<MessageDraft | null> {
  return useLocalQuery({
    queryKey: ["messages", "draft", request],
    tables: [clients, messageTemplates, ...settingsTables],
    queryFn: (reader) => findMessageDraft(reader, request),
    keepsPreviousData: true,
  });
}

export function useSentMessages(filter: SentMessageFilter): UseInfiniteQueryResult<SentMessage[]> {
  return useLocalPagedQuery({
    queryKey: ["messages", "sent", filter],
    tables: [sentMessages],
    queryFn: (reader, page) => listSentMessages(reader, filter, page),
  });
}

export function useMessageTemplate(kind: MessageKind): UseQueryResult<ResolvedTemplate> {
  return useLocalQuery({
    queryKey: ["messages", "template", kind],
    tables: [messageTemplates],
    queryFn: (reader) => getMessageTemplate(reader, kind),
  });
}

export function useSaveMessageTemplate(
  kind: MessageKind,
): UseMutationResult<void, Error, MessageText> {
  return useLocalMutation((tx, text: MessageText) => saveMessageTemplate(tx, kind, text));
}
