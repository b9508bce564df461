import { useState } from "react";

import { SupplierSheet } from "@/components/inventory/supplier-sheet";
import { Avatar } from "@/components/shared/avatar";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { ListRow } from "@/components/shared/list-row";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { useSuppliers } from "@/hooks/inventory/use-suppliers";
import type { RootScreenProps } from "@/navigation/types";

export function SuppliersScreen({ navigation }: RootScreenProps<"Suppliers">) {
  const [search, setSearch] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const suppliersQuery = useSuppliers(search);
  const isEmpty = search === "" && suppliersQuery.data?.length === 0;

  return (
    <Screen
      title="Suppliers"
      scrollable={false}
      headerContent={
        <SearchBar
          value={search}
          onChangeText={setSearch}
          placeholder="Search by name"
          accessibilityLabel="Search suppliers"
        />
      }
      floatingAction={
        !isEmpty && (
          <FloatingActionButton
            accessibilityLabel="New supplier"
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <PagedList
        grouped
        query={suppliersQuery}
        renderItem={({ id, data, syncState }) => (
          <ListRow
            leading={<Avatar name={data.name} />}
            title={data.name}
            subtitle={data.phone ?? data.website ?? data.email}
            unsynced={syncState !== "synced"}
            onPress={() => navigation.navigate("SupplierDetail", { supplierId: id })}
          />
        )}
        empty={
          isEmpty ? (
            <EmptyState
              icon="storefront"
              title="Add your first supplier"
              message="Keep each parts counter's number beside what you bought there."
            >
              <Button label="New supplier" icon="add" onPress={() => setIsCreating(true)} />
            </EmptyState>
          ) : (
            <NoMatchState
              title="No suppliers match"
              message="Try part of the name."
              onClearSearch={() => setSearch("")}
            />
          )
        }
      />
      {isCreating && (
        <SupplierSheet
          defaultName={search}
          onSaved={() => setIsCreating(false)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
