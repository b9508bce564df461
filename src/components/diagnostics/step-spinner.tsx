import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/theme/use-theme";

/** Takes the space of a default Icon. */
export function StepSpinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.link} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { width: 24, height: 24 },
});
