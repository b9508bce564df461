import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { useJobQuotes } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";

import { QuoteCard } from "./quote-card";

interface JobQuotesSectionProps {
  jobId: string;
}

export function JobQuotesSection({ jobId }: JobQuotesSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: quotes } = useJobQuotes(jobId);
  if (!quotes) return null;

  return (
    <Section
      title="Quotes"
      action={{
        label: quotes.some(({ approval }) => approval) ? "Quote extra work" : "New quote",
        onPress: () => navigation.navigate("QuoteEditor", { jobId }),
      }}
    >
      {quotes.map((quote) => (
        <QuoteCard key={quote.id} quote={quote} today={today} showsClient={false} />
      ))}
      {quotes.length === 0 && (
        <ListGroup>
          <ListRow
            icon="request-quote"
            iconTone="neutral"
            title="No quote yet"
            subtitle="Write one to get the price approved."
          />
        </ListGroup>
      )}
    </Section>
  );
}
