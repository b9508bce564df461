import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Card } from "@/components/shared/card";
import { PagedList } from "@/components/shared/paged-list";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { StockMovement } from "@/database/repositories/inventory/stock-history";
import type { Part } from "@/domain/entities";
import { useStockMovements } from "@/hooks/inventory/use-parts";

import { StockMovementRow } from "./stock-movement-row";
import { StockMovementSheet } from "./stock-movement-sheet";

interface StockHistoryListProps {
  part: Part;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

export function StockHistoryList({ part, header }: StockHistoryListProps) {
  const navigation = useNavigation();
  const movementsQuery = useStockMovements(part.id);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMovement = movementsQuery.data?.find(({ id }) => id === selectedId);

  function openMovement(movement: StockMovement) {
    if (movement.kind === "use" && movement.job && !movement.job.deletedAt) {
      navigation.navigate("JobDetail", { jobId: movement.job.id, tab: "parts" });
    } else {
      setSelectedId(movement.id);
    }
  }

  return (
    <>
      <PagedList
        grouped
        query={movementsQuery}
        header={
          <>
            {header}
            <Section title="Stock history" />
          </>
        }
        renderItem={(movement) => (
          <StockMovementRow
            movement={movement}
            unit={part.data.unit}
            onPress={() => openMovement(movement)}
          />
        )}
        empty={
          <Card>
            <Text color="muted">Record a purchase or a count to put this part in stock.</Text>
          </Card>
        }
      />
      {selectedMovement && (
        <StockMovementSheet
          part={part}
          movement={selectedMovement}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
