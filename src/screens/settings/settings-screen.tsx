import { SyncStatusRow } from "@/components/settings/sync-status-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { formatMoney } from "@/domain/money";
import { formatPaymentTerms, formatTaxSummary, type Settings } from "@/domain/settings";
import { useReservedNumbers } from "@/hooks/numbers/use-reserved-numbers";
import { useConfirmedSignOut } from "@/hooks/settings/use-confirmed-sign-out";
import { useSettings } from "@/hooks/settings/use-settings";
import type { RootScreenProps } from "@/navigation/types";
import { useActiveSession } from "@/session/session-provider";
import { formatDocumentNumber } from "@/sync/number-blocks";

function formatInvoicingSummary({ numbering, documents }: Settings, nextNumber?: number): string {
  const terms = formatPaymentTerms(documents.paymentTermsDays);
  if (nextNumber === undefined) return terms;
  return `Next ${formatDocumentNumber(numbering.invoicePrefix, nextNumber)} · ${terms}`;
}

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { email } = useActiveSession();
  const settingsQuery = useSettings();
  const { data: reservedNumbers } = useReservedNumbers("invoice");
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Screen title="Settings">
      <Section title="Business">
        <QueryView query={settingsQuery}>
          {(settings) => (
            <ListGroup>
              <ListRow
                icon="storefront"
                title="Business profile"
                subtitle={settings.business.name}
                onPress={() => navigation.navigate("BusinessSettings")}
              />
              <ListRow
                icon="percent"
                title="Tax and rates"
                subtitle={`${formatMoney(settings.pricing.hourlyRateCents)}/h · ${formatTaxSummary(settings.tax)}`}
                onPress={() => navigation.navigate("RatesSettings")}
              />
              <ListRow
                icon="receipt-long"
                title="Invoice settings"
                subtitle={formatInvoicingSummary(settings, reservedNumbers?.nextNumber)}
                onPress={() => navigation.navigate("InvoiceSettings")}
              />
            </ListGroup>
          )}
        </QueryView>
      </Section>
      <Section title="Backup">
        <ListGroup>
          <SyncStatusRow onPress={() => navigation.navigate("SyncSettings")} />
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <ListRow icon="person" iconTone="neutral" title="Signed in as" subtitle={email} />
          <ListRow
            icon="logout"
            title="Sign out"
            destructive
            chevron={false}
            onPress={confirmSignOut}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
