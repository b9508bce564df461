import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import {
  deleteOwnerRate,
  listOwnerRates,
  restoreOwnerRate,
  saveOwnerRate,
} from "@/database/repositories/expenses/mileage-rates";
import { mileageRates } from "@/database/schema/mileage";
import { getYear, isDateInRange, type LocalDate } from "@/domain/dates";
import { type DatedRate, listRatePeriods, type RatePeriod } from "@/domain/expenses/mileage-rates";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

export function useOwnerRates(): UseQueryResult<DatedRate[]> {
  return useLocalQuery({
    queryKey: ["mileageRates"],
    tables: [mileageRates],
    queryFn: listOwnerRates,
  });
}

/** The period that contains `date`. Undefined while loading, or without a `date`. */
export function useRatePeriod(date: LocalDate | undefined): RatePeriod | undefined {
  const { data: ownerRates } = useOwnerRates();
  if (!ownerRates || !date) return undefined;
  return listRatePeriods(getYear(date), ownerRates).find((period) => isDateInRange(date, period));
}

export function useSaveRate(): UseMutationResult<void, Error, DatedRate> {
  return useLocalMutation(saveOwnerRate);
}

export function useDeleteRate(): UseMutationResult<void, Error, DatedRate> {
  return useUndoableMutation({
    action: deleteOwnerRate,
    undoAction: restoreOwnerRate,
    getMessage: () => "Rate removed",
  });
}
