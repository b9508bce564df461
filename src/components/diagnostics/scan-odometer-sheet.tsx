import { OdometerField } from "@/components/odometer/odometer-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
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
      <OdometerField
        control={form.control}
        name="odometer"
        vehicleId={vehicleId}

        autoFocus
        last
      />
    </FormSheet>
  );
}
