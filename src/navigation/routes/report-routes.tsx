import type { SalesFilter } from "@/database/repositories/reports/sales";
import { Stack } from "@/navigation/stack";
import { ClientValuesScreen } from "@/screens/reports/client-values-screen";
import { ReportsScreen } from "@/screens/reports/reports-screen";
import { SalesEntriesScreen } from "@/screens/reports/sales-entries-screen";
import { ProfitAndLossScreen } from "@/screens/tax/profit-and-loss-screen";
import { SalesTaxScreen } from "@/screens/tax/sales-tax-screen";

export type ReportParamList = {
  Reports: undefined;
  SalesEntries: { title: string; filter: SalesFilter };
  ClientValues: undefined;
  SalesTax: undefined;
  ProfitAndLoss: undefined;
};

export const reportRoutes = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="SalesEntries" component={SalesEntriesScreen} />
    <Stack.Screen name="ClientValues" component={ClientValuesScreen} />
    <Stack.Screen name="SalesTax" component={SalesTaxScreen} />
    <Stack.Screen name="ProfitAndLoss" component={ProfitAndLossScreen} />
  </Stack.Group>
);
