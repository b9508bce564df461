import { useNavigation } from "@react-navigation/native";

import { Badge } from "@/components/shared/badge";
import type { IconName } from "@/components/shared/icon";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import type { MessageKind } from "@/domain/entities";
import { useMessageTemplate } from "@/hooks/messages/use-messages";

interface TemplateEntry {
  kind: MessageKind;
  icon: IconName;
  description: string;
}

const TEMPLATE_GROUPS: { title: string; entries: TemplateEntry[] }[] = [
  {
    title: "Billing",
    entries: [
      { kind: "quote", icon: "request-quote", description: "Goes with a quote" },
      { kind: "invoice", icon: "receipt-long", description: "Goes with an unpaid invoice" },
      { kind: "receipt", icon: "task-alt", description: "Goes with a paid invoice" },
      { kind: "payment_link", icon: "link", description: "Asks a client to pay online" },
      { kind: "payment_reminder", icon: "alarm", description: "Follows up on a balance" },
      { kind: "statement", icon: "summarize", description: "Goes with a client's statement" },
    ],
  },
  {
    title: "Jobs",
    entries: [
      { kind: "on_my_way", icon: "directions-car", description: "Says that you're driving over" },
      { kind: "work_order", icon: "assignment", description: "Goes with a work order" },
      {
        kind: "fleet_summary",
        icon: "local-shipping",
        description: "Goes with a fleet job's summary",
      },
    ],
  },
  {
    title: "Vehicles",
    entries: [
      { kind: "service_reminder", icon: "event-repeat", description: "Says that a service is due" },
      { kind: "inspection", icon: "fact-check", description: "Goes with an inspection" },
      { kind: "service_history", icon: "history", description: "Goes with a vehicle's history" },
    ],
  },
];

export function MessageTemplatesScreen() {
  return (
    <Screen title="Message templates">
      {TEMPLATE_GROUPS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {entries.map((entry) => (
              <TemplateRow key={entry.kind} {...entry} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

function TemplateRow({ kind, icon, description }: TemplateEntry) {
  const navigation = useNavigation();
  const { data: template } = useMessageTemplate(kind);
  return (
    <ListRow
      icon={icon}
      title={MESSAGE_DEFINITIONS[kind].label}
      subtitle={description}
      trailing={template?.isCustom ? <Badge label="Edited" tone="info" /> : undefined}
      chevron
      onPress={() => navigation.navigate("MessageTemplateForm", { kind })}
    />
  );
}
