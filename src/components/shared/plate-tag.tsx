import { StyleSheet, View } from "react-native";

import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Text } from "./text";

interface PlateTagProps {
  plate: string;
}

export function PlateTag({ plate }: PlateTagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.fill, borderColor: colors.border }]}>
      <Text variant="sectionLabel" color="label" numberOfLines={1}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: "100%", paddingHorizontal: 6, borderWidth: 1, borderRadius: radius.tag },
});
