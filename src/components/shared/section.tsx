import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

import { Row } from "./row";
import { Text } from "./text";
import { TextAction, type LabeledAction } from "./text-action";

interface SectionProps {
  title: string;
  action?: LabeledAction;
  /** Omit it to use the label alone, as a list's header. */
  children?: ReactNode;
}

const LABEL_GAP = 6;

export function Section({ title, action, children }: SectionProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.section, !children && styles.labelOnly]}>
      <Row wrap={isLargeText} justify="space-between" style={styles.header}>
        <Text accessibilityRole="header" variant="sectionLabel" color="muted">
          {title}
        </Text>
        {action && <TextAction {...action} />}
      </Row>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: LABEL_GAP, marginTop: spacing.xs },
  labelOnly: { marginBottom: LABEL_GAP - layout.cardGap },
  // zIndex keeps the action's hit slop above the first card.
  header: { zIndex: 1, minHeight: 20, rowGap: 0, paddingHorizontal: 2 },
  content: { gap: layout.cardGap },
});
