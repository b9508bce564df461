import { Card } from "@/components/shared/card";
import { Section } from "@/components/shared/section";

import { MarkdownNotes } from "./markdown-notes";

interface ProcedureNotesSectionProps {
  markdown: string | undefined;
}

export function ProcedureNotesSection({ markdown }: ProcedureNotesSectionProps) {
  if (!markdown) return null;
  return (
    <Section title="Procedure notes">
      <Card>
        <MarkdownNotes markdown={markdown} />
      </Card>
    </Section>
  );
}
