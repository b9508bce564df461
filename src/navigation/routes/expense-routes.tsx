import type { LocalDate, Period } from "@/domain/dates";
import type { ExpenseCategory } from "@/domain/expenses/expense-categories";
import { Stack } from "@/navigation/stack";
import { ExpenseFormScreen } from "@/screens/expenses/expense-form-screen";
import { ExpensesScreen } from "@/screens/expenses/expenses-screen";

export type ExpenseParamList = {
  Expenses: { period: Period; date: LocalDate; category: ExpenseCategory } | undefined;
  ExpenseForm: { expenseId?: string; jobId?: string; recoveredReceiptId?: string };
};

export const expenseRoutes = (
  <Stack.Group>
    <Stack.Screen name="Expenses" component={ExpensesScreen} />
    <Stack.Screen
      name="ExpenseForm"
      component={ExpenseFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
