import { useState } from "react";

import { CategoryFilter } from "@/components/expenses/category-filter";
import { ExpenseRow } from "@/components/expenses/expense-row";
import { ExpenseTotal } from "@/components/expenses/expense-total";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { PeriodControl } from "@/components/shared/period-control";
import { PeriodStepper } from "@/components/shared/period-stepper";
import { Screen } from "@/components/shared/screen";
import { formatPeriod } from "@/domain/date-format";
import { getPeriodRange } from "@/domain/dates";
import { useCategoryTotals, useExpenseEntries } from "@/hooks/expenses/use-expenses";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function ExpensesScreen({ navigation, route: { params } }: RootScreenProps<"Expenses">) {
  const today = useToday();
  const [period, setPeriod] = useState(params?.period ?? "month");
  const [selectedDate, setSelectedDate] = useState(params?.date);
  const [category, setCategory] = useState(params?.category);
  const range = getPeriodRange(selectedDate ?? today, period);
  const entriesQuery = useExpenseEntries({ range, category });
  const { data: totals } = useCategoryTotals(range);

  const emptyState = category ? (
    <EmptyState
      icon="search-off"
      title="Nothing in this category"
      message={`Try another ${period} or category.`}
    >
      <Button label="Show all categories" variant="tinted" onPress={() => setCategory(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="receipt"
      title={`No expenses this ${period}`}
      message="Log fuel, tools and supplies with a photo of the receipt. Parts you buy show up here on their own."
    />
  );

  return (
    <Screen
      title="Expenses"
      scrollable={false}
      headerContent={
        <>
          <PeriodControl periods={["week", "month", "year"]} value={period} onChange={setPeriod} />
          <Column>
            <PeriodStepper
              period={period}
              range={range}
              today={today}
              label={formatPeriod(period, range, today)}
              onChange={setSelectedDate}
            />
            <ExpenseTotal totals={totals} category={category} />
          </Column>
        </>
      }
      footer={
        <Button
          label="Add expense"
          icon="add"
          onPress={() => navigation.navigate("ExpenseForm", {})}
        />
      }
    >
      <PagedList
        grouped
        query={entriesQuery}
        renderItem={(entry) => <ExpenseRow entry={entry} today={today} />}
        header={<CategoryFilter totals={totals ?? []} value={category} onChange={setCategory} />}
        empty={!entriesQuery.isPlaceholderData && emptyState}
      />
    </Screen>
  );
}
