import { FormSheet } from "@/components/shared/form/form-sheet";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { useOdometerHint } from "@/hooks/odometer/use-odometer-history";
import { scanOdometerSchema } from "@/schemas/scan-schema";

interface ScanOdometerSheetProps {
  vehicleId: string;
  odometer?: number;
  onSave: (odometer: number | undefined) => void | Promise<void>;
  onClose: () => void;
}

export function ScanOdometerSheet({
  vehicleId,
  odometer,
  onSave,
  onClose,
}: ScanOdometerSheetProps) {
  const form = useSchemaForm(scanOdometerSchema, { odometer: String(odometer ?? "") });
  const hint = useOdometerHint(vehicleId);

  return (
    <FormSheet
      title="Odometer at this scan"
      form={form}
      submitLabel="Use reading"
      onSubmit={async (fields) => {
        await onSave(fields.odometer);
        onClose();
      }}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="odometer"
        label="Odometer"
        suffix="mi"
        hint={hint}
        integer
        autoFocus
        last
      />
    </FormSheet>
  );
}
