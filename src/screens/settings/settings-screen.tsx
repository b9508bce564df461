import { DocumentSettingsSection } from "@/components/settings/document-settings-section";
import { SyncStatusRow } from "@/components/settings/sync-status-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { formatMoney } from "@/domain/money";
import { formatTaxSummary } from "@/domain/settings";
import { useConfirmedSignOut } from "@/hooks/settings/use-confirmed-sign-out";
import { useSettings } from "@/hooks/settings/use-settings";
import type { RootScreenProps } from "@/navigation/types";
import { useActiveSession } from "@/session/session-provider";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { email } = useActiveSession();
  const settingsQuery = useSettings();
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Screen title="Settings">
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <Section title="Business">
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
                  icon="route"
                  title="Mileage rates"
                  subtitle="Per business mile, by year"
                  onPress={() => navigation.navigate("MileageRates")}
                />
                <ListRow
                  icon="credit-card"
                  title="Card payments"
                  subtitle="Payment links through Stripe"
                  onPress={() => navigation.navigate("CardPayments")}
                />
              </ListGroup>
            </Section>
            <DocumentSettingsSection settings={settings} />
          </>
        )}
      </QueryView>
      <Section title="Backup">
        <ListGroup>
          <SyncStatusRow onPress={() => navigation.navigate("SyncSettings")} />
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <ListRow icon="person" iconTone="neutral" title="Signed in as" subtitle={email} />
          <ListRow
            icon="mail"
            title="Change e-mail"
            onPress={() => navigation.navigate("ChangeEmail")}
          />
          <ListRow
            icon="lock"
            title="Change password"
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <ListRow
            icon="devices"
            title="Devices"
            subtitle="See where you're signed in"
            onPress={() => navigation.navigate("Devices")}
          />
          <ListRow
            icon="logout"
            title="Sign out"
            destructive
            chevron={false}
            onPress={confirmSignOut}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="delete-forever"
          title="Delete account"
          destructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Screen>
  );
}
