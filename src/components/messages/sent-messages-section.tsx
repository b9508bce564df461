import { useState } from "react";

import { ActionSheet } from "@/components/shared/action-sheet";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { SentMessageFilter } from "@/database/repositories/clients/messages";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import { formatDateTime } from "@/domain/date-format";
import type { SentMessage } from "@/domain/entities";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useSentMessages } from "@/hooks/messages/use-messages";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

import { CHANNEL_PRESENTATIONS } from "./channel-presentation";

const COLLAPSED_ROW_COUNT = 3;

/** The log of messages about one record or to one client. Renders nothing while it is empty. */
export function SentMessagesSection(filter: SentMessageFilter) {
  const { data: messages = [], hasNextPage, fetchNextPage } = useSentMessages(filter);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const deleteMessage = useDeleteRecord("sentMessage", "Removed from the log");

  const visibleMessages = isExpanded ? messages : messages.slice(0, COLLAPSED_ROW_COUNT);
  const hasMore = hasNextPage || visibleMessages.length < messages.length;

  if (messages.length === 0) return null;
  return (
    <Section title="Send log">
      <ListGroup>
        {visibleMessages.map((message) => (
          <SentMessageRow
            key={message.id}
            message={message}
            onPress={() => setSelectedId(message.id)}
          />
        ))}
        {hasMore && (
          <ListRow
            icon="expand-more"
            iconTone="neutral"
            title="Show earlier"
            chevron={false}
            onPress={() => (isExpanded ? void fetchNextPage() : setIsExpanded(true))}
          />
        )}
      </ListGroup>
      {selectedId && (
        <ActionSheet
          visible
          title="Didn't send it?"
          onClose={() => setSelectedId(undefined)}
          actions={[
            {
              label: "Remove from the log",
              description: "The log lists what you handed to another app, not what was delivered.",
              icon: "delete",
              destructive: true,
              onPress: () => deleteMessage.mutate(selectedId),
            },
          ]}
        />
      )}
    </Section>
  );
}

function SentMessageRow({ message, onPress }: { message: SentMessage; onPress: () => void }) {
  const today = useToday();
  const { kind, channel, recipient, at } = message.data;
  return (
    <ListRow
      icon={CHANNEL_PRESENTATIONS[channel].icon}
      title={MESSAGE_DEFINITIONS[kind].label}
      subtitle={joinDetails([formatDateTime(at, today), recipient ?? "Shared"])}
      unsynced={message.syncState !== "synced"}
      chevron={false}
      onPress={onPress}
    />
  );
}
