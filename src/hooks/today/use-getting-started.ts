import type { UseQueryResult } from "@tanstack/react-query";

import {
  findGettingStartedProgress,
  type GettingStartedProgress,
} from "@/database/repositories/getting-started";
import { settingsTables } from "@/database/repositories/settings";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useGettingStarted(): UseQueryResult<GettingStartedProgress | null> {
  return useLocalQuery({
    queryKey: ["getting-started"],
    tables: [...settingsTables, clients, vehicles, jobs, invoices],
    queryFn: findGettingStartedProgress,
  });
}
