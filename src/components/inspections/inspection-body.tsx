import { useState } from "react";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { SentMessagesSection } from "@/components/messages/sent-messages-section";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";

import { ChecklistSections } from "./checklist-sections";
import { CustomItemSheet } from "./custom-item-sheet";
import { INSPECTION_FILTERS, type InspectionFilterName } from "./inspection-filters";
import { InspectionItemSheet } from "./inspection-item-sheet";
import { InspectionSummarySheet } from "./inspection-summary-sheet";

interface InspectionBodyProps {
  detail: InspectionDetail;
  filterName: InspectionFilterName;
}

export function InspectionBody({ detail, filterName }: InspectionBodyProps) {
  const { key, inspection, items } = detail;
  const [openItemName, setOpenItemName] = useState<string>();
  const [isCustomItemOpen, setIsCustomItemOpen] = useState(false);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const filter = INSPECTION_FILTERS[filterName];
  const visibleItems = filter.selectItems(items);
  const openItem = items.find(({ name }) => name === openItemName);

  function showSavedItem(itemName: string) {
    setIsCustomItemOpen(false);
    setOpenItemName(itemName);
  }

  return (
    <>
      {inspection && <ConflictBanner recordId={inspection.id} />}
      <ChecklistSections inspectionKey={key} items={visibleItems} onOpenItem={setOpenItemName} />
      {visibleItems.length === 0 && (
        <ListGroup>
          <ListRow icon="fact-check" iconTone="neutral" {...filter.emptyText} />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="add"
          title="Add an item"
          subtitle="For anything that isn't on the list."
          onPress={() => setIsCustomItemOpen(true)}
        />
        <ListRow
          icon="notes"
          title="Summary for the client"
          subtitle={inspection?.data.notes ?? "Optional. It opens the report."}
          onPress={() => setIsSummaryOpen(true)}
        />
      </ListGroup>
      {inspection && <SentMessagesSection recordId={inspection.id} />}
      {openItem && !isCustomItemOpen && (
        <InspectionItemSheet
          key={openItem.name}
          inspectionKey={key}
          item={openItem}
          onEdit={() => setIsCustomItemOpen(true)}
          onClose={() => setOpenItemName(undefined)}
        />
      )}
      {isCustomItemOpen && (
        <CustomItemSheet
          detail={detail}
          item={openItem}
          onSaved={showSavedItem}
          onClose={() => setIsCustomItemOpen(false)}
        />
      )}
      {isSummaryOpen && (
        <InspectionSummarySheet detail={detail} onClose={() => setIsSummaryOpen(false)} />
      )}
    </>
  );
}
