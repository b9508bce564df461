import { Card } from "@/components/shared/card";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";

interface DocumentNotesProps {
  title?: string;
  notes: string | undefined;
}

export function DocumentNotes({ title = "Notes", notes }: DocumentNotesProps) {
  if (!notes) return null;

  return (
    <Section title={title}>
      <Card>
        <Text>{notes}</Text>
      </Card>
    </Section>
  );
}
