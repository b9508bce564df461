import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { createOrUpdateRecord } from "@/database/records";
import {
  type CategoryTotal,
  type ExpenseFilter,
  type ExpenseListItem,
  expenseListTables,
  listCategoryTotals,
  listExpenseEntries,
  listJobExpenses,
} from "@/database/repositories/expenses/expenses";
import { expenseEntries } from "@/database/schema/expense-entries";
import type { DateRange } from "@/domain/dates";
import type { Expense } from "@/domain/entities";
import type { ExpenseInput } from "@/domain/expenses/expenses";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useExpenseEntries(
  filter: ExpenseFilter,
): UseInfiniteQueryResult<ExpenseListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["expenses", "list", filter],
    tables: expenseListTables,
    queryFn: (reader, page) => listExpenseEntries(reader, filter, page),
  });
}

export function useCategoryTotals(range: DateRange): UseQueryResult<CategoryTotal[]> {
  return useLocalQuery({
    queryKey: ["expenses", "totals", range],
    tables: [expenseEntries],
    keepsPreviousData: true,
    queryFn: (reader) => listCategoryTotals(reader, range),
  });
}

export function useJobExpenses(jobId: string): UseQueryResult<ExpenseListItem[]> {
  return useLocalQuery({
    queryKey: ["expenses", "job", jobId],
    tables: expenseListTables,
    queryFn: (reader) => listJobExpenses(reader, jobId),
  });
}

export function useSaveExpense(
  expenseId?: string,
): UseMutationResult<Expense, Error, ExpenseInput> {
  return useLocalMutation((tx, input: ExpenseInput) =>
    createOrUpdateRecord(tx, "expense", input, expenseId),
  );
}
