import type { ComponentProps, ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { Text } from "@/components/shared/text";
import { formatCount } from "@/utils/text";

import type { FormSubmitHandler } from "./use-form-submit";
import type { SchemaForm } from "./use-schema-form";

/** Props common to `FormScreen` and `FormSheet`. */
export interface FormProps<TValues extends FieldValues, TParsed> {
  form: SchemaForm<TValues, TParsed>;
  submitLabel: string;
  submitVariant?: ComponentProps<typeof Button>["variant"];
  onSubmit: FormSubmitHandler<TParsed>;
  children: ReactNode;
}

interface FormFooterProps<TValues extends FieldValues, TParsed> extends Pick<
  FormProps<TValues, TParsed>,
  "form" | "submitLabel" | "submitVariant"
> {
  onPress: () => void;
}

/** The submit button, under a count of the invalid fields, which may be scrolled out of view. */
export function FormFooter<TValues extends FieldValues, TParsed>({
  form,
  submitLabel,
  submitVariant = "primary",
  onPress,
}: FormFooterProps<TValues, TParsed>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const errorCount = Object.keys(errors).length;

  return (
    <>
      {errorCount > 0 && (
        <Text variant="captionStrong" color="danger" align="center">
          {`Fix ${formatCount(errorCount, "field")} to continue`}
        </Text>
      )}
      <Button
        label={submitLabel}
        variant={submitVariant}
        loading={isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
