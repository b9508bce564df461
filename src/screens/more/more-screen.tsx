import { CommonActions } from "@react-navigation/native";

import { BusinessCard } from "@/components/more/business-card";
import { MENU_GROUPS } from "@/components/more/menu-groups";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import { useSettings } from "@/hooks/settings/use-settings";
import type { TabScreenProps } from "@/navigation/types";

export function MoreScreen({ navigation }: TabScreenProps<"More">) {
  const settingsQuery = useSettings();

  return (
    <Screen title="More" actions={<SyncStatusButton />}>
      <SyncBanner />
      <QueryView query={settingsQuery}>
        {({ business }) => (
          <BusinessCard
            business={business}
            onPress={() => navigation.navigate("BusinessSettings")}
          />
        )}
      </QueryView>
      {MENU_GROUPS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {entries.map(({ route, ...rowProps }) => (
              <ListRow
                key={route}
                {...rowProps}
                onPress={() => navigation.dispatch(CommonActions.navigate(route))}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
