import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const sentMessages = sqliteTable(
  "sent_messages",
  {
    ...defineRecordColumns<"sentMessage">(),
    clientId: defineTextField("client_id", "clientId").notNull(),
    recordId: defineTextField("record_id", "recordId"),
    at: defineTextField("at", "at").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("sent_messages", table),
    index("sent_messages_by_client").on(table.clientId, table.at),
    index("sent_messages_by_time").on(table.at),
    index("sent_messages_by_record").on(table.recordId),
  ],
);

export const messageTemplates = sqliteTable(
  "message_templates",
  defineRecordColumns<"messageTemplate">(),
  (table) => [defineUnsyncedIndex("message_templates", table)],
);
