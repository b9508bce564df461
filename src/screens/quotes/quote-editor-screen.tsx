import { QuoteForm } from "@/components/quotes/quote-form";
import { QueryView } from "@/components/shared/query-view";
import type { QuoteInput } from "@/domain/quotes/quotes";
import { useSaveQuote } from "@/hooks/quotes/use-quote-mutations";
import { useQuoteEditorData } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast-store";

export function QuoteEditorScreen({ navigation, route }: RootScreenProps<"QuoteEditor">) {
  const editorDataQuery = useQuoteEditorData(route.params, useToday());
  const saveQuote = useSaveQuote(route.params);

  async function submitQuote(input: QuoteInput) {
    const quote = await saveQuote.mutateAsync(input);
    showToast({ message: "Quote saved", tone: "success" });
    if (route.params.quoteId) {
      navigation.goBack();
    } else {
      navigation.replace("QuoteDetail", { quoteId: quote.id });
    }
  }

  return (
    <QueryView query={editorDataQuery} screenTitle="Quote" notFoundTitle="Quote not found">
      {(editorData) => <QuoteForm {...editorData} onSubmit={submitQuote} />}
    </QueryView>
  );
}
