import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import { countRatedItems, listFindings } from "@/domain/inspections/inspections";
import { useFinishInspection } from "@/hooks/inspections/use-inspection-mutations";
import { useQuoteFindings } from "@/hooks/inspections/use-quote-findings";

interface InspectionFooterProps {
  detail: InspectionDetail;
  onSend: () => void;
}

export function InspectionFooter({ detail, onSend }: InspectionFooterProps) {
  const { key, inspection, items, quote } = detail;
  const navigation = useNavigation();
  const finishInspection = useFinishInspection(key);
  const quoteFindings = useQuoteFindings(detail);

  return (
    <ButtonRow>
      {quote && (
        <Button
          label="View quote"
          variant="tinted"
          onPress={() => navigation.navigate("QuoteDetail", { quoteId: quote.id })}
        />
      )}
      {!quote && listFindings(items).length > 0 && (
        <Button
          label="Quote findings"
          variant="tinted"
          loading={quoteFindings.isPending}
          onPress={() => quoteFindings.mutate()}
        />
      )}
      {inspection?.data.completedAt ? (
        <Button label="Send report" icon="send" onPress={onSend} />
      ) : (
        <Button
          label="Finish"
          accessibilityLabel="Finish inspection"
          icon="check"
          variant="success"
          disabled={countRatedItems(items) === 0}
          onPress={() => finishInspection.mutate()}
        />
      )}
    </ButtonRow>
  );
}
