import { useEffect, useEffectEvent, useRef } from "react";

import { calculateLineMarginPercent } from "@/domain/billing/line-items";
import { formatPercent } from "@/domain/decimal";
import { suggestPriceCents } from "@/domain/inventory/inventory";
import { formatOptionalMoneyInput, parseMoney } from "@/domain/money";
import { useSettings } from "@/hooks/settings/use-settings";

interface PriceInputs {
  costText: string;
  priceText: string;
  setPriceText: (text: string) => void;
}

/**
 * Fills a price input from a cost input and the default markup, until the user types a price of
 * their own. Returns the hint for the price input.
 */
export function useSuggestedPrice({
  costText,
  priceText,
  setPriceText,
}: PriceInputs): string | undefined {
  const pricing = useSettings().data?.pricing;
  const unitCostCents = parseMoney(costText) ?? 0;
  const suggestion = formatOptionalMoneyInput(pricing && suggestPriceCents(unitCostCents, pricing));
  const previousSuggestion = useRef("");

  const applySuggestion = useEffectEvent((nextSuggestion: string) => {
    const isPriceTyped = priceText !== "" && priceText !== previousSuggestion.current;
    if (!isPriceTyped && priceText !== nextSuggestion) setPriceText(nextSuggestion);
    previousSuggestion.current = nextSuggestion;
  });
  useEffect(() => applySuggestion(suggestion), [suggestion]);

  if (pricing && suggestion !== "" && priceText === suggestion) {
    return `Cost plus ${formatPercent(pricing.partsMarkupPercent)}`;
  }
  const unitPriceCents = parseMoney(priceText) ?? 0;
  const marginPercent = calculateLineMarginPercent({ unitCostCents, unitPriceCents });
  return marginPercent === null ? undefined : `${formatPercent(marginPercent)} margin`;
}
