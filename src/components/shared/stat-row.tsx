import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { sumBy } from "@/utils/collections";

import { Row } from "./row";
import { Text } from "./text";

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
}

/** How many characters of `figure` text share one line on a screen 360 dp wide. */
const MAX_FIGURE_CHARACTER_COUNT = 30;

/** Figures side by side. With large text, each has its own line. */
export function StatRow({ stats }: StatRowProps) {
  const isLargeText = useIsLargeText();
  const characterCount = sumBy(stats, ({ value }) => value.length);
  const valueVariant = characterCount > MAX_FIGURE_CHARACTER_COUNT ? "captionStrong" : "figure";

  return (
    <Row wrap gap={isLargeText ? "xs" : "md"} align="flex-start" justify="space-between">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={isLargeText && styles.line}
        >
          <Text variant={valueVariant}>{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
  },
});
