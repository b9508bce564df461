import { MessageTemplateForm } from "@/components/messages/message-template-form";
import { QueryView } from "@/components/shared/query-view";
import { MESSAGE_DEFINITIONS, type MessageText } from "@/domain/clients/message-templates";
import { useMessageTemplate, useSaveMessageTemplate } from "@/hooks/messages/use-messages";
import type { RootScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast-store";

export function MessageTemplateFormScreen({
  navigation,
  route,
}: RootScreenProps<"MessageTemplateForm">) {
  const { kind } = route.params;
  const title = `${MESSAGE_DEFINITIONS[kind].label} message`;
  const templateQuery = useMessageTemplate(kind);
  const saveTemplate = useSaveMessageTemplate(kind);

  async function submitTemplate(text: MessageText) {
    await saveTemplate.mutateAsync(text);
    showToast({ message: "Template saved", tone: "success" });
    navigation.goBack();
  }

  return (
    <QueryView query={templateQuery} screenTitle={title}>
      {({ subject, body }) => (
        <MessageTemplateForm
          title={title}
          kind={kind}
          template={{ subject, body }}
          onSubmit={submitTemplate}
        />
      )}
    </QueryView>
  );
}
