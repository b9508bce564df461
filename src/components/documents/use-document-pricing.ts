import { useFormContext, useWatch } from "react-hook-form";

import type { DocumentData, DocumentPricing } from "@/domain/billing/documents";
import { calculateDocumentTotals } from "@/domain/document-totals";
import { useRecord } from "@/hooks/database/use-record";
import type { DocumentFormValues } from "@/schemas/document-schema";
import { percentSchema } from "@/schemas/fields";
import { amountOrZeroSchema } from "@/schemas/record-fields";

/** The live totals of the enclosing DocumentForm. Text that is not valid yet counts as zero. */
export function useDocumentPricing(issuedData: DocumentData | undefined): DocumentPricing {
  const { control } = useFormContext<DocumentFormValues>();
  const [clientId, lineItems, discountText, taxRateText] = useWatch({
    control,
    name: ["clientId", "lineItems", "discountCents", "taxRate"],
  });
  const client = useRecord("client", clientId).data?.data;
  const pricing = {
    lineItems,
    discountCents: amountOrZeroSchema.safeParse(discountText).data ?? 0,
    taxRate: percentSchema.safeParse(taxRateText).data ?? "0",
    taxExempt: (issuedData?.clientId === clientId ? issuedData : client)?.taxExempt ?? false,
  };
  return {
    ...pricing,
    ...calculateDocumentTotals({ ...pricing, taxRatePercent: pricing.taxRate }),
  };
}
