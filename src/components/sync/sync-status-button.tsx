import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/shared/icon-button";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { useSyncSummary } from "./use-sync-summary";

export function SyncStatusButton() {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { icon, title, needsReview } = useSyncSummary();

  return (
    <View>
      <IconButton
        icon={icon}
        accessibilityLabel={`Sync status: ${title}${needsReview ? ". Needs your attention" : ""}`}
        onPress={() => navigation.navigate("SyncSettings")}
      />
      {needsReview && <View style={[styles.dot, { backgroundColor: tones.danger.accent }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.xs,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
});
