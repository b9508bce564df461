import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";

import { ClientPickerField } from "@/components/clients/client-picker-field";
import { LineItemEditor } from "@/components/line-items/line-item-editor";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSection } from "@/components/shared/form/form-section";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { VehiclePickerField } from "@/components/vehicles/vehicle-picker-field";
import type { ClientListItem } from "@/database/repositories/clients/clients";
import type { DocumentData } from "@/domain/billing/documents";
import { getClientDefaults } from "@/domain/jobs/jobs";
import type { Settings } from "@/domain/settings";
import { useVehicleSnapshots } from "@/hooks/documents/use-document-content";
import type { DocumentFormValues } from "@/schemas/document-schema";

import { TotalsCard } from "./totals-card";
import { useDocumentPricing } from "./use-document-pricing";

export interface DocumentFieldsProps {
  settings: Settings;
  /** The stored document if it was sent. Its tax exemption applies while its client is selected. */
  issuedData?: DocumentData;
  /** Replaces the client picker, for a document whose client cannot change. */
  clientNotice?: ReactNode;
  /** Drawn under the totals. */
  renderTotalNotice?: (totalCents: number) => ReactNode;
  children: ReactNode;
}

export function DocumentFields({
  settings,
  issuedData,
  clientNotice,
  renderTotalNotice,
  children,
}: DocumentFieldsProps) {
  const { control, getValues, setValue } = useFormContext<DocumentFormValues>();
  const {
    field: { onChange: setLineItems },
  } = useController({ control, name: "lineItems" });
  const [clientId, vehicleIds] = useWatch({ control, name: ["clientId", "vehicleIds"] });
  const { data: vehicles } = useVehicleSnapshots(vehicleIds);
  const pricing = useDocumentPricing(issuedData);

  function applyClientDefaults(client: ClientListItem) {
    setValue("vehicleIds", getClientDefaults(client).vehicleIds, { shouldDirty: true });
    setValue("poNumber", client.data.poNumber ?? "", { shouldDirty: true });
  }

  return (
    <>
      {clientNotice ?? (
        <ClientPickerField control={control} name="clientId" onSelect={applyClientDefaults} />
      )}
      <VehiclePickerField control={control} name="vehicleIds" clientId={clientId} />
      <FormSection title="Line items">
        <LineItemEditor
          lineItems={pricing.lineItems}
          vehicles={vehicles}
          settings={settings}
          onChange={(updateLines) => setLineItems(updateLines(getValues("lineItems")))}
        />
        <FieldRow>
          <MoneyField control={control} name="discountCents" label="Discount" />
          <QuantityField
            control={control}
            name="taxRate"
            label="Tax rate"
            suffix="%"
            hint={pricing.taxExempt ? "This client is tax-exempt." : undefined}
          />
        </FieldRow>
        <TotalsCard document={pricing} />
        {renderTotalNotice?.(pricing.totalCents)}
      </FormSection>
      <FormSection title="Details">
        {children}
        <TextField
          control={control}
          name="poNumber"
          label="PO number"
          preset="code"
          placeholder="Optional"
          last
        />
        <TextField
          control={control}
          name="notes"
          label="Notes for the client"
          preset="multiline"
          placeholder="Optional"
        />
      </FormSection>
    </>
  );
}
