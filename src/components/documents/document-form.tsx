import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";

import { MarginSummary } from "@/components/line-items/margin-summary";
import type { FormProps } from "@/components/shared/form/form-footer";
import { FormScreen } from "@/components/shared/form/form-screen";
import type { DocumentFormValues } from "@/schemas/document-schema";

import { DocumentFields, type DocumentFieldsProps } from "./document-fields";
import { useDocumentPricing } from "./use-document-pricing";

interface DocumentFormProps<TValues extends DocumentFormValues, TParsed>
  extends FormProps<TValues, TParsed>, DocumentFieldsProps {
  title: string;
  totalLabel: string;
  /** The fields that open the Details section, such as the document's dates. */
  children: ReactNode;
}

interface DocumentMarginProps extends Pick<DocumentFieldsProps, "issuedData"> {
  totalLabel: string;
}

function DocumentMargin({ totalLabel, issuedData }: DocumentMarginProps) {
  const { lineItems, discountCents, totalCents } = useDocumentPricing(issuedData);
  return (
    <MarginSummary
      lineItems={lineItems}
      discountCents={discountCents}
      totalLabel={totalLabel}
      totalCents={totalCents}
    />
  );
}

/** The editor of a quote or an invoice. The schema of `form` must extend `documentSchema`. */
export function DocumentForm<TValues extends DocumentFormValues, TParsed>({
  form,
  title,
  totalLabel,
  submitLabel,
  onSubmit,
  ...fieldsProps
}: DocumentFormProps<TValues, TParsed>) {
  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        navigationButton="close"
        headerContent={
          <DocumentMargin totalLabel={totalLabel} issuedData={fieldsProps.issuedData} />
        }
        form={form}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
      >
        <DocumentFields {...fieldsProps} />
      </FormScreen>
    </FormProvider>
  );
}
