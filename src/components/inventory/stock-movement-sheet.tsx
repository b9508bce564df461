import { ActionSheet } from "@/components/shared/action-sheet";
import type { StockMovement } from "@/database/repositories/inventory/stock-history";
import type { Part } from "@/domain/entities";
import {
  formatQuantity,
  formatQuantityChange,
  getPurchaseKind,
} from "@/domain/inventory/inventory";
import { useDeleteRecord } from "@/hooks/database/use-record";

import { JobPartSheet } from "./job-part-sheet";
import { PurchaseSheet } from "./purchase-sheet";

interface StockMovementSheetProps {
  part: Part;
  movement: StockMovement;
  onClose: () => void;
}

/** Corrects or removes one entry of a part's stock history. */
export function StockMovementSheet({ part, movement, onClose }: StockMovementSheetProps) {
  const deleteStockCount = useDeleteRecord("stockCount", "Count deleted");
  const { name, unit } = part.data;

  switch (movement.kind) {
    case "purchase":
      return (
        <PurchaseSheet
          part={part}
          kind={getPurchaseKind(movement.data)}
          purchase={movement}
          onClose={onClose}
        />
      );
    case "use":
      return (
        <JobPartSheet draft={{ name, ...movement.data }} jobPart={movement} onClose={onClose} />
      );
    case "count":
      return (
        <ActionSheet
          visible
          title={`Counted ${formatQuantity(movement.data.countedQty, unit)}`}
          actions={[
            {
              label: "Delete count",
              description: `Takes back its change of ${formatQuantityChange(movement.data.adjustmentQty, unit)}.`,
              icon: "delete",
              destructive: true,
              onPress: () => deleteStockCount.mutate(movement.id),
            },
          ]}
          onClose={onClose}
        />
      );
  }
}
