import type { UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { SalesScope } from "@/database/repositories/reports/sales";
import {
  getProfitAndLoss,
  getSalesTaxReport,
  profitAndLossTables,
  type SalesTaxReport,
  type TaxYear,
} from "@/database/repositories/reports/tax-reports";
import { revenueEntries } from "@/database/schema/billing-projections";
import type { ProfitAndLoss } from "@/domain/reports/profit-and-loss";
import { type AccountantPackage, createAccountantPackage } from "@/export/accountant-package";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { type ExportTask, useExportTask } from "@/hooks/export/use-export-task";
import { useMediaContext } from "@/hooks/media/use-media-context";

export function useSalesTaxReport(scope: SalesScope): UseQueryResult<SalesTaxReport> {
  return useLocalQuery({
    queryKey: ["tax", "sales", scope],
    tables: [revenueEntries],
    keepsPreviousData: true,
    queryFn: (reader) => getSalesTaxReport(reader, scope),
  });
}

export function useProfitAndLoss(taxYear: TaxYear): UseQueryResult<ProfitAndLoss> {
  return useLocalQuery({
    queryKey: ["tax", "profitAndLoss", taxYear],
    tables: profitAndLossTables,
    keepsPreviousData: true,
    queryFn: (reader) => getProfitAndLoss(reader, taxYear),
  });
}

export function useAccountantPackage(taxYear: TaxYear): ExportTask<AccountantPackage> {
  const { print } = useAdapters();
  const mediaContext = useMediaContext();
  return useExportTask((control) =>
    createAccountantPackage({ ...mediaContext, print }, taxYear, control),
  );
}
