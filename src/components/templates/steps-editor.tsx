import { useState } from "react";
import { useWatch } from "react-hook-form";

import { Column } from "@/components/shared/column";
import { InputField } from "@/components/shared/form/input-field";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { MoveButtons } from "@/components/shared/move-buttons";
import { NumberMarker } from "@/components/shared/number-marker";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { TextAction } from "@/components/shared/text-action";
import type { BlueprintData } from "@/domain/entities";
import type { BlueprintFormValues } from "@/schemas/blueprint-schema";
import { showToast } from "@/stores/toast-store";

import { StepSheet } from "./step-sheet";

interface StepsEditorProps {
  form: SchemaForm<BlueprintFormValues, BlueprintData>;
}

/** Adds, edits, reorders and removes the steps of a blueprint. */
export function StepsEditor({ form }: StepsEditorProps) {
  const steps = useWatch({ control: form.control, name: "steps" });
  const [isReordering, setIsReordering] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();

  function spliceSteps(index: number, deleteCount: number, ...addedSteps: string[]) {
    const nextSteps = [...form.getValues("steps")];
    nextSteps.splice(index, deleteCount, ...addedSteps);
    form.setValue("steps", nextSteps, { shouldDirty: true });
    setEditedIndex(undefined);
  }

  function removeStep(index: number) {
    spliceSteps(index, 1);
    showToast({ message: "Step removed", onUndo: () => spliceSteps(index, 0, steps[index]) });
  }

  function swapWithNextStep(index: number) {
    spliceSteps(index, 2, steps[index + 1], steps[index]);
  }

  async function addStep() {
    const isValid = await form.trigger("newStep");
    const text = form.getValues("newStep").trim();
    if (!isValid || text === "") return;
    spliceSteps(steps.length, 0, text);
    form.resetField("newStep");
  }

  function renderMoveButtons(index: number) {
    return (
      <MoveButtons
        itemName={`step ${index + 1}`}
        isFirst={index === 0}
        isLast={index === steps.length - 1}
        onMove={(offset) => swapWithNextStep(offset < 0 ? index - 1 : index)}
      />
    );
  }

  return (
    <Column gap="md">
      <Row justify="space-between">
        <Text variant="title" accessibilityRole="header">
          Steps
        </Text>
        {steps.length > 1 && (
          <TextAction
            label={isReordering ? "Done" : "Reorder"}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
      <ListGroup>
        {steps.map((step, index) => (
          <ListRow
            key={index}
            leading={<NumberMarker value={index + 1} tone="info" />}
            title={step}
            action={isReordering && renderMoveButtons(index)}
            onPress={isReordering ? undefined : () => setEditedIndex(index)}
          />
        ))}
      </ListGroup>
      <InputField
        control={form.control}
        name="newStep"
        label="Next step"
        placeholder="What needs doing?"
        hint="Each step becomes a task on the job."
        // The keyboard stays open for the step after this one.
        inputProps={{ returnKeyType: "next", submitBehavior: "submit" }}
        trailing={<TextAction label="Add" accessibilityLabel="Add step" onPress={addStep} />}
        onSubmitEditing={addStep}
      />
      {editedIndex !== undefined && (
        <StepSheet
          text={steps[editedIndex]}
          onSave={(text) => spliceSteps(editedIndex, 1, text)}
          onRemove={() => removeStep(editedIndex)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Column>
  );
}
