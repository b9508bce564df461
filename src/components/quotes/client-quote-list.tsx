import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { useQuotes } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";

import { QuoteCard } from "./quote-card";

interface ClientQuoteListProps {
  clientId: string;
}

export function ClientQuoteList({ clientId }: ClientQuoteListProps) {
  const today = useToday();
  const quotesQuery = useQuotes({ view: "all", today, clientId });

  return (
    <PagedList
      query={quotesQuery}
      renderItem={(quote) => <QuoteCard quote={quote} today={today} showsClient={false} />}
      empty={
        <EmptyState
          icon="request-quote"
          title="No quotes yet"
          message="Tap New quote to price work for this client."
        />
      }
    />
  );
}
