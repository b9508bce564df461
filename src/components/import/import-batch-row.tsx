import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ListRow } from "@/components/shared/list-row";
import { formatDate } from "@/domain/date-format";
import { toLocalDate } from "@/domain/dates";
import type { ImportBatch } from "@/domain/entities";
import { useUndoImport } from "@/hooks/import/use-imports";
import { useToday } from "@/hooks/time/use-today";
import { requestConfirmation } from "@/stores/dialog-store";
import { formatCount, joinDetails } from "@/utils/text";

interface ImportBatchRowProps {
  batch: ImportBatch;
}

export function ImportBatchRow({ batch }: ImportBatchRowProps) {
  const { kind, fileName, importedRowCount, undoneAt } = batch.data;
  const today = useToday();
  const undoImport = useUndoImport();

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: "Undo this import?",
      message: `This removes what “${fileName}” added. Anything you've used or edited since then stays.`,
      confirmLabel: "Undo import",
      destructive: true,
    });
    if (isConfirmed) undoImport.mutate(batch.id);
  }

  return (
    <ListRow
      icon={kind === "clients" ? "people" : "inventory-2"}
      iconTone={undoneAt ? "neutral" : "info"}
      title={fileName}
      subtitle={joinDetails([
        formatDate(toLocalDate(batch.createdAt), today),
        formatCount(importedRowCount, "row"),
      ])}
      unsynced={batch.syncState !== "synced"}
      trailing={undoneAt && <Badge label="Undone" tone="neutral" />}
      action={
        !undoneAt && (
          <Button
            label="Undo"
            accessibilityLabel={`Undo ${fileName}`}
            variant="tinted"
            size="small"
            loading={undoImport.isPending}
            onPress={confirmUndo}
          />
        )
      }
    />
  );
}
