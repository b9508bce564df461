import { useNavigation } from "@react-navigation/native";

import { getInvoiceBadge } from "@/components/billing/invoice-presentation";
import { PaymentReminderButton } from "@/components/billing/payment-reminder-button";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { joinDetails } from "@/utils/text";

const PREVIEW_INVOICE_COUNT = 3;

interface OverdueInvoicesSectionProps {
  today: LocalDate;
}

export function OverdueInvoicesSection({ today }: OverdueInvoicesSectionProps) {
  const navigation = useNavigation();
  const { data: invoices = [] } = useInvoices({ status: "open", dueBefore: today });

  function showOverdueInvoices() {
    navigation.navigate("Tabs", {
      screen: "Billing",
      params: { kind: "invoice", invoiceView: "overdue" },
    });
  }

  if (invoices.length === 0) return null;

  return (
    <Section
      title="Overdue invoices"
      action={{
        label: "See all",
        accessibilityLabel: "See all overdue invoices",
        onPress: showOverdueInvoices,
      }}
    >
      <ListGroup>
        {invoices.slice(0, PREVIEW_INVOICE_COUNT).map((invoice) => (
          <ListRow
            key={invoice.id}
            icon="receipt-long"
            iconTone="danger"
            title={invoice.data.billTo?.name ?? "Invoice"}
            subtitle={joinDetails([
              formatMoney(invoice.balanceCents),
              getInvoiceBadge(invoice, today).label,
            ])}
            action={<PaymentReminderButton invoice={invoice} size="small" />}
            onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
