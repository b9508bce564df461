import type { NumberKind } from "@/api/api-types";
import type { MessageKind } from "@/domain/entities";
import { Stack } from "@/navigation/stack";
import { MessageTemplateFormScreen } from "@/screens/messages/message-template-form-screen";
import { MessageTemplatesScreen } from "@/screens/messages/message-templates-screen";
import { NumberingSettingsScreen } from "@/screens/settings/numbering-settings-screen";
import { TermsSettingsScreen } from "@/screens/settings/terms-settings-screen";

export type DocumentParamList = {
  NumberingSettings: { kind: NumberKind };
  TermsSettings: undefined;
  MessageTemplates: undefined;
  MessageTemplateForm: { kind: MessageKind };
};

export const documentRoutes = (
  <Stack.Group>
    <Stack.Screen name="NumberingSettings" component={NumberingSettingsScreen} />
    <Stack.Screen name="TermsSettings" component={TermsSettingsScreen} />
    <Stack.Screen name="MessageTemplates" component={MessageTemplatesScreen} />
    <Stack.Screen name="MessageTemplateForm" component={MessageTemplateFormScreen} />
  </Stack.Group>
);
