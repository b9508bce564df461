import { sentMessages } from "@/database/schema/messages";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import { MESSAGE_CHANNEL_LABELS } from "@/domain/clients/messages";
import type { SentMessage } from "@/domain/entities";
import type { ExportTable } from "@/export/export-table";
import { CLIENT_COLUMN, type RelatedRecords } from "@/export/related-records";

import { defineRowsByTime } from "./row-sources";

export const sentMessageExportTable: ExportTable<SentMessage & RelatedRecords> = {
  title: "Send log",
  columns: [
    { header: "Time", kind: "instant", getValue: ({ data }) => data.at },
    CLIENT_COLUMN,
    {
      header: "Message",
      kind: "text",
      getValue: ({ data }) => MESSAGE_DEFINITIONS[data.kind].label,
    },
    {
      header: "Sent by",
      kind: "text",
      getValue: ({ data }) => MESSAGE_CHANNEL_LABELS[data.channel],
    },
    { header: "Recipient", kind: "text", getValue: ({ data }) => data.recipient },
  ],
  ...defineRowsByTime("sentMessage", sentMessages.at, "instant"),
};
