import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import type { IconName } from "@/components/shared/icon";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { formatDateTime } from "@/domain/date-format";
import type { TimelineItem, TimelineItemKind } from "@/domain/jobs/timeline";
import { useToday } from "@/hooks/time/use-today";
import { useTimeline } from "@/hooks/timeline/use-timeline";
import type { Tone } from "@/theme/colors";
import { joinDetails } from "@/utils/text";

import { TimelineNoteSheet } from "./timeline-note-sheet";

const ITEM_ICONS: Record<TimelineItemKind, { icon: IconName; iconTone: Tone }> = {
  status: { icon: "flag", iconTone: "neutral" },
  completion: { icon: "check", iconTone: "success" },
  note: { icon: "sticky-note-2", iconTone: "warning" },
  time: { icon: "timer", iconTone: "info" },
  part: { icon: "inventory-2", iconTone: "info" },
  photo: { icon: "photo-camera", iconTone: "info" },
  expense: { icon: "receipt", iconTone: "info" },
  quote: { icon: "request-quote", iconTone: "info" },
  approval: { icon: "draw", iconTone: "success" },
  invoice: { icon: "receipt-long", iconTone: "info" },
  payment: { icon: "payments", iconTone: "success" },
  message: { icon: "send", iconTone: "neutral" },
  conflict: { icon: "sync-problem", iconTone: "danger" },
  reviewedConflict: { icon: "history", iconTone: "neutral" },
};

interface JobTimelineTabProps {
  jobId: string;
}

export function JobTimelineTab({ jobId }: JobTimelineTabProps) {
  const navigation = useNavigation();
  const today = useToday();
  const timelineQuery = useTimeline(jobId);
  const [sheet, setSheet] = useState<{ noteId?: string }>();

  const openersByKind: Partial<Record<TimelineItemKind, (recordId: string) => void>> = {
    note: (noteId) => setSheet({ noteId }),
    expense: (expenseId) => navigation.navigate("ExpenseForm", { expenseId }),
    quote: (quoteId) => navigation.navigate("QuoteDetail", { quoteId }),
    approval: (quoteId) => navigation.navigate("QuoteDetail", { quoteId }),
    invoice: (invoiceId) => navigation.navigate("InvoiceDetail", { invoiceId }),
    conflict: (conflictId) => navigation.navigate("ConflictDetail", { conflictId }),
    reviewedConflict: (conflictId) => navigation.navigate("ConflictDetail", { conflictId }),
  };

  function renderItem({ kind, recordId, at, title, detail }: TimelineItem) {
    const openRecord = openersByKind[kind];
    return (
      <ListRow
        key={`${recordId}/${title}`}
        {...ITEM_ICONS[kind]}
        title={title}
        subtitle={joinDetails([formatDateTime(at, today), detail])}
        onPress={openRecord && (() => openRecord(recordId))}
      />
    );
  }

  return (
    <Section title="Latest first" action={{ label: "Add note", onPress: () => setSheet({}) }}>
      <QueryView query={timelineQuery}>
        {(items) => <ExpandableListGroup items={items} renderItem={renderItem} />}
      </QueryView>
      {sheet && (
        <TimelineNoteSheet
          jobId={jobId}
          note={timelineQuery.data?.find(({ recordId }) => recordId === sheet.noteId)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
