import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/shared/form/choice-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import { Sheet } from "@/components/shared/sheet";
import { Text } from "@/components/shared/text";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import {
  MESSAGE_CHANNELS,
  type MessageDraft,
  type OutgoingMessage,
} from "@/domain/clients/messages";
import { useMessageDraft } from "@/hooks/messages/use-messages";
import { type SendDocumentOptions, useSendDocument } from "@/hooks/messages/use-send-document";
import { sendMessageSchema, toSendMessageFormValues } from "@/schemas/message-schemas";
import { showToast } from "@/stores/toast-store";

import { AttachmentRow } from "./attachment-row";
import { CHANNEL_PRESENTATIONS } from "./channel-presentation";

const CHANNEL_OPTIONS = MESSAGE_CHANNELS.map((value) => ({
  value,
  ...CHANNEL_PRESENTATIONS[value],
}));
const MISSING_RECIPIENT_HINT = "None is saved for this client. Type one for this message.";

interface SendDocumentSheetProps extends SendDocumentOptions {
  title: string;
  onClose: () => void;
}

/** Sends a message to a client by text, e-mail or the share sheet. Mount it only while it is open. */
export function SendDocumentSheet(props: SendDocumentSheetProps) {
  const draftQuery = useMessageDraft(props.message);
  if (draftQuery.data) return <SendForm {...props} draft={draftQuery.data} />;

  return (
    <Sheet visible={!draftQuery.isPending} title={props.title} onClose={props.onClose}>
      <QueryView query={draftQuery} notFoundTitle="Client not found">
        {() => null}
      </QueryView>
    </Sheet>
  );
}

function SendForm({
  title,
  draft,
  onClose,
  ...options
}: SendDocumentSheetProps & { draft: MessageDraft }) {
  const { message, loadDocument } = options;
  const form = useSchemaForm(
    sendMessageSchema,
    toSendMessageFormValues(draft, loadDocument !== undefined),
  );
  const { control } = form;
  const channel = useWatch({ control, name: "channel" });
  const { submitLabel, unavailableMessage } = CHANNEL_PRESENTATIONS[channel];
  const sendDocument = useSendDocument(options);

  async function submitMessage(outgoingMessage: OutgoingMessage) {
    const outcome = await sendDocument(outgoingMessage);
    if (outcome === "logged") onClose();
    if (outcome === "unavailable") showToast({ message: unavailableMessage, tone: "danger" });
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={submitMessage}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="channel"
        label="Send by"
        variant="tiles"
        options={CHANNEL_OPTIONS}
      />
      {channel === "sms" && (
        <TextField
          control={control}
          name="phone"
          label="Mobile number"
          preset="phone"
          hint={draft.phone ? undefined : MISSING_RECIPIENT_HINT}
        />
      )}
      {channel === "email" && (
        <>
          <TextField
            control={control}
            name="email"
            label="E-mail address"
            preset="email"
            hint={draft.email ? undefined : MISSING_RECIPIENT_HINT}
          />
          <TextField control={control} name="subject" label="Subject" />
        </>
      )}
      {channel === "share" && loadDocument ? (
        <Text color="muted">Send the PDF with any app on this phone, save it or print it.</Text>
      ) : (
        <TextField control={control} name="body" label="Message" preset="paragraphs" />
      )}
      {loadDocument && (
        <AttachmentRow
          label={MESSAGE_DEFINITIONS[message.kind].label}
          loadDocument={loadDocument}
        />
      )}
    </FormSheet>
  );
}
