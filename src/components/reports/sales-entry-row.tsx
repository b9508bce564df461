import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/shared/list-row";
import type { SalesEntry } from "@/database/repositories/reports/sales";
import { formatShortDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { formatPaymentTitle } from "@/domain/payments/payments";
import { joinDetails } from "@/utils/text";

interface SalesEntryRowProps {
  entry: SalesEntry;
  today: LocalDate;
}

/** Opens the entry's invoice, or the quote of a deposit that has no invoice. */
export function SalesEntryRow({ entry, today }: SalesEntryRowProps) {
  const navigation = useNavigation();
  const { invoiceId, quoteId, payment } = entry;

  function openDocument() {
    if (invoiceId) navigation.navigate("InvoiceDetail", { invoiceId });
    else if (quoteId) navigation.navigate("QuoteDetail", { quoteId });
  }

  return (
    <ListRow
      title={entry.clientName ?? "Unknown client"}
      subtitle={joinDetails([entry.documentNumber, payment && formatPaymentTitle(payment)])}
      value={formatMoney(entry.amountCents)}
      valueCaption={formatShortDate(entry.date, today)}
      onPress={openDocument}
    />
  );
}
