import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { NextNumbers, NumberKind, SetNextNumberRequest } from "@/api/api-types";
import { getNextNumbers } from "@/api/numbers-api";
import {
  getReservedNumbers,
  type ReservedNumbers,
} from "@/database/repositories/sync/number-blocks";
import { numberBlocks } from "@/database/schema/sync";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useActiveSession, useApiClient } from "@/session/session-provider";
import { changeNextNumber } from "@/sync/number-reservation";

const NEXT_NUMBERS_KEY = ["numbers", "next"];

/** The first numbers that no device has reserved. Needs a connection. */
export function useNextNumbers(): UseQueryResult<NextNumbers> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: NEXT_NUMBERS_KEY, queryFn: () => getNextNumbers(apiClient) });
}

/** The numbers that this device can assign without a connection. */
export function useReservedNumbers(kind: NumberKind): UseQueryResult<ReservedNumbers> {
  return useLocalQuery({
    queryKey: ["numbers", "reserved", kind],
    tables: [numberBlocks],
    queryFn: (reader) => getReservedNumbers(reader, kind),
  });
}

export function useSetNextNumber(): UseMutationResult<void, Error, SetNextNumberRequest> {
  const session = useActiveSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => changeNextNumber(session, request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: NEXT_NUMBERS_KEY }),
  });
}
