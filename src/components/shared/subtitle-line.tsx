import { StyleSheet, View } from "react-native";

import { PlateTag } from "./plate-tag";
import { Text } from "./text";

interface SubtitleLineProps {
  text?: string;
  plate?: string;
  numberOfLines?: number;
}

/** The muted line under a title, followed by a license plate. Renders nothing if both are empty. */
export function SubtitleLine({ text, plate, numberOfLines }: SubtitleLineProps) {
  if (!text && !plate) return null;
  return (
    <View style={styles.line}>
      {text ? (
        <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
          {text}
        </Text>
      ) : null}
      {plate ? <PlateTag plate={plate} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 2 },
});
