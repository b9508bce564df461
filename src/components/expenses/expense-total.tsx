import { HeaderFigure } from "@/components/shared/header-figure";
import type { CategoryTotal } from "@/database/repositories/expenses/expenses";
import { EXPENSE_CATEGORY_RULES, type ExpenseCategory } from "@/domain/expenses/expense-categories";
import { formatMoney } from "@/domain/money";
import { sumBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

interface ExpenseTotalProps {
  /** Undefined while loading. */
  totals: CategoryTotal[] | undefined;
  category: ExpenseCategory | undefined;
}

export function ExpenseTotal({ totals, category }: ExpenseTotalProps) {
  if (!totals) return <HeaderFigure value="–" caption="Spent" />;

  const includedTotals = totals.filter((total) => !category || total.category === category);
  const entryCount = sumBy(includedTotals, (total) => total.entryCount);
  const rule = category && EXPENSE_CATEGORY_RULES[category];
  const details = rule
    ? [rule.label, `Schedule C line ${rule.scheduleCLine}`]
    : ["Spent", formatCount(entryCount, "expense")];

  return (
    <HeaderFigure
      value={formatMoney(sumBy(includedTotals, (total) => total.amountCents))}
      caption={joinDetails(details)}
    />
  );
}
