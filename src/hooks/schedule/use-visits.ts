import type { UseQueryResult } from "@tanstack/react-query";

import {
  listVisits,
  type VisitListItem,
  visitTables,
} from "@/database/repositories/schedule/visits";
import type { DateRange } from "@/domain/dates";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useVisits(range: DateRange): UseQueryResult<VisitListItem[]> {
  return useLocalQuery({
    queryKey: ["visits", range],
    tables: visitTables,
    queryFn: (reader) => listVisits(reader, range),
  });
}
