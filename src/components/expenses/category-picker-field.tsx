import { type FieldValues, useWatch } from "react-hook-form";

import type { FieldProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { PagedQueryState } from "@/components/shared/paged-list";
import {
  EXPENSE_CATEGORY_RULES,
  type ExpenseCategory,
  formatTaxTreatment,
  SELECTABLE_EXPENSE_CATEGORIES,
  toExpenseCategory,
} from "@/domain/expense-categories";

function searchCategories(search: string): PagedQueryState<ExpenseCategory> {
  return {
    data: SELECTABLE_EXPENSE_CATEGORIES.filter((category) =>
      EXPENSE_CATEGORY_RULES[category].label.toLowerCase().includes(search.toLowerCase()),
    ),
    isError: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => undefined,
    refetch: () => undefined,
  };
}

export function CategoryPickerField<TValues extends FieldValues, TParsed>({
  control,
  name,
}: Pick<FieldProps<TValues, TParsed, string | string[]>, "control" | "name">) {
  const storedCategory: string = useWatch({ control, name });
  const selection = storedCategory ? toExpenseCategory(storedCategory) : undefined;

  return (
    <PickerField<TValues, TParsed, ExpenseCategory>
      control={control}
      name={name}
      label="Category"
      placeholder="Choose a category"
      hint={
        selection
          ? formatTaxTreatment(selection)
          : "Parts are added for you, from Inventory and jobs."
      }
      selectionLabel={selection && EXPENSE_CATEGORY_RULES[selection].label}
      useOptions={searchCategories}
      getOption={(category) => ({
        id: category,
        title: EXPENSE_CATEGORY_RULES[category].label,
        subtitle: formatTaxTreatment(category),
      })}
    />
  );
}
