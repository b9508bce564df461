import { useState } from "react";

import { AgingHeader } from "@/components/billing/aging-header";
import { InvoiceCard } from "@/components/billing/invoice-card";
import { InvoiceListEmptyState } from "@/components/billing/invoice-list-empty-state";
import {
  getViewFilter,
  getViewOptions,
  type InvoiceView,
} from "@/components/billing/invoice-list-views";
import { UnnumberedInvoicesBanner } from "@/components/billing/unnumbered-invoices-banner";
import { Card } from "@/components/shared/card";
import { ChipRow } from "@/components/shared/chip-row";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { IconButton } from "@/components/shared/icon-button";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import {
  useHasInvoices,
  useInvoiceCount,
  useInvoices,
  useUnnumberedInvoiceIds,
} from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";
import type { TabScreenProps } from "@/navigation/types";
import { useIsLargeText } from "@/theme/use-is-large-text";

export function BillingScreen({ navigation }: TabScreenProps<"Billing">) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [selectedView, setSelectedView] = useState<InvoiceView>();
  // Undefined while the search bar is closed.
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;

  const { data: openCount } = useInvoiceCount({ status: "open" });
  const { data: draftCount = 0 } = useInvoiceCount({ status: "draft" });
  const view = selectedView ?? (isSearching || openCount === 0 ? "all" : "open");
  const invoicesQuery = useInvoices({ ...getViewFilter(view, today), search });
  const { data: hasInvoices = true } = useHasInvoices();
  const unnumberedCount = useUnnumberedInvoiceIds().data?.length ?? 0;

  function toggleSearch() {
    setSearch(isSearching ? undefined : "");
    setSelectedView(undefined);
  }

  function openNewInvoice() {
    navigation.navigate("InvoiceEditor", {});
  }

  const searchBar = isSearching && (
    <SearchBar
      value={search}
      onChangeText={setSearch}
      placeholder="Client, number or plate"
      accessibilityLabel="Search invoices"
      autoFocus
    />
  );

  return (
    <Screen
      title="Billing"
      scrollable={false}
      actions={
        <>
          <SyncStatusButton />
          <IconButton
            icon={isSearching ? "close" : "search"}
            accessibilityLabel={isSearching ? "Close search" : "Search"}
            onPress={toggleSearch}
          />
        </>
      }
      headerContent={searchBar || (!isLargeText && <AgingHeader today={today} />)}
      floatingAction={
        hasInvoices && (
          <FloatingActionButton accessibilityLabel="New invoice" onPress={openNewInvoice} />
        )
      }
    >
      <PagedList
        query={invoicesQuery}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} />}
        header={
          <>
            {/* With large text the figures scroll, because pinned they would fill the screen. */}
            {isLargeText && !isSearching && (
              <Card>
                <AgingHeader today={today} />
              </Card>
            )}
            <SyncBanner />
            {unnumberedCount > 0 && (
              <UnnumberedInvoicesBanner
                summary={
                  unnumberedCount === 1
                    ? "1 invoice has no number."
                    : `${unnumberedCount} invoices have no number.`
                }
              />
            )}
            {hasInvoices && (
              <ChipRow
                accessibilityLabel="Invoice status"
                options={getViewOptions(draftCount)}
                value={view}
                onChange={setSelectedView}
              />
            )}
          </>
        }
        empty={
          !invoicesQuery.isPlaceholderData && (
            <InvoiceListEmptyState
              view={view}
              hasSearch={Boolean(search)}
              hasInvoices={hasInvoices}
              onCreate={openNewInvoice}
              onShowAll={() => setSelectedView("all")}
            />
          )
        }
      />
    </Screen>
  );
}
