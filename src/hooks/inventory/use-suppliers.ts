import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { createOrUpdateRecord } from "@/database/records";
import {
  listPartSuppliers,
  listSupplierPurchases,
  type PartSupplier,
  type SupplierPurchase,
} from "@/database/repositories/inventory/suppliers";
import { listRecordsByName } from "@/database/repositories/named-records";
import { parts, purchases, suppliers } from "@/database/schema/inventory";
import type { Supplier, SupplierData } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useSuppliers(search: string): UseInfiniteQueryResult<Supplier[]> {
  return useLocalPagedQuery({
    queryKey: ["suppliers", "list", search],
    tables: [suppliers],
    queryFn: (reader, page) => listRecordsByName(reader, "supplier", search, page),
  });
}

export function usePartSuppliers(partId: string): UseQueryResult<PartSupplier[]> {
  return useLocalQuery({
    queryKey: ["suppliers", "part", partId],
    tables: [suppliers, parts, purchases],
    queryFn: (reader) => listPartSuppliers(reader, partId),
  });
}

export function useSupplierPurchases(
  supplierId: string,
): UseInfiniteQueryResult<SupplierPurchase[]> {
  return useLocalPagedQuery({
    queryKey: ["suppliers", "purchases", supplierId],
    tables: [parts, purchases],
    queryFn: (reader, page) => listSupplierPurchases(reader, supplierId, page),
  });
}

export function useSaveSupplier(
  supplierId?: string,
): UseMutationResult<Supplier, Error, SupplierData> {
  return useLocalMutation((tx, data: SupplierData) =>
    createOrUpdateRecord(tx, "supplier", data, supplierId),
  );
}
