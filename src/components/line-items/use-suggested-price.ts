import { useEffect, useRef } from "react";

import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { formatOptionalMoneyInput } from "@/domain/money";
import type { LineItemFormValues, ParsedLineItemForm } from "@/schemas/line-item-schema";

/** Keeps a blank price equal to `suggestedCents` until the user types another price. */
export function useSuggestedPrice(
  form: SchemaForm<LineItemFormValues, ParsedLineItemForm>,
  suggestedCents: number | undefined,
): void {
  const appliedTextRef = useRef("");

  useEffect(() => {
    if (suggestedCents === undefined || form.getValues("unitPriceCents") !== appliedTextRef.current)
      return;
    appliedTextRef.current = formatOptionalMoneyInput(suggestedCents);
    form.setValue("unitPriceCents", appliedTextRef.current, {
      shouldDirty: true,
      shouldValidate: suggestedCents > 0,
    });
  }, [form, suggestedCents]);
}
