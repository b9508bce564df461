import { useState } from "react";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { SupplierContactCard } from "@/components/inventory/supplier-contact-card";
import { SupplierPurchaseList } from "@/components/inventory/supplier-purchase-list";
import { SupplierSheet } from "@/components/inventory/supplier-sheet";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { Badge } from "@/components/shared/badge";
import { HeaderHeading } from "@/components/shared/header-heading";
import { QueryView } from "@/components/shared/query-view";
import { RecordMenu } from "@/components/shared/record-menu";
import { Screen } from "@/components/shared/screen";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function SupplierDetailScreen({ navigation, route }: RootScreenProps<"SupplierDetail">) {
  const { supplierId } = route.params;
  const supplierQuery = useRecord("supplier", supplierId);
  const deleteAction = useDeleteAction({
    entity: "supplier",
    id: supplierId,
    noun: "Supplier",
    description: "Your purchases and stock stay as they are.",
  });
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryView query={supplierQuery} screenTitle="Supplier" notFoundTitle="Supplier not found">
      {(supplier) => (
        <Screen
          title="Supplier"
          scrollable={false}
          actions={
            <RecordMenu
              title={supplier.data.name}
              editLabel="Edit supplier"
              onEdit={() => setIsEditing(true)}
              actions={[deleteAction]}
            />
          }
          headerContent={
            <HeaderHeading
              title={supplier.data.name}
              badge={supplier.deletedAt !== null && <Badge label="Deleted" tone="danger" />}
            />
          }
        >
          <SupplierPurchaseList
            supplierId={supplierId}
            header={
              <>
                <ConflictBanner recordId={supplierId} />
                <SupplierContactCard supplier={supplier.data} />
              </>
            }
          />
          {isEditing && (
            <SupplierSheet
              supplier={supplier}
              onSaved={() => setIsEditing(false)}
              onClose={() => setIsEditing(false)}
            />
          )}
        </Screen>
      )}
    </QueryView>
  );
}
