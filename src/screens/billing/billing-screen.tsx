import { useState } from "react";

import { AgingHeader } from "@/components/billing/aging-header";
import { InvoiceList } from "@/components/billing/invoice-list";
import { QuoteList } from "@/components/quotes/quote-list";
import { QuoteSummaryHeader } from "@/components/quotes/quote-summary-header";
import { Card } from "@/components/shared/card";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { IconButton } from "@/components/shared/icon-button";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import type { DocumentKind } from "@/domain/billing/documents";
import { useHasInvoices } from "@/hooks/billing/use-invoices";
import { useHasQuotes } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/time/use-today";
import type { TabScreenProps } from "@/navigation/types";
import { useIsLargeText } from "@/theme/use-is-large-text";

const KIND_OPTIONS: { value: DocumentKind; label: string }[] = [
  { value: "invoice", label: "Invoices" },
  { value: "quote", label: "Quotes" },
];

export function BillingScreen({ navigation, route }: TabScreenProps<"Billing">) {
  const { kind = "invoice", invoiceView } = route.params ?? {};
  const showsInvoices = kind === "invoice";
  const today = useToday();
  const isLargeText = useIsLargeText();
  // Undefined while the search bar is closed.
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  const { data: hasInvoices = true } = useHasInvoices();
  const { data: hasQuotes = true } = useHasQuotes({ view: "all", today });
  const hasDocuments = showsInvoices ? hasInvoices : hasQuotes;

  function toggleSearch() {
    setSearch(isSearching ? undefined : "");
    navigation.setParams({ invoiceView: undefined });
  }

  function openEditor() {
    navigation.navigate(showsInvoices ? "InvoiceEditor" : "QuoteEditor", {});
  }

  const figures = showsInvoices ? (
    <AgingHeader today={today} />
  ) : (
    <QuoteSummaryHeader today={today} />
  );
  // With large text the figures scroll, because pinned they would fill the screen.
  const listHeader = hasDocuments && isLargeText && !isSearching && <Card>{figures}</Card>;
  const searchBar = isSearching && (
    <SearchBar
      value={search}
      onChangeText={setSearch}
      placeholder="Client, number or plate"
      accessibilityLabel={`Search ${kind}s`}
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
      headerContent={
        <>
          <SegmentedControl
            accessibilityLabel="Document type"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
          />
          {searchBar || (hasDocuments && !isLargeText && figures)}
        </>
      }
      floatingAction={
        hasDocuments && (
          <FloatingActionButton accessibilityLabel={`New ${kind}`} onPress={openEditor} />
        )
      }
    >
      {showsInvoices ? (
        <InvoiceList
          search={search}
          today={today}
          selectedView={invoiceView}
          onViewChange={(view) => navigation.setParams({ invoiceView: view })}
          header={listHeader}
        />
      ) : (
        <QuoteList search={search} header={listHeader} />
      )}
    </Screen>
  );
}
