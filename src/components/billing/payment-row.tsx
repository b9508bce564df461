import { ListRow } from "@/components/shared/list-row";
import { formatDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import type { Payment } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatPaymentTitle, isProviderPayment, isRefund } from "@/domain/payments/payments";
import { joinDetails } from "@/utils/text";

import { PAYMENT_METHOD_ICONS } from "./invoice-presentation";

interface PaymentRowProps {
  payment: Payment;
  today: LocalDate;
  /** For a list that spans several invoices. */
  documentNumber?: string | null;
  onPress?: () => void;
}

export function PaymentRow({ payment, today, documentNumber, onPress }: PaymentRowProps) {
  const { data } = payment;

  return (
    <ListRow
      icon={isRefund(data) ? "undo" : PAYMENT_METHOD_ICONS[data.method]}
      iconTone={isRefund(data) ? "warning" : "success"}
      title={formatPaymentTitle(data)}
      subtitle={joinDetails([
        formatDate(data.date, today),
        documentNumber ?? (data.paymentGroupId && "Split across invoices"),
        isProviderPayment(data) && (isRefund(data) ? "Refunded online" : "Paid online"),
      ])}
      value={formatMoney(data.amountCents)}
      unsynced={payment.syncState !== "synced"}
      onPress={onPress}
    />
  );
}
