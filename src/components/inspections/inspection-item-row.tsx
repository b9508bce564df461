import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import {
  formatMeasurement,
  type InspectionItemDetail,
  type InspectionKey,
  RATING_BADGES,
} from "@/domain/inspections/inspections";
import { layout, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { formatCount, joinDetails } from "@/utils/text";

import { RatingButtons } from "./rating-buttons";

interface InspectionItemRowProps {
  inspectionKey: InspectionKey;
  item: InspectionItemDetail;
  onOpen: (itemName: string) => void;
}

/** Names the detail that is most worth adding to an item that has none. */
function getDetailPrompt({
  rating,
  measurement,
  measurementUnit,
  notes,
  photos,
}: InspectionItemDetail): string | undefined {
  if (measurement || notes || photos.length > 0) return undefined;
  if (measurementUnit) return "Measure";
  return rating && rating !== "good" ? "Add note" : undefined;
}

/** Memoized, so that rating one item does not render the whole checklist again. */
export const InspectionItemRow = memo(function InspectionItemRow({
  inspectionKey,
  item,
  onOpen,
}: InspectionItemRowProps) {
  const isLargeText = useIsLargeText();
  const { name, rating, notes, photos } = item;
  const prompt = getDetailPrompt(item);
  const summary = joinDetails([
    rating ? RATING_BADGES[rating].label : "To check",
    formatMeasurement(item),
    photos.length > 0 && formatCount(photos.length, "photo"),
  ]);

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        accessibilityLabel={joinDetails([name, summary, notes])}
        accessibilityHint="Opens the item's notes and photos"
        feedback="highlight"
        onPress={() => onOpen(name)}
        style={[styles.details, !isLargeText && styles.grow]}
      >
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="muted">
          {prompt ? `${summary} · ` : summary}
          {prompt && (
            <Text variant="captionStrong" color="link">
              {prompt}
            </Text>
          )}
        </Text>
        {notes ? (
          <Text variant="caption" color="label" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
      </Touchable>
      <View style={[styles.ratings, isLargeText && styles.stackedRatings]}>
        <RatingButtons inspectionKey={inspectionKey} item={item} labeled={isLargeText} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grow: { flex: 1 },
  details: {
    paddingLeft: layout.cardPadding,
    paddingRight: spacing.sm,
    paddingVertical: layout.cardGap,
  },
  ratings: { paddingRight: layout.cardGap, paddingVertical: 6 },
  stackedRatings: { paddingLeft: layout.cardGap },
});
