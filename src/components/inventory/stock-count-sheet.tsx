import { FormSheet } from "@/components/shared/form/form-sheet";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { formatQuantity, type StockedPart } from "@/domain/inventory/inventory";
import { useRecordStockCount } from "@/hooks/inventory/use-parts";
import { stockCountSchema } from "@/schemas/inventory-schemas";

interface StockCountSheetProps {
  part: StockedPart;
  onClose: () => void;
}

export function StockCountSheet({ part, onClose }: StockCountSheetProps) {
  const form = useSchemaForm(stockCountSchema, { countedQty: "", notes: "" });
  const recordStockCount = useRecordStockCount();
  const { unit } = part.data;

  return (
    <FormSheet
      title="Count stock"
      form={form}
      submitLabel="Save count"
      onSubmit={async (fields) => {
        await recordStockCount.mutateAsync({ ...fields, partId: part.id });
        onClose();
      }}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="countedQty"
        label="Quantity on hand"
        suffix={unit}
        hint={`Your records show ${formatQuantity(part.qty, unit)}.`}
      />
      <TextField control={form.control} name="notes" label="Reason" placeholder="Optional" last />
    </FormSheet>
  );
}
