import { StatementOverview } from "@/components/billing/statement-overview";
import { QueryView } from "@/components/shared/query-view";
import { useStatement } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function StatementScreen({ route }: RootScreenProps<"Statement">) {
  const statementQuery = useStatement(route.params.clientId, useToday());

  return (
    <QueryView query={statementQuery} screenTitle="Statement" notFoundTitle="Client not found">
      {(statement) => <StatementOverview statement={statement} />}
    </QueryView>
  );
}
