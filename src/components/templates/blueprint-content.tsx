import { LineItemList } from "@/components/line-items/line-item-list";
import { IncludedServicesSection } from "@/components/maintenance/included-services-section";
import { Card } from "@/components/shared/card";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { NumberMarker } from "@/components/shared/number-marker";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { BlueprintData } from "@/domain/entities";

import { ProcedureNotesSection } from "./procedure-notes-section";

interface BlueprintContentProps {
  blueprint: BlueprintData;
}

export function BlueprintContent({ blueprint }: BlueprintContentProps) {
  const { steps, notesHtml, lineItems } = blueprint;

  return (
    <>
      <Section title="Steps">
        {steps.length === 0 && (
          <Card>
            <Text color="muted">Edit this blueprint to add steps. Each one becomes a task.</Text>
          </Card>
        )}
        <ListGroup>
          {steps.map((step, index) => (
            <ListRow
              key={index}
              leading={<NumberMarker value={index + 1} tone="info" />}
              title={step}
            />
          ))}
        </ListGroup>
      </Section>
      <ProcedureNotesSection markdown={notesHtml} />
      {lineItems.length > 0 && (
        <Section title="Flat rate">
          <LineItemList lineItems={lineItems} showsMargin />
        </Section>
      )}
      <IncludedServicesSection templateIds={blueprint.maintenanceTemplateIds} />
    </>
  );
}
