import { View } from "react-native";

import type { TextColor } from "@/theme/colors";

import { SplitRow } from "./split-row";
import { Text } from "./text";

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  /** For a total. */
  emphasized?: boolean;
}

export function KeyValueRow({ label, value, valueColor, emphasized = false }: KeyValueRowProps) {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`}>
      <SplitRow
        wrap
        trailing={
          <Text variant={emphasized ? "title" : "body"} color={valueColor} align="right" tabular>
            {value}
          </Text>
        }
      >
        <Text variant={emphasized ? "title" : "caption"} color={emphasized ? "text" : "muted"}>
          {label}
        </Text>
      </SplitRow>
    </View>
  );
}
