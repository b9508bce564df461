import { useRef } from "react";
import { useFormState, type FieldValues, type Path } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { requestConfirmation } from "@/stores/dialog-store";
import { runAsOverwrite } from "@/stores/overwrite-store";

import { waitForPendingValues } from "./pending-values";
import type { SchemaForm } from "./use-schema-form";

/** Receives the schema's output. A rejection shows an error and leaves the form as it was typed. */
export type FormSubmitHandler<TParsed> = (parsedValues: TParsed) => unknown;

interface FormSubmit {
  /** Validates, then calls the handler or focuses the first invalid input. Ignores re-entry. */
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** Like `isSubmitting`, for event handlers that can run before the next render. */
  getIsSubmitting: () => boolean;
}

function confirmOverwrite(): Promise<boolean> {
  return requestConfirmation({
    title: "Changed on another device",
    message:
      "Something you edited here was also changed on another device while this was open. If you save yours, you can still compare the two and restore the other.",
    confirmLabel: "Save mine",
  });
}

export function useFormSubmit<TValues extends FieldValues, TParsed>(
  form: SchemaForm<TValues, TParsed>,
  onSubmit: FormSubmitHandler<TParsed>,
): FormSubmit {
  const { haptics } = useAdapters();
  const { isSubmitting } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);

  async function submitValidValues(parsedValues: TParsed, conflictingFields: Path<TValues>[]) {
    if (conflictingFields.length === 0) {
      await onSubmit(parsedValues);
    } else if (await confirmOverwrite()) {
      await runAsOverwrite(() => onSubmit(parsedValues));
    } else {
      for (const name of conflictingFields) {
        form.setError(name, { message: "This was also changed on another device." });
      }
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await waitForPendingValues(form.control);
      const conflictingFields = form.mergeStoredValues();
      await form.handleSubmit(
        (parsedValues) => submitValidValues(parsedValues, conflictingFields),
        () => haptics.notifyError(),
      )();
    } catch (error) {
      showWriteError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { submitForm, isSubmitting, getIsSubmitting: () => isSubmittingRef.current };
}
