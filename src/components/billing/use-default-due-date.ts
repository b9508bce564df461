import { useEffect, useRef } from "react";

import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import type { LocalDate } from "@/domain/dates";
import type { InvoiceFormValues, ParsedInvoiceForm } from "@/schemas/invoice-schema";

/** Keeps the form's due date equal to `defaultDueAt` until the user picks another date. */
export function useDefaultDueDate(
  form: SchemaForm<InvoiceFormValues, ParsedInvoiceForm>,
  defaultDueAt: LocalDate | undefined,
): void {
  const appliedDueAtRef = useRef(form.getValues("dueAt"));

  useEffect(() => {
    if (defaultDueAt === undefined || form.getValues("dueAt") !== appliedDueAtRef.current) return;
    appliedDueAtRef.current = defaultDueAt;
    form.setValue("dueAt", defaultDueAt);
  }, [form, defaultDueAt]);
}
