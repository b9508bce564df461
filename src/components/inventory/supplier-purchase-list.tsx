import { type ReactNode, useState } from "react";

import { Card } from "@/components/shared/card";
import { ListRow } from "@/components/shared/list-row";
import { PagedList } from "@/components/shared/paged-list";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { formatShortDate } from "@/domain/date-format";
import { formatQuantity, getPurchaseKind } from "@/domain/inventory/inventory";
import { formatMoney, multiplyCents } from "@/domain/money";
import { useSupplierPurchases } from "@/hooks/inventory/use-suppliers";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

import { PurchaseSheet } from "./purchase-sheet";

interface SupplierPurchaseListProps {
  supplierId: string;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

export function SupplierPurchaseList({ supplierId, header }: SupplierPurchaseListProps) {
  const today = useToday();
  const purchasesQuery = useSupplierPurchases(supplierId);
  const [editedId, setEditedId] = useState<string>();
  const editedPurchase = purchasesQuery.data?.find(({ id }) => id === editedId);

  return (
    <>
      <PagedList
        grouped
        query={purchasesQuery}
        header={
          <>
            {header}
            <Section title="Purchases" />
          </>
        }
        renderItem={({ id, data, part, syncState }) => (
          <ListRow
            title={part?.data.name ?? "Part"}
            subtitle={joinDetails([
              formatShortDate(data.date, today),
              getPurchaseKind(data) === "return" && "Returned",
              data.reference,
            ])}
            value={formatMoney(multiplyCents(data.unitCostCents, data.qty))}
            valueCaption={`${formatQuantity(data.qty, part?.data.unit)} × ${formatMoney(data.unitCostCents)}`}
            unsynced={syncState !== "synced"}
            onPress={part && (() => setEditedId(id))}
          />
        )}
        empty={
          <Card>
            <Text color="muted">To record a purchase, open the part in Inventory.</Text>
          </Card>
        }
      />
      {editedPurchase?.part && (
        <PurchaseSheet
          part={editedPurchase.part}
          kind={getPurchaseKind(editedPurchase.data)}
          purchase={editedPurchase}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
