import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Icon } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { InspectionItem, InspectionRating } from "@/domain/entities";
import {
  INSPECTION_RATINGS,
  type InspectionKey,
  RATING_BADGES,
} from "@/domain/inspections/inspections";
import { useUpdateInspectionItem } from "@/hooks/inspections/use-inspection-mutations";
import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { RATING_ICONS } from "./inspection-presentation";

interface RatingButtonsProps {
  inspectionKey: InspectionKey;
  item: InspectionItem;
  /** Fills the width and names each rating under its icon. */
  labeled?: boolean;
}

const BUTTON_INSET = 3;

/** A press saves the rating immediately. Pressing the selected rating clears it. */
export function RatingButtons({ inspectionKey, item, labeled = false }: RatingButtonsProps) {
  const { haptics } = useAdapters();
  const { colors, tones } = useTheme();
  const updateItem = useUpdateInspectionItem(inspectionKey, item.name);

  function toggleRating(rating: InspectionRating) {
    haptics.notifySelection();
    updateItem.mutate({ rating: rating === item.rating ? undefined : rating });
  }

  return (
    <View accessibilityRole="radiogroup" style={styles.group}>
      {INSPECTION_RATINGS.map((rating) => {
        const { label, tone } = RATING_BADGES[rating];
        const isSelected = rating === item.rating;
        const contentTone = isSelected ? tone : undefined;
        const buttonColors = isSelected
          ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].accent }
          : { backgroundColor: colors.fill, borderColor: colors.fill };
        return (
          <Touchable
            key={rating}
            accessibilityRole="radio"
            accessibilityLabel={`${item.name}: ${label}`}
            aria-checked={isSelected}
            onPress={() => toggleRating(rating)}
            style={[styles.button, labeled && styles.labeledButton]}
          >
            <View style={[styles.face, buttonColors]}>
              <Icon name={RATING_ICONS[rating]} size={20} color="muted" tone={contentTone} />
              {labeled && (
                <Text variant="captionStrong" align="center" tone={contentTone}>
                  {label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", marginHorizontal: -BUTTON_INSET },
  button: { minWidth: layout.touchTarget, minHeight: layout.touchTarget, padding: BUTTON_INSET },
  labeledButton: { flex: 1 },
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
});
