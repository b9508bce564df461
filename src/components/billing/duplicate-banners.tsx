import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { useInvoiceDuplicates } from "@/hooks/billing/use-invoices";

interface DuplicateInvoiceBannerProps {
  invoiceId: string;
}

const DUPLICATE_MESSAGES = {
  quote: "Another invoice bills the same quote. Void or delete one of them.",
  number: "Another invoice has the same number. Void one, or give it a new number.",
};

/** Flags one invoice. Its action switches the screen to the invoice that it duplicates. */
export function DuplicateInvoiceBanner({ invoiceId }: DuplicateInvoiceBannerProps) {
  const navigation = useNavigation();
  const duplicate = useInvoiceDuplicates().data?.find((row) => row.invoiceId === invoiceId);

  if (!duplicate) return null;
  return (
    <Banner
      tone="danger"
      icon="content-copy"
      message={DUPLICATE_MESSAGES[duplicate.reason]}
      action={{
        label: "See other",
        onPress: () =>
          navigation.navigate("InvoiceDetail", { invoiceId: duplicate.otherInvoiceId }),
      }}
    />
  );
}

/** Counts all flagged invoices, and opens the first. */
export function DuplicateCountBanner() {
  const navigation = useNavigation();
  const { data: duplicates = [] } = useInvoiceDuplicates();
  const invoiceIds = [...new Set(duplicates.map(({ invoiceId }) => invoiceId))];

  if (invoiceIds.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="content-copy"
      message={`${invoiceIds.length} invoices share a quote or a number.`}
      action={{
        label: "Review",
        onPress: () => navigation.navigate("InvoiceDetail", { invoiceId: invoiceIds[0] }),
      }}
    />
  );
}
