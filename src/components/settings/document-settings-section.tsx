import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatDocumentNumber } from "@/domain/billing/document-number";
import { formatPaymentTerms, formatQuoteValidity, type Settings } from "@/domain/settings";
import { useReservedNumbers } from "@/hooks/numbers/use-numbers";
import { joinDetails } from "@/utils/text";

interface DocumentSettingsSectionProps {
  settings: Settings;
}

function formatNextNumber(prefix: string, nextNumber: number | undefined): string | undefined {
  return nextNumber === undefined ? undefined : `Next ${formatDocumentNumber(prefix, nextNumber)}`;
}

export function DocumentSettingsSection({ settings }: DocumentSettingsSectionProps) {
  const { numbering, documents } = settings;
  const navigation = useNavigation();
  const nextInvoiceNumber = useReservedNumbers("invoice").data?.nextNumber;
  const nextQuoteNumber = useReservedNumbers("quote").data?.nextNumber;

  return (
    <Section title="Documents">
      <ListGroup>
        <ListRow
          icon="receipt-long"
          title="Invoice settings"
          subtitle={joinDetails([
            formatNextNumber(numbering.invoicePrefix, nextInvoiceNumber),
            formatPaymentTerms(documents.paymentTermsDays),
          ])}
          onPress={() => navigation.navigate("NumberingSettings", { kind: "invoice" })}
        />
        <ListRow
          icon="request-quote"
          title="Quote settings"
          subtitle={joinDetails([
            formatNextNumber(numbering.quotePrefix, nextQuoteNumber),
            formatQuoteValidity(documents.quoteValidityDays),
          ])}
          onPress={() => navigation.navigate("NumberingSettings", { kind: "quote" })}
        />
        <ListRow
          icon="gavel"
          title="Terms and warranty"
          subtitle="Printed on quotes and invoices"
          onPress={() => navigation.navigate("TermsSettings")}
        />
        <ListRow
          icon="chat"
          title="Message templates"
          subtitle="Your wording for texts and e-mails"
          onPress={() => navigation.navigate("MessageTemplates")}
        />
      </ListGroup>
    </Section>
  );
}
