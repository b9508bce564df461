import { ChipRow } from "@/components/shared/chip-row";
import type { CategoryTotal } from "@/database/repositories/expenses/expenses";
import { EXPENSE_CATEGORY_RULES, type ExpenseCategory } from "@/domain/expenses/expense-categories";

interface CategoryFilterProps {
  totals: CategoryTotal[];
  value: ExpenseCategory | undefined;
  onChange: (category: ExpenseCategory | undefined) => void;
}

/** Offers the categories that have spending, and the selected one even if it has none. */
export function CategoryFilter({ totals, value, onChange }: CategoryFilterProps) {
  const categories = totals.map((total) => total.category);
  if (value && !categories.includes(value)) categories.unshift(value);
  if (categories.length === 0) return null;

  const options = categories.map((category) => ({
    value: category,
    label: EXPENSE_CATEGORY_RULES[category].label,
  }));
  return (
    <ChipRow
      accessibilityLabel="Category filter"
      options={[{ value: undefined, label: "All" }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
