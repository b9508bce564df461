import { type FieldValues, useFormState } from "react-hook-form";

import { Column } from "@/components/shared/column";
import { Sheet } from "@/components/shared/sheet";

import { confirmDiscard } from "./confirm-discard";
import { FormFooter, type FormProps } from "./form-footer";
import { useFormSubmit } from "./use-form-submit";

interface FormSheetProps<TValues extends FieldValues, TParsed> extends FormProps<TValues, TParsed> {
  title: string;
  /** Omit it and mount the form's owner only while open, so that each opening resets its state. */
  visible?: boolean;
  onClose: () => void;
}

/** A small form in a sheet. Dismissing it with changes asks first; `onSubmit` must close it. */
export function FormSheet<TValues extends FieldValues, TParsed>({
  form,
  title,
  visible = true,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<TValues, TParsed>) {
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm } = useFormSubmit(form, onSubmit);

  return (
    <Sheet
      title={title}
      visible={visible}
      onClose={onClose}
      onRequestClose={isDirty ? confirmDiscard : undefined}
      footer={
        <FormFooter
          form={form}
          submitLabel={submitLabel}
          submitVariant={submitVariant}
          onPress={submitForm}
        />
      }
    >
      <Column gap="lg">{children}</Column>
    </Sheet>
  );
}
