import { useState } from "react";

import { PartCard } from "@/components/inventory/part-card";
import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { ChipRow } from "@/components/shared/chip-row";
import { EmptyState } from "@/components/shared/empty-state";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { IconButton } from "@/components/shared/icon-button";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { type Stat, StatRow } from "@/components/shared/stat-row";
import type { InventoryTotals } from "@/database/repositories/inventory/parts";
import { formatDecimal } from "@/domain/decimal";
import { formatMoney } from "@/domain/money";
import { useInventoryTotals, useParts } from "@/hooks/inventory/use-parts";
import type { RootScreenProps } from "@/navigation/types";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { formatFigure } from "@/utils/text";

export type StockFilter = "all" | "low";

const FILTER_OPTIONS: { value: StockFilter; label: string }[] = [
  { value: "all", label: "All parts" },
  { value: "low", label: "Low stock" },
];

function buildStats(totals: InventoryTotals | undefined): Stat[] {
  return [
    { label: "Stock value at cost", value: formatFigure(totals?.valueCents, formatMoney) },
    { label: "Parts", value: formatFigure(totals?.partCount, formatDecimal) },
    { label: "To reorder", value: formatFigure(totals?.lowCount, formatDecimal) },
  ];
}

export function InventoryScreen({ navigation, route }: RootScreenProps<"Inventory">) {
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<StockFilter>(route.params?.filter ?? "all");
  const { data: totals } = useInventoryTotals();
  const partsQuery = useParts({ search, isLow: filter === "low" });
  const isLargeText = useIsLargeText();
  const figures = <StatRow stats={buildStats(totals)} />;
  const openSuppliers = () => navigation.navigate("Suppliers");
  // With large text, the label would overlap the title.
  const suppliersButton = isLargeText ? (
    <IconButton icon="storefront" accessibilityLabel="Suppliers" onPress={openSuppliers} />
  ) : (
    <Button label="Suppliers" variant="link" size="small" onPress={openSuppliers} />
  );

  function openPartForm() {
    navigation.navigate("PartForm", {});
  }

  if (totals?.partCount === 0) {
    return (
      <Screen title="Inventory" actions={suppliersButton}>
        <EmptyState
          icon="inventory-2"
          title="Add your first part"
          message="List what you carry. Jobs take from your stock, and Today tells you when to reorder."
        >
          <Button label="New part" icon="add" onPress={openPartForm} />
          <Button
            label="Import a spreadsheet"
            variant="link"
            onPress={() => navigation.navigate("Import", { kind: "parts" })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Inventory"
      scrollable={false}
      actions={suppliersButton}
      headerContent={
        <>
          {!isLargeText && figures}
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder="Name or part number"
            accessibilityLabel="Search parts"
          />
        </>
      }
      headerTabs={
        <ChipRow
          accessibilityLabel="Filter parts"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
      floatingAction={<FloatingActionButton accessibilityLabel="New part" onPress={openPartForm} />}
    >
      <PagedList
        query={partsQuery}
        renderItem={(part) => <PartCard part={part} />}
        header={isLargeText && <Card>{figures}</Card>}
        empty={
          search ? (
            <NoMatchState
              title="No parts match"
              message="Try part of a name or part number, or another filter."
              onClearSearch={() => setSearch("")}
            />
          ) : (
            <EmptyState
              icon="check-circle"
              tone="success"
              title="Nothing to reorder"
              message="Every part is above its reorder level."
            />
          )
        }
      />
    </Screen>
  );
}
