import { useState } from "react";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { PartHeader } from "@/components/inventory/part-header";
import { PartSuppliersSection } from "@/components/inventory/part-suppliers-section";
import { PurchaseSheet } from "@/components/inventory/purchase-sheet";
import { StockCountSheet } from "@/components/inventory/stock-count-sheet";
import { StockHistoryList } from "@/components/inventory/stock-history-list";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Card } from "@/components/shared/card";
import { DetailLine } from "@/components/shared/detail-line";
import { QueryView } from "@/components/shared/query-view";
import { RecordMenu } from "@/components/shared/record-menu";
import { Screen } from "@/components/shared/screen";
import type { PurchaseKind } from "@/domain/inventory/inventory";
import { usePart } from "@/hooks/inventory/use-parts";
import type { RootScreenProps } from "@/navigation/types";

export function PartDetailScreen({ navigation, route }: RootScreenProps<"PartDetail">) {
  const { partId } = route.params;
  const partQuery = usePart(partId);
  const deleteAction = useDeleteAction({
    entity: "part",
    id: partId,
    noun: "Part",
    description: "Past jobs, invoices and expenses keep it.",
  });
  const [purchaseKind, setPurchaseKind] = useState<PurchaseKind>();
  const [isCounting, setIsCounting] = useState(false);

  return (
    <QueryView query={partQuery} screenTitle="Part" notFoundTitle="Part not found">
      {(part) => (
        <Screen
          title="Part"
          scrollable={false}
          actions={
            <RecordMenu
              title={part.data.name}
              editLabel="Edit part"
              onEdit={() => navigation.navigate("PartForm", { partId })}
              actions={[
                {
                  label: "Return to supplier",
                  icon: "assignment-return",
                  onPress: () => setPurchaseKind("return"),
                },
                deleteAction,
              ]}
            />
          }
          headerContent={<PartHeader part={part} />}
          footer={
            <ButtonRow>
              <Button
                label="Count"
                accessibilityLabel="Count stock"
                variant="tinted"
                onPress={() => setIsCounting(true)}
              />
              <Button
                label="Record purchase"
                icon="add"
                onPress={() => setPurchaseKind("purchase")}
              />
            </ButtonRow>
          }
        >
          <StockHistoryList
            part={part}
            header={
              <>
                <ConflictBanner recordId={partId} />
                {Number(part.qty) < 0 && (
                  <Banner
                    tone="danger"
                    message="You've used more than your records show. Record a purchase or count your stock."
                  />
                )}
                {part.data.notes ? (
                  <Card>
                    <DetailLine icon="notes" label="Notes" value={part.data.notes} />
                  </Card>
                ) : null}
                <PartSuppliersSection part={part} />
              </>
            }
          />
          {purchaseKind && (
            <PurchaseSheet
              part={part}
              kind={purchaseKind}
              onClose={() => setPurchaseKind(undefined)}
            />
          )}
          {isCounting && <StockCountSheet part={part} onClose={() => setIsCounting(false)} />}
        </Screen>
      )}
    </QueryView>
  );
}
