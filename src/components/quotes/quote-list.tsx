import { type ReactNode, useState } from "react";

import { UnnumberedBanner } from "@/components/documents/unnumbered-banner";
import { ChipRow } from "@/components/shared/chip-row";
import { PagedList } from "@/components/shared/paged-list";
import { SyncBanner } from "@/components/sync/sync-banner";
import type { QuoteView } from "@/database/repositories/quotes/quote-queries";
import { useHasQuotes, useQuotes, useUnnumberedQuoteIds } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";
import { formatCount } from "@/utils/text";

import { QuoteCard } from "./quote-card";
import { QuoteListEmptyState } from "./quote-list-empty-state";

interface QuoteListProps {
  /** Undefined while the search bar is closed. A search covers all quotes. */
  search?: string;
  /** Scrolls with the list, above its banners. */
  header?: ReactNode;
}

const VIEW_OPTIONS: { value: QuoteView; label: string }[] = [
  { value: "open", label: "Open" },
  { value: "approved", label: "Approved" },
  { value: "expired", label: "Expired" },
  { value: "declined", label: "Declined" },
  { value: "all", label: "All" },
];

export function QuoteList({ search, header }: QuoteListProps) {
  const today = useToday();
  const [selectedView, setSelectedView] = useState<QuoteView>();
  const { data: hasQuotes = true } = useHasQuotes({ view: "all", today });
  const { data: hasOpenQuotes = true } = useHasQuotes({ view: "open", today });
  const unnumberedCount = useUnnumberedQuoteIds().data?.length ?? 0;

  const showsViews = hasQuotes && search === undefined;
  const defaultView = hasOpenQuotes ? "open" : "all";
  const view = showsViews ? (selectedView ?? defaultView) : "all";
  const quotesQuery = useQuotes({ view, today, search });

  return (
    <PagedList
      query={quotesQuery}
      renderItem={(quote) => <QuoteCard quote={quote} today={today} />}
      header={
        <>
          {header}
          <SyncBanner />
          {unnumberedCount > 0 && (
            <UnnumberedBanner
              kind="quote"
              summary={`${formatCount(unnumberedCount, "quote")} without a number.`}
            />
          )}
          {showsViews && (
            <ChipRow
              accessibilityLabel="Quote status"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setSelectedView}
            />
          )}
        </>
      }
      empty={
        !quotesQuery.isPlaceholderData && (
          <QuoteListEmptyState reason={hasQuotes && search ? "search" : view} />
        )
      }
    />
  );
}
