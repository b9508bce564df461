import { useWatch } from "react-hook-form";

import { PhotoField } from "@/components/media/photo-field";
import { Button } from "@/components/shared/button";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Part, Purchase } from "@/domain/entities";
import { negateQuantity, type PurchaseKind } from "@/domain/inventory/inventory";
import { formatMoney, parseMoney } from "@/domain/money";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useSavePurchase } from "@/hooks/inventory/use-parts";
import { useToday } from "@/hooks/time/use-today";
import { purchaseSchema, toPurchaseFormValues } from "@/schemas/inventory-schemas";

import { formatPerUnit } from "./part-labels";
import { SupplierPickerField } from "./supplier-picker-field";

const LABELS = {
  purchase: { amount: "Cost", deleted: "Purchase deleted" },
  return: { amount: "Refund", deleted: "Return deleted" },
};

interface PurchaseSheetProps {
  part: Part;
  kind: PurchaseKind;
  /** The record to update. Without it the form creates one. */
  purchase?: Purchase;
  onClose: () => void;
}

export function PurchaseSheet({ part, kind, purchase, onClose }: PurchaseSheetProps) {
  const today = useToday();
  const { unit, unitCostCents, supplierId } = part.data;
  const isPurchase = kind === "purchase";
  const form = useSchemaForm(
    purchaseSchema,
    toPurchaseFormValues(
      purchase?.data ?? { unitCostCents, supplierId, date: today, updatesPartCost: isPurchase },
    ),
  );
  const { control } = form;
  const typedCostCents = parseMoney(useWatch({ control, name: "unitCostCents" })) ?? unitCostCents;
  const savePurchase = useSavePurchase(purchase?.id);
  const deletePurchase = useDeleteRecord("purchase", LABELS[kind].deleted);

  return (
    <FormSheet
      title={`${purchase ? "Edit" : "Record"} ${kind}`}
      form={form}
      submitLabel={`Save ${kind}`}
      onSubmit={async ({ qty, ...fields }) => {
        const signedQty = isPurchase ? qty : negateQuantity(qty);
        await savePurchase.mutateAsync({ ...fields, partId: part.id, qty: signedQty });
        onClose();
      }}
      onClose={onClose}
    >
      <FieldRow>
        <QuantityField control={control} name="qty" label="Quantity" suffix={unit} />
        <MoneyField
          control={control}
          name="unitCostCents"
          label={formatPerUnit(LABELS[kind].amount, unit)}
        />
      </FieldRow>
      {isPurchase && typedCostCents !== unitCostCents && (
        <SwitchField
          control={control}
          name="updatesPartCost"
          label="Use this cost from now on"
          hint={`The part's cost is ${formatMoney(unitCostCents)} now.`}
        />
      )}
      <SupplierPickerField control={control} name="supplierId" />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TextField
          control={control}
          name="reference"
          label="Order number"
          preset="code"
          placeholder="Optional"
          last
        />
      </FieldRow>
      <PhotoField control={control} name="receiptRemoteId" label="Receipt" />
      {purchase && (
        <Button
          label={`Delete ${kind}`}
          variant="destructiveLink"
          onPress={() => {
            onClose();
            deletePurchase.mutate(purchase.id);
          }}
        />
      )}
    </FormSheet>
  );
}
