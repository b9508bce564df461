import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { StackedBar } from "@/components/shared/stacked-bar";
import { Text } from "@/components/shared/text";
import type { InspectionItem, InspectionRating } from "@/domain/entities";
import {
  filterByRating,
  INSPECTION_RATINGS,
  RATING_BADGES,
} from "@/domain/inspections/inspections";
import type { TextColor } from "@/theme/colors";

import { RATING_ICONS } from "./inspection-presentation";

interface RatingSummaryProps {
  items: readonly InspectionItem[];
}

const ICON_COLORS: Record<InspectionRating, TextColor> = {
  good: "success",
  watch: "warning",
  needs_work: "danger",
};

/** The count of each rating. It is also the legend for the rating buttons' icons. */
export function RatingSummary({ items }: RatingSummaryProps) {
  const segments = INSPECTION_RATINGS.map((rating) => ({
    ...RATING_BADGES[rating],
    rating,
    value: filterByRating(items, rating).length,
  }));
  const uncheckedCount = filterByRating(items, undefined).length;

  return (
    <Column gap="sm">
      <StackedBar segments={[...segments, { value: uncheckedCount }]} />
      <Row wrap justify="space-between">
        {segments.map(({ rating, label, value }) => (
          <Row key={rating} gap="xs" accessible accessibilityLabel={`${label}: ${value}`}>
            <Icon name={RATING_ICONS[rating]} size={16} color={ICON_COLORS[rating]} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="captionStrong" tabular>
              {value}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
