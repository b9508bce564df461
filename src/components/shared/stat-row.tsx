import { View } from "react-native";

import { Row } from "./row";
import { Text } from "./text";

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
}

export function StatRow({ stats }: StatRowProps) {
  return (
    <Row wrap gap="md" align="flex-start" justify="space-between">
      {stats.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`}>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}
