import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";

import { INVOICE_VIEW_EMPTY_STATES, type InvoiceView } from "./invoice-list-views";

interface InvoiceListEmptyStateProps {
  view: InvoiceView;
  hasSearch: boolean;
  /** Whether any invoice exists, in this view or another. */
  hasInvoices: boolean;
  onCreate: () => void;
  onShowAll: () => void;
}

export function InvoiceListEmptyState({
  view,
  hasSearch,
  hasInvoices,
  onCreate,
  onShowAll,
}: InvoiceListEmptyStateProps) {
  if (!hasInvoices) {
    return (
      <EmptyState {...INVOICE_VIEW_EMPTY_STATES.all}>
        <Button label="New invoice" icon="add" onPress={onCreate} />
      </EmptyState>
    );
  }

  const showAllButton = view !== "all" && (
    <Button label="Show all invoices" variant="tinted" onPress={onShowAll} />
  );
  return hasSearch ? (
    <EmptyState
      icon="search-off"
      title="No invoices match"
      message="Try a client's name, an invoice or PO number, or a plate."
    >
      {showAllButton}
    </EmptyState>
  ) : (
    <EmptyState {...INVOICE_VIEW_EMPTY_STATES[view]}>{showAllButton}</EmptyState>
  );
}
