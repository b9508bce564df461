import { Banner } from "@/components/shared/banner";
import { useAssignInvoiceNumbers } from "@/hooks/billing/use-invoice-mutations";
import { useReservedNumbers } from "@/hooks/numbers/use-reserved-numbers";

interface UnnumberedInvoicesBannerProps {
  /** The first sentence, which names the invoices that have no number. */
  summary: string;
}

/** Explains a missing invoice number, and offers to assign one once numbers are reserved again. */
export function UnnumberedInvoicesBanner({ summary }: UnnumberedInvoicesBannerProps) {
  const { data: reservedNumbers } = useReservedNumbers("invoice");
  const assignNumbers = useAssignInvoiceNumbers();

  if (!reservedNumbers) return null;
  if (reservedNumbers.remainingCount === 0) {
    return (
      <Banner
        tone="warning"
        icon="tag"
        message={`${summary} This phone has run out of invoice numbers, and gets more when it's back online.`}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="tag"
      message={summary}
      action={{ label: "Assign now", onPress: () => assignNumbers.mutate() }}
    />
  );
}
