import type { ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { confirmDiscard } from "@/components/shared/form/confirm-discard";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { Sheet } from "@/components/shared/sheet";

interface AutosaveSheetProps<TValues extends FieldValues, TParsed> {
  title: string;
  form: SchemaForm<TValues, TParsed>;
  /** The result of `useAutosave` for each field. */
  fieldSavers: readonly (() => Promise<boolean>)[];
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose fields are saved automatically. Dismissing it asks only if one cannot be saved. */
export function AutosaveSheet<TValues extends FieldValues, TParsed>({
  title,
  form,
  fieldSavers,
  onClose,
  children,
}: AutosaveSheetProps<TValues, TParsed>) {
  const { isDirty } = useFormState({ control: form.control });

  async function saveFields(): Promise<boolean> {
    const results = await Promise.all(fieldSavers.map((saveField) => saveField()));
    return results.every(Boolean);
  }

  async function confirmClose(): Promise<boolean> {
    return (await saveFields()) || confirmDiscard();
  }

  const submitForm = form.handleSubmit(async () => {
    if (await saveFields()) onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      onRequestClose={isDirty ? confirmClose : undefined}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <Column gap="lg">{children}</Column>
    </Sheet>
  );
}
