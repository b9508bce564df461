import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { RecordCard } from "@/components/shared/record-card";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getQuoteTitle } from "@/domain/quotes/quotes";
import type { RootNavigation } from "@/navigation/types";

import { formatQuoteDate, getQuoteBadge } from "./quote-presentation";

interface QuoteCardProps {
  quote: QuoteDetail;
  today: LocalDate;
  /** False titles the card with the work, for a screen that already names the client. */
  showsClient?: boolean;
}

export const QuoteCard = memo(function QuoteCard({
  quote,
  today,
  showsClient = true,
}: QuoteCardProps) {
  const navigation = useNavigation<RootNavigation>();
  const { number = "No number", billTo, totalCents } = quote.data;
  const badge = getQuoteBadge(quote, today);

  return (
    <RecordCard
      tone={badge.tone}
      title={showsClient && billTo ? billTo.name : getQuoteTitle(quote.data)}
      subtitle={`${number} · ${formatQuoteDate(quote, today)}`}
      value={formatMoney(totalCents)}
      badge={<Badge {...badge} />}
      unsynced={(quote.approval ?? quote).syncState !== "synced"}
      onPress={() => navigation.push("QuoteDetail", { quoteId: quote.id })}
    />
  );
});
