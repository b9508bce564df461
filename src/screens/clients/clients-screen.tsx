import { useState } from "react";

import { ClientRow } from "@/components/clients/client-row";
import { formatClientSummary } from "@/components/clients/client-summary";
import { FirstClientPrompt } from "@/components/clients/first-client-prompt";
import { ChipRow } from "@/components/shared/chip-row";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { EmptyState } from "@/components/shared/empty-state";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import { CLIENT_TYPE_LABELS, CLIENT_TYPES } from "@/domain/clients/clients";
import type { ClientType } from "@/domain/entities";
import { useClients, useHasClients } from "@/hooks/clients/use-clients";
import type { TabScreenProps } from "@/navigation/types";

type FilterValue = "all" | ClientType | "archived";

const FILTER_OPTIONS: { value: FilterValue; label: string }[] = [
  { value: "all", label: "All" },
  ...toChoiceOptions(CLIENT_TYPES, CLIENT_TYPE_LABELS),
  { value: "archived", label: "Archived" },
];

export function ClientsScreen({ navigation }: TabScreenProps<"Clients">) {
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<FilterValue>("all");
  const { data: hasClients = true } = useHasClients();
  const clientsQuery = useClients({
    search,
    type: CLIENT_TYPES.find((type) => type === filter),
    isArchived: filter === "archived",
    includesArchived: search.trim() !== "",
  });

  if (!hasClients) {
    return (
      <Screen title="Clients" actions={<SyncStatusButton />}>
        <SyncBanner />
        <FirstClientPrompt />
      </Screen>
    );
  }

  return (
    <Screen
      title="Clients"
      scrollable={false}
      actions={<SyncStatusButton />}
      headerContent={
        <>
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder="Name, phone, plate or VIN"
            accessibilityLabel="Search clients"
          />
          <ChipRow
            accessibilityLabel="Filter clients"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      floatingAction={
        <FloatingActionButton
          accessibilityLabel="New client"
          onPress={() => navigation.navigate("ClientForm", {})}
        />
      }
    >
      <PagedList
        grouped
        query={clientsQuery}
        header={<SyncBanner />}
        renderItem={(client) => (
          <ClientRow
            client={client}
            subtitle={formatClientSummary(client)}
            plate={client.featuredVehicle?.data.plate}
          />
        )}
        empty={
          search ? (
            <NoMatchState
              title="No clients match"
              message="Try part of a name, phone number, plate or VIN, or another filter."
              onClearSearch={() => setSearch("")}
            />
          ) : (
            <EmptyState
              icon="people"
              title={`No ${filter === "all" ? "active" : filter} clients`}
              message="Pick another filter to see your other clients."
            />
          )
        }
      />
    </Screen>
  );
}
