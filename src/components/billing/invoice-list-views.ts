import type { IconName } from "@/components/shared/icon";
import type { InvoiceFilter } from "@/database/repositories/billing/invoice-queries";
import type { LocalDate } from "@/domain/dates";

export type InvoiceView = "open" | "overdue" | "draft" | "paid" | "all";

export const INVOICE_VIEW_EMPTY_STATES: Record<
  InvoiceView,
  { icon: IconName; title: string; message: string }
> = {
  open: {
    icon: "task-alt",
    title: "Nobody owes you",
    message: "An invoice shows here from the day you send it until it's paid.",
  },
  overdue: {
    icon: "event-available",
    title: "Nothing overdue",
    message: "An unpaid invoice shows here the day after it's due.",
  },
  draft: {
    icon: "edit-note",
    title: "No drafts",
    message: "A new invoice stays a draft until you send it or record a payment.",
  },
  paid: {
    icon: "payments",
    title: "No paid invoices yet",
    message: "Open an invoice and tap Record payment when a client pays.",
  },
  all: {
    icon: "receipt-long",
    title: "Write your first invoice",
    message: "Add labor and parts, and take payment in the driveway. No signal needed.",
  },
};

export function getViewFilter(view: InvoiceView, today: LocalDate): InvoiceFilter {
  if (view === "all") return {};
  return view === "overdue" ? { status: "open", dueBefore: today } : { status: view };
}

/** Drafts are counted in their label, because no figure in the header includes them. */
export function getViewOptions(draftCount: number): { value: InvoiceView; label: string }[] {
  return [
    { value: "open", label: "Open" },
    { value: "overdue", label: "Overdue" },
    { value: "draft", label: draftCount > 0 ? `Draft · ${draftCount}` : "Draft" },
    { value: "paid", label: "Paid" },
    { value: "all", label: "All" },
  ];
}
