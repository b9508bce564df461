import { QuoteDetailView } from "@/components/quotes/quote-detail-view";
import { QueryView } from "@/components/shared/query-view";
import { useQuote } from "@/hooks/quotes/use-quotes";
import type { RootScreenProps } from "@/navigation/types";

export function QuoteDetailScreen({ route }: RootScreenProps<"QuoteDetail">) {
  const quoteQuery = useQuote(route.params.quoteId);

  return (
    <QueryView query={quoteQuery} screenTitle="Quote" notFoundTitle="Quote not found">
      {(quote) => <QuoteDetailView quote={quote} />}
    </QueryView>
  );
}
