import { useState } from "react";

import {
  hasTaxRecordsUntil,
  profitAndLossTables,
} from "@/database/repositories/reports/tax-reports";
import type { LocalDate } from "@/domain/dates";
import { getDefaultTaxDate } from "@/domain/reports/report-periods";
import { useLocalQuery } from "@/hooks/database/use-local-query";

/** The date that a tax report shows. It starts at `today` if the period being filed has no records. */
export function useTaxDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const filingDate = getDefaultTaxDate(today);
  const { data: hasRecords = true } = useLocalQuery({
    queryKey: ["tax", "hasRecords", filingDate],
    tables: profitAndLossTables,
    queryFn: (reader) => hasTaxRecordsUntil(reader, filingDate),
  });
  return [selectedDate ?? (hasRecords ? filingDate : today), setSelectedDate];
}
