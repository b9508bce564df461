import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { NextNumbers } from "@/api/api-types";
import { getNextNumbers } from "@/api/numbers-api";
import { useApiClient } from "@/session/session-provider";

import { numberKeys } from "./number-keys";

/** The first numbers that no device has reserved. Needs a connection. */
export function useNextNumbers(): UseQueryResult<NextNumbers> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: numberKeys.next, queryFn: () => getNextNumbers(apiClient) });
}
