import { StyleSheet, View } from "react-native";

import { FieldFrame } from "@/components/shared/form/field-frame";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { listPlaceholders, type Placeholder } from "@/domain/clients/message-templates";
import type { MessageKind } from "@/domain/entities";
import { getVerticalHitSlop, layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const CHIP_HEIGHT = 40;

const PLACEHOLDER_LABELS: Record<Placeholder, string> = {
  client: "Client name",
  business: "Business name",
  owner: "Your name",
  phone: "Your phone",
  number: "Number",
  total: "Total",
  balance: "Balance",
  date: "Due date",
  vehicle: "Vehicle",
  job: "Job title",
  service: "Service",
  link: "Payment link",
};

interface PlaceholderChipsProps {
  kind: MessageKind;
  onSelect: (placeholder: Placeholder) => void;
}

export function PlaceholderChips({ kind, onSelect }: PlaceholderChipsProps) {
  const { tones } = useTheme();
  const labels =
    kind === "quote" ? { ...PLACEHOLDER_LABELS, date: "Expiry date" } : PLACEHOLDER_LABELS;

  return (
    <FieldFrame label="Tap to insert a detail">
      <View style={styles.chips}>
        {listPlaceholders(kind).map((placeholder) => (
          <Touchable
            key={placeholder}
            accessibilityLabel={`Insert ${labels[placeholder].toLowerCase()}`}
            hitSlop={getVerticalHitSlop(CHIP_HEIGHT)}
            onPress={() => onSelect(placeholder)}
            style={[styles.chip, { backgroundColor: tones.info.tint }]}
          >
            <Text variant="control" tone="info">
              {labels[placeholder]}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    minWidth: layout.touchTarget,
    minHeight: CHIP_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.smallButton,
  },
});
