import { ExpenseForm } from "@/components/expenses/expense-form";
import { QueryView } from "@/components/shared/query-view";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function ExpenseFormScreen({ route }: RootScreenProps<"ExpenseForm">) {
  const { expenseId, jobId, recoveredReceiptId } = route.params;
  const expenseQuery = useRecord("expense", expenseId);

  if (!expenseId) {
    return <ExpenseForm jobId={jobId} recoveredReceiptId={recoveredReceiptId} />;
  }

  return (
    <QueryView query={expenseQuery} screenTitle="Edit expense" notFoundTitle="Expense not found">
      {(expense) => <ExpenseForm expense={expense} recoveredReceiptId={recoveredReceiptId} />}
    </QueryView>
  );
}
