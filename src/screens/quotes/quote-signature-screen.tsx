import type { ComponentProps } from "react";

import { SignatureForm } from "@/components/quotes/signature-form";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getQuoteStatus } from "@/domain/quotes/quotes";
import { useQuote } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

/** What replaces the pad once the quote is approved, or if it expires while the screen is open. */
function findOutcome(
  quote: QuoteDetail,
  today: LocalDate,
): ComponentProps<typeof EmptyState> | undefined {
  if (quote.approval) {
    const { signerName, amountCents } = quote.approval.data;
    return {
      icon: "check",
      tone: "success",
      title: `${formatMoney(amountCents)} approved`,
      message: `Thank you, ${signerName}. Please hand the phone back to your mechanic.`,
    };
  }
  if (getQuoteStatus(quote, today) !== "expired") return undefined;
  return {
    icon: "event-busy",
    tone: "danger",
    title: "This quote has expired",
    message: "Ask your mechanic to extend the date, then sign.",
  };
}

export function QuoteSignatureScreen({ navigation, route }: RootScreenProps<"QuoteSignature">) {
  const today = useToday();
  const quoteQuery = useQuote(route.params.quoteId);

  return (
    <QueryView query={quoteQuery} screenTitle="Approve quote" notFoundTitle="Quote not found">
      {(quote) => {
        const outcome = findOutcome(quote, today);
        // The key clears a signature that was drawn for another version of the quote.
        if (!outcome) return <SignatureForm key={quote.revision} quote={quote} today={today} />;
        return (
          <Screen
            title="Approve quote"
            navigationButton="none"
            footer={<Button label="Done" onPress={navigation.goBack} />}
          >
            <EmptyState {...outcome} />
          </Screen>
        );
      }}
    </QueryView>
  );
}
