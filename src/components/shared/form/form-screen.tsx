import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { Column } from "@/components/shared/column";
import { Screen } from "@/components/shared/screen";

import { confirmDiscard } from "./confirm-discard";
import { FormFooter, type FormProps } from "./form-footer";
import { useFormSubmit } from "./use-form-submit";

type FormScreenProps<TValues extends FieldValues, TParsed> = FormProps<TValues, TParsed> &
  Omit<ComponentProps<typeof Screen>, "footer" | "scrollable">;

/** A screen with a pinned submit button. Leaving with changes asks first, except from `onSubmit`. */
export function FormScreen<TValues extends FieldValues, TParsed>({
  form,
  submitLabel,
  submitVariant,
  onSubmit,
  children,
  ...screenProps
}: FormScreenProps<TValues, TParsed>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, getIsSubmitting } = useFormSubmit(form, onSubmit);

  usePreventRemove(isDirty, async ({ data }) => {
    if (getIsSubmitting() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (
    <Screen
      {...screenProps}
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
    </Screen>
  );
}
