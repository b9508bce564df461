import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormScreen } from "@/components/shared/form/form-screen";
import { FormSection } from "@/components/shared/form/form-section";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { TimeField } from "@/components/shared/form/time-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { DiagnosticScanData } from "@/domain/entities";
import { applyScanForm, scanSchema, toScanFormValues } from "@/schemas/scan-schema";

const LIGHT_OPTIONS = [
  { value: "on", label: "On" },
  { value: "off", label: "Off" },
  { value: "unknown", label: "Not sure" },
] as const;

interface ScanFormProps {
  title: string;
  scan: DiagnosticScanData;
  onSave: (scan: DiagnosticScanData) => Promise<void>;
}

export function ScanForm({ title, scan, onSave }: ScanFormProps) {
  const form = useSchemaForm(scanSchema, toScanFormValues(scan));
  const { control } = form;

  return (
    <FormScreen
      title={title}
      navigationButton="close"
      form={form}
      submitLabel="Save scan"
      onSubmit={(fields) => onSave(applyScanForm(scan, fields))}
    >
      <FormSection title="Trouble codes">
        <TextField
          control={control}
          name="codes"
          label="Stored codes"
          preset="code"
          hint="Separate them with spaces, like P0301 P0420."
        />
        <TextField
          control={control}
          name="pendingCodes"
          label="Pending codes"
          preset="code"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="permanentCodes"
          label="Permanent codes"
          preset="code"
          placeholder="Optional"
        />
      </FormSection>
      <FormSection title="Readings">
        <ChoiceField
          control={control}
          name="checkEngineLight"
          label="Check engine light"
          options={LIGHT_OPTIONS}
        />
        <FieldRow>
          <QuantityField
            control={control}
            name="odometer"
            label="Odometer"
            placeholder="Optional"
            suffix="mi"
            integer
          />
          <QuantityField
            control={control}
            name="voltage"
            label="Battery"
            placeholder="Optional"
            suffix="V"
            last
          />
        </FieldRow>
        <FieldRow>
          <DateField control={control} name="date" label="Date" />
          <TimeField control={control} name="time" label="Time" />
        </FieldRow>
      </FormSection>
    </FormScreen>
  );
}
