import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobPickerField } from "@/components/jobs/job-picker-field";
import { PhotoField } from "@/components/media/photo-field";
import { FormDeleteButton } from "@/components/records/form-delete-button";
import { DateField } from "@/components/shared/form/date-field";
import { FormScreen } from "@/components/shared/form/form-screen";
import { MoneyField } from "@/components/shared/form/money-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Expense } from "@/domain/entities";
import type { ExpenseInput } from "@/domain/expenses/expenses";
import { useSaveExpense } from "@/hooks/expenses/use-expenses";
import { useToday } from "@/hooks/time/use-today";
import { expenseSchema, toExpenseFormValues } from "@/schemas/expense-schema";

import { CategoryPickerField } from "./category-picker-field";

interface ExpenseFormProps {
  /** The expense to edit. Without it the form creates one. */
  expense?: Expense;
  /** The job that a new expense starts with. */
  jobId?: string;
  /** The media id of a receipt that was photographed before the app restarted. */
  recoveredReceiptId?: string;
}

export function ExpenseForm({ expense, jobId, recoveredReceiptId }: ExpenseFormProps) {
  const navigation = useNavigation();
  const today = useToday();
  const form = useSchemaForm(
    expenseSchema,
    toExpenseFormValues(expense?.data ?? { date: today, jobId }),
  );
  const { control, setValue } = form;
  const saveExpense = useSaveExpense(expense?.id);

  useEffect(() => {
    if (recoveredReceiptId) setValue("receiptRemoteId", recoveredReceiptId, { shouldDirty: true });
  }, [recoveredReceiptId, setValue]);

  async function saveAndClose(input: ExpenseInput) {
    await saveExpense.mutateAsync(input);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={expense ? "Edit expense" : "New expense"}
      navigationButton="close"
      actions={
        expense && <FormDeleteButton form={form} entity="expense" id={expense.id} noun="Expense" />
      }
      form={form}
      submitLabel="Save expense"
      onSubmit={saveAndClose}
    >
      {expense && <ConflictBanner recordId={expense.id} />}
      <MoneyField
        control={control}
        name="amountCents"
        label="Amount"
        hint="Amount spent"
        variant="display"
        autoFocus={!expense}
      />
      <CategoryPickerField control={control} name="category" />
      <PhotoField
        control={control}
        name="receiptRemoteId"
        label="Receipt"
        target={{ type: "expenseReceipt", expenseId: expense?.id, jobId }}
      />
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="vendor" label="Paid to" placeholder="Optional" />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Optional"
        last
      />
      <JobPickerField control={control} name="jobId" hint="Counts toward that job's actual cost." />
    </FormScreen>
  );
}
