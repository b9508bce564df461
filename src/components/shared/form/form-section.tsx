import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { spacing } from "@/theme/metrics";

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

export function FormSection({ title, children }: FormSectionProps) {
  return (
    <View style={styles.section}>
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  fields: { gap: spacing.lg },
});
