import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { Screen } from "@/components/shared/screen";
import type { ImportBatch } from "@/domain/entities";
import { formatPlannedRecords, type ImportPlan } from "@/domain/transfer/imports";
import { useUndoImport } from "@/hooks/import/use-imports";

interface ImportResultStepProps {
  plan: ImportPlan;
  batch: ImportBatch;
  onViewRecords: () => void;
  onRestart: () => void;
}

export function ImportResultStep({ plan, batch, onViewRecords, onRestart }: ImportResultStepProps) {
  const undoImport = useUndoImport();
  return (
    <Screen title="Import">
      <EmptyState
        icon="check"
        tone="success"
        title="Import finished"
        message={`Added ${formatPlannedRecords(plan)}. You can undo this later from the Import screen.`}
      >
        <Button label={`View ${plan.kind}`} onPress={onViewRecords} />
        <Button label="Import another file" variant="tinted" onPress={onRestart} />
        <Button
          label="Undo import"
          variant="link"
          loading={undoImport.isPending}
          onPress={() => undoImport.mutate(batch.id, { onSuccess: onRestart })}
        />
      </EmptyState>
    </Screen>
  );
}
