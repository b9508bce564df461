import type { UseQueryResult } from "@tanstack/react-query";

import type { NumberKind } from "@/api/api-types";
import { numberBlocks } from "@/database/schema/sync";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { getReservedNumbers, type ReservedNumbers } from "@/sync/number-blocks";

import { numberKeys } from "./number-keys";

/** The numbers that this device can assign without a connection. */
export function useReservedNumbers(kind: NumberKind): UseQueryResult<ReservedNumbers> {
  return useLocalQuery({
    queryKey: numberKeys.reserved(kind),
    tables: [numberBlocks],
    queryFn: (reader) => getReservedNumbers(reader, kind),
  });
}
