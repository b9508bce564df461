import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import type { LocalDate } from "@/domain/dates";
import { useLinkedQuotes } from "@/hooks/quotes/use-quotes";

import { QuoteCard } from "./quote-card";

interface LinkedQuotesSectionProps {
  quote: QuoteDetail;
  today: LocalDate;
  onAddSupplement: () => void;
}

/** The other quotes for the same work: the original and its supplements. */
export function LinkedQuotesSection({ quote, today, onAddSupplement }: LinkedQuotesSectionProps) {
  const { data: linkedQuotes = [] } = useLinkedQuotes(quote.rootQuoteId);
  const otherQuotes = linkedQuotes.filter(({ id }) => id !== quote.id);
  const acceptsSupplement = quote.stage === "approved";
  if (otherQuotes.length === 0 && !acceptsSupplement) return null;

  return (
    <Section title={quote.data.parentQuoteId ? "Adds work to" : "Extra work"}>
      {otherQuotes.map((otherQuote) => (
        <QuoteCard key={otherQuote.id} quote={otherQuote} today={today} showsClient={false} />
      ))}
      {acceptsSupplement && (
        <ListGroup>
          <ListRow
            icon="playlist-add"
            title="Quote extra work"
            subtitle="Found more? Get it approved first."
            onPress={onAddSupplement}
          />
        </ListGroup>
      )}
    </Section>
  );
}
