import { Card } from "@/components/shared/card";
import { Divider } from "@/components/shared/divider";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { formatDocumentNumber } from "@/domain/billing/document-number";
import {
  fillMessageText,
  type MessageText,
  type MessageValues,
} from "@/domain/clients/message-templates";
import { getBusinessValues } from "@/domain/clients/messages";
import { formatFullDate } from "@/domain/date-format";
import type { MessageKind } from "@/domain/entities";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { useSettings } from "@/hooks/settings/use-settings";
import { useToday } from "@/hooks/time/use-today";

const EXAMPLE_NUMBER = 1043;
const EXAMPLE_VALUES: MessageValues = {
  client: "Dana",
  total: "$446.15",
  balance: "$296.15",
  vehicle: "2019 Honda CR-V",
  job: "Front brakes",
  service: "Oil change",
  link: "https://pay.example.com/a1B2c3",
};

interface MessagePreviewProps {
  kind: MessageKind;
  template: MessageText;
}

/** `template` filled with the owner's business details and an example client. */
export function MessagePreview({ kind, template }: MessagePreviewProps) {
  const { business, numbering } = useSettings().data ?? DEFAULT_SETTINGS;
  const today = useToday();
  const prefix = kind === "quote" ? numbering.quotePrefix : numbering.invoicePrefix;
  const { subject, body } = fillMessageText(template, {
    ...EXAMPLE_VALUES,
    ...getBusinessValues(business),
    number: formatDocumentNumber(prefix, EXAMPLE_NUMBER),
    date: formatFullDate(today),
  });

  return (
    <Section title="Example">
      <Card gap="md">
        <Text variant="bodyStrong">{subject}</Text>
        <Divider />
        <Text>{body}</Text>
      </Card>
    </Section>
  );
}
