import { StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { Card } from "@/components/shared/card";
import { Text } from "@/components/shared/text";
import type { DisplayValue } from "@/domain/sync/field-values";
import type { FieldDifference } from "@/domain/sync/version-comparison";
import { radius, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { useTheme } from "@/theme/use-theme";
import { formatCount, joinDetails } from "@/utils/text";

const VERSION_TONES = { Older: "info", Current: "neutral" } as const;

interface FieldDifferenceCardProps {
  difference: FieldDifference;
}

export function FieldDifferenceCard({ difference }: FieldDifferenceCardProps) {
  const { label, olderValues, currentValues, sharedItemCount } = difference;
  const isLargeText = useIsLargeText();
  const emptyText = sharedItemCount > 0 ? "Not included" : "Blank";

  return (
    <Card gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      <View style={[styles.versions, !isLargeText && styles.sideBySide]}>
        <VersionValues
          version="Older"
          fieldLabel={label}
          values={olderValues}
          emptyText={emptyText}
        />
        <VersionValues
          version="Current"
          fieldLabel={label}
          values={currentValues}
          emptyText={emptyText}
        />
      </View>
      {sharedItemCount > 0 && (
        <Text variant="caption" color="muted">
          Plus {formatCount(sharedItemCount, "item")} that both versions share.
        </Text>
      )}
    </Card>
  );
}

interface VersionValuesProps {
  version: keyof typeof VERSION_TONES;
  fieldLabel: string;
  values: DisplayValue[];
  emptyText: string;
}

function VersionValues({ version, fieldLabel, values, emptyText }: VersionValuesProps) {
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const tone = VERSION_TONES[version];
  const spokenText = joinDetails(values.flatMap(({ text, detail }) => [text, detail])) || emptyText;

  return (
    <View
      accessible
      accessibilityLabel={`${fieldLabel}, ${version.toLowerCase()}: ${spokenText}`}
      style={[styles.values, !isLargeText && styles.column, { backgroundColor: tones[tone].tint }]}
    >
      <Text variant="sectionLabel" tone={tone}>
        {version}
      </Text>
      {values.length === 0 && <Text color="muted">{emptyText}</Text>}
      {values.map(({ text, detail, remoteId }, index) => (
        <View key={index}>
          {remoteId ? (
            <MediaImage remoteId={remoteId} size="thumbnail" style={styles.picture} />
          ) : (
            <Text>{text}</Text>
          )}
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.sm },
  sideBySide: { flexDirection: "row" },
  column: { flex: 1 },
  values: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.input },
  picture: { width: "100%", aspectRatio: 1, borderRadius: radius.smallButton },
});
