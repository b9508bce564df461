import { useNavigation } from "@react-navigation/native";

import type { SalesFilter, SalesScope } from "@/database/repositories/reports/sales";
import type { SalesMeasure } from "@/domain/reports/sales-totals";

type OpenSalesEntries = (
  title: string,
  measure: SalesMeasure,
  overrides?: Partial<SalesFilter>,
) => void;

/** Returns a function that opens the records behind one figure of a report. */
export function useOpenSalesEntries({ basis, range }: SalesScope): OpenSalesEntries {
  const navigation = useNavigation();
  return (title, measure, overrides) =>
    navigation.navigate("SalesEntries", { title, filter: { basis, range, measure, ...overrides } });
}
