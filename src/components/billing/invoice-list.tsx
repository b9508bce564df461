import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { UnnumberedBanner } from "@/components/documents/unnumbered-banner";
import { ChipRow } from "@/components/shared/chip-row";
import { PagedList } from "@/components/shared/paged-list";
import { SyncBanner } from "@/components/sync/sync-banner";
import type { LocalDate } from "@/domain/dates";
import {
  useHasInvoices,
  useInvoiceCount,
  useInvoices,
  useUnnumberedInvoiceIds,
} from "@/hooks/billing/use-invoices";

import { DuplicateCountBanner } from "./duplicate-banners";
import { InvoiceCard } from "./invoice-card";
import { InvoiceListEmptyState } from "./invoice-list-empty-state";
import { getViewFilter, getViewOptions, type InvoiceView } from "./invoice-list-views";

interface InvoiceListProps {
  /** Undefined while the search bar is closed. */
  search?: string;
  today: LocalDate;
  /** Undefined until the user picks a view. */
  selectedView?: InvoiceView;
  onViewChange: (view: InvoiceView) => void;
  /** Scrolls with the list, above its banners. */
  header?: ReactNode;
}

export function InvoiceList({
  search,
  today,
  selectedView,
  onViewChange,
  header,
}: InvoiceListProps) {
  const navigation = useNavigation();
  const { data: openCount } = useInvoiceCount({ status: "open" });
  const { data: draftCount = 0 } = useInvoiceCount({ status: "draft" });
  const view = selectedView ?? (search !== undefined || openCount === 0 ? "all" : "open");
  const invoicesQuery = useInvoices({ ...getViewFilter(view, today), search });
  const { data: hasInvoices = true } = useHasInvoices();
  const unnumberedCount = useUnnumberedInvoiceIds().data?.length ?? 0;

  return (
    <PagedList
      query={invoicesQuery}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} />}
      header={
        <>
          {header}
          <SyncBanner />
          <DuplicateCountBanner />
          {unnumberedCount > 0 && (
            <UnnumberedBanner
              kind="invoice"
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
              onChange={onViewChange}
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
            onCreate={() => navigation.navigate("InvoiceEditor", {})}
            onShowAll={() => onViewChange("all")}
          />
        )
      }
    />
  );
}
