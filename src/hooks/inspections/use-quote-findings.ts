import { useNavigation } from "@react-navigation/native";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import { buildFindingsQuoteSource } from "@/database/repositories/inspections/inspection-quotes";
import type { QuoteSource } from "@/database/repositories/quotes/quote-editor-data";
import { useDatabase } from "@/hooks/database/database-provider";
import { showToast } from "@/stores/toast-store";
import { formatCount } from "@/utils/text";

/** Opens the quote editor with lines for the findings. Nothing is stored until the quote is saved. */
export function useQuoteFindings(
  detail: InspectionDetail,
): UseMutationResult<QuoteSource, Error, void> {
  const navigation = useNavigation();
  const { reader } = useDatabase();
  return useMutation({
    mutationFn: () => buildFindingsQuoteSource(reader, detail),
    onSuccess: (source) => {
      const { lineItems = [] } = source;
      if (lineItems.length === 0) {
        showToast({ message: "Every finding is already on an approved quote." });
        return;
      }
      navigation.navigate("QuoteEditor", source);
      const unpricedCount = lineItems.filter((line) => line.unitPriceCents === 0).length;
      if (unpricedCount) {
        showToast({
          message: `Add a price to ${formatCount(unpricedCount, "line")}.`,
          tone: "warning",
        });
      }
    },
    onError: () => showToast({ message: "Couldn't start the quote. Try again.", tone: "danger" }),
  });
}
