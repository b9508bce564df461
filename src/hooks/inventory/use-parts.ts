import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import {
  findStockedPart,
  getInventoryTotals,
  type InventoryTotals,
  listParts,
  type PartFilter,
  savePart,
  stockTables,
} from "@/database/repositories/inventory/parts";
import {
  type PurchaseInput,
  recordStockCount,
  savePurchase,
  type StockCountInput,
} from "@/database/repositories/inventory/stock";
import {
  listStockMovements,
  type StockMovement,
} from "@/database/repositories/inventory/stock-history";
import { suppliers } from "@/database/schema/inventory";
import { jobs } from "@/database/schema/jobs";
import type { Purchase, StockCount } from "@/domain/entities";
import type { PartInput, StockedPart } from "@/domain/inventory/inventory";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useParts(filter: PartFilter): UseInfiniteQueryResult<StockedPart[]> {
  return useLocalPagedQuery({
    queryKey: ["parts", "list", filter],
    tables: stockTables,
    queryFn: (reader, page) => listParts(reader, filter, page),
  });
}

/** `data` is `null` when `partId` is undefined, unknown or deleted. */
export function usePart(partId: string | undefined): UseQueryResult<StockedPart | null> {
  return useLocalQuery({
    queryKey: ["parts", "detail", partId],
    tables: stockTables,
    queryFn: async (reader) => (partId ? findStockedPart(reader, partId) : null),
  });
}

export function useInventoryTotals(): UseQueryResult<InventoryTotals> {
  return useLocalQuery({
    queryKey: ["parts", "totals"],
    tables: stockTables,
    queryFn: getInventoryTotals,
  });
}

export function useStockMovements(partId: string): UseInfiniteQueryResult<StockMovement[]> {
  return useLocalPagedQuery({
    queryKey: ["parts", "movements", partId],
    tables: [...stockTables, suppliers, jobs],
    queryFn: (reader, page) => listStockMovements(reader, partId, page),
  });
}

export function useSavePart(partId?: string): UseMutationResult<StockedPart, Error, PartInput> {
  return useLocalMutation((tx, input: PartInput) => savePart(tx, input, partId));
}

export function useSavePurchase(
  purchaseId?: string,
): UseMutationResult<Purchase, Error, PurchaseInput> {
  return useLocalMutation((tx, input: PurchaseInput) => savePurchase(tx, input, purchaseId));
}

export function useRecordStockCount(): UseMutationResult<StockCount, Error, StockCountInput> {
  return useLocalMutation(recordStockCount);
}
