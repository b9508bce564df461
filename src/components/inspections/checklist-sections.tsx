import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import type { LabeledAction } from "@/components/shared/text-action";
import {
  countRatedItems,
  type InspectionItemDetail,
  type InspectionKey,
} from "@/domain/inspections/inspections";
import { useRateSectionGood } from "@/hooks/inspections/use-inspection-mutations";
import { groupBy } from "@/utils/collections";

import { InspectionItemRow } from "./inspection-item-row";

interface ChecklistSectionsProps {
  inspectionKey: InspectionKey;
  items: readonly InspectionItemDetail[];
  onOpenItem: (itemName: string) => void;
}

export function ChecklistSections({ inspectionKey, items, onOpenItem }: ChecklistSectionsProps) {
  const rateSectionGood = useRateSectionGood(inspectionKey);
  const itemsBySection = groupBy(items, ({ section }) => section);

  function getSectionAction(
    section: string,
    sectionItems: InspectionItemDetail[],
  ): LabeledAction | undefined {
    const ratedCount = countRatedItems(sectionItems);
    if (ratedCount === sectionItems.length) return undefined;
    const label = ratedCount === 0 ? "All good" : "Rest are good";
    return {
      label,
      accessibilityLabel: `${section}: ${label}`,
      onPress: () => rateSectionGood.mutate(section),
    };
  }

  return Array.from(itemsBySection, ([section, sectionItems]) => (
    <Section key={section} title={section} action={getSectionAction(section, sectionItems)}>
      <ListGroup>
        {sectionItems.map((item) => (
          <InspectionItemRow
            key={item.name}
            inspectionKey={inspectionKey}
            item={item}
            onOpen={onOpenItem}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
