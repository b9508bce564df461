import { Column } from "@/components/shared/column";
import { NumberMarker } from "@/components/shared/number-marker";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";

interface NumberedStepsProps {
  steps: readonly string[];
}

export function NumberedSteps({ steps }: NumberedStepsProps) {
  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Row key={step} gap="md">
          <NumberMarker value={index + 1} tone="info" />
          <Column grow>
            <Text variant="bodyMedium">{step}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
