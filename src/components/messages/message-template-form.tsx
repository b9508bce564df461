import { useState } from "react";
import { useWatch } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { Button } from "@/components/shared/button";
import { FormScreen } from "@/components/shared/form/form-screen";
import { InputField } from "@/components/shared/form/input-field";
import { USER_EDIT_OPTIONS, useSchemaForm } from "@/components/shared/form/use-schema-form";
import {
  formatPlaceholder,
  MESSAGE_DEFINITIONS,
  type MessageText,
  type Placeholder,
} from "@/domain/clients/message-templates";
import type { MessageKind } from "@/domain/entities";
import { createMessageTemplateSchema } from "@/schemas/message-schemas";
import { showToast } from "@/stores/toast-store";

import { MessagePreview } from "./message-preview";
import { PlaceholderChips } from "./placeholder-chips";

interface MessageTemplateFormProps {
  title: string;
  kind: MessageKind;
  template: MessageText;
  onSubmit: (text: MessageText) => Promise<void>;
}

interface FieldSelection {
  name: keyof MessageText;
  start: number;
  end: number;
}

const END_OF_BODY: FieldSelection = { name: "body", start: Infinity, end: Infinity };

export function MessageTemplateForm({ title, kind, template, onSubmit }: MessageTemplateFormProps) {
  const form = useSchemaForm(createMessageTemplateSchema(kind), template);
  const { control } = form;
  const [subject, body] = useWatch({ control, name: ["subject", "body"] });
  const [selection, setSelection] = useState(END_OF_BODY);
  const defaults = MESSAGE_DEFINITIONS[kind];

  function getSelectionProps(name: keyof MessageText): TextInputProps {
    return {
      onSelectionChange: ({ nativeEvent }) => setSelection({ name, ...nativeEvent.selection }),
    };
  }

  function insertPlaceholder(placeholder: Placeholder) {
    const { name, start, end } = selection;
    const text = form.getValues(name);
    const textBeforeCaret = text.slice(0, start) + formatPlaceholder(placeholder);
    form.setValue(name, textBeforeCaret + text.slice(end), USER_EDIT_OPTIONS);
    setSelection({ name, start: textBeforeCaret.length, end: textBeforeCaret.length });
  }

  function replaceText(text: MessageText) {
    form.setValue("subject", text.subject, USER_EDIT_OPTIONS);
    form.setValue("body", text.body, USER_EDIT_OPTIONS);
    setSelection(END_OF_BODY);
  }

  function restoreDefaults() {
    replaceText(defaults);
    showToast({
      message: "Default wording restored",
      onUndo: () => replaceText({ subject, body }),
    });
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save" onSubmit={onSubmit}>
      <InputField
        control={control}
        name="subject"
        label="E-mail subject"
        inputProps={getSelectionProps("subject")}
      />
      <InputField
        control={control}
        name="body"
        label="Message"
        inputProps={{ ...getSelectionProps("body"), multiline: true, numberOfLines: 7 }}
      />
      <PlaceholderChips kind={kind} onSelect={insertPlaceholder} />
      <MessagePreview kind={kind} template={{ subject, body }} />
      {(subject !== defaults.subject || body !== defaults.body) && (
        <Button
          label="Reset to default"
          variant="neutral"
          icon="restart-alt"
          onPress={restoreDefaults}
        />
      )}
    </FormScreen>
  );
}
