import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { RecordCard } from "@/components/shared/record-card";
import { Section } from "@/components/shared/section";
import { formatShortDate } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { calculateSubtotalCents } from "@/domain/document-totals";
import { formatMoney } from "@/domain/money";
import { filterVehicleLines, getQuoteTitle } from "@/domain/quotes/quotes";
import { useDeclinedQuotes } from "@/hooks/quotes/use-quotes";
import { joinDetails } from "@/utils/text";

interface DeclinedWorkSectionProps {
  vehicleId: string;
  today: LocalDate;
}

export function DeclinedWorkSection({ vehicleId, today }: DeclinedWorkSectionProps) {
  const navigation = useNavigation();
  const { data: quotes = [] } = useDeclinedQuotes(vehicleId);
  if (quotes.length === 0) return null;

  return (
    <Section title="Declined work">
      {quotes.map(({ id, data, updatedAt }) => {
        const lineItems = filterVehicleLines(data, vehicleId);
        const declinedDate = formatShortDate(toLocalDate(data.declinedAt ?? updatedAt), today);
        const isFleet = data.vehicles.length > 1;
        return (
          <RecordCard
            key={id}
            tone="warning"
            title={getQuoteTitle({ title: data.title, lineItems })}
            subtitle={joinDetails([data.number, `declined ${declinedDate}`])}
            value={formatMoney(isFleet ? calculateSubtotalCents(lineItems) : data.totalCents)}
            onPress={() => navigation.navigate("QuoteDetail", { quoteId: id })}
            footer={
              <Button
                label="Quote again"
                icon="replay"
                variant="tinted"
                size="small"
                onPress={() => navigation.navigate("QuoteEditor", { copiedQuoteId: id, vehicleId })}
              />
            }
          />
        );
      })}
    </Section>
  );
}
