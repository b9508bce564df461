import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import { IconTile } from "@/components/shared/icon-tile";
import { type PagedQueryState, toLoadedQuery } from "@/components/shared/paged-list";
import {
  EXPENSE_CATEGORY_RULES,
  type ExpenseCategory,
  formatTaxTreatment,
  SELECTABLE_EXPENSE_CATEGORIES,
  toExpenseCategory,
} from "@/domain/expenses/expense-categories";

import { CATEGORY_ICONS } from "./category-icons";

function searchCategories(search: string): PagedQueryState<ExpenseCategory> {
  return toLoadedQuery(
    SELECTABLE_EXPENSE_CATEGORIES.filter((category) =>
      EXPENSE_CATEGORY_RULES[category].label.toLowerCase().includes(search.toLowerCase()),
    ),
  );
}

export function CategoryPickerField<TValues extends FieldValues, TParsed>(
  fieldProps: EntityPickerProps<TValues, TParsed>,
) {
  const storedCategory: string = useWatch(fieldProps);
  const selection = storedCategory ? toExpenseCategory(storedCategory) : undefined;

  return (
    <PickerField<TValues, TParsed, ExpenseCategory>
      {...fieldProps}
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
        leading: <IconTile icon={CATEGORY_ICONS[category]} />,
      })}
    />
  );
}
