import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/shared/column";
import { Logo } from "@/components/shared/logo";
import { Row } from "@/components/shared/row";
import { Screen } from "@/components/shared/screen";
import { Text } from "@/components/shared/text";
import { spacing } from "@/theme/metrics";
import { useIsShortWindow } from "@/theme/use-is-short-window";

interface AuthLayoutProps {
  headline: string;
  message?: string;
  navigationButton?: "back" | "close" | "none";
  /** Sits at the bottom edge and scrolls with the content, so the keyboard does not lift it. */
  bottomLink?: ReactNode;
  children: ReactNode;
}

/** The dark, branded page of the screens that come before the tabs. */
export function AuthLayout({
  headline,
  message,
  navigationButton = "none",
  bottomLink,
  children,
}: AuthLayoutProps) {
  const isCompact = useIsShortWindow();
  return (
    <Screen surface="header" navigationButton={navigationButton}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Row gap="md">
          <Logo size={isCompact ? 40 : 56} />
          <Text variant="heading">Jackstand</Text>
        </Row>
        <Column gap="sm">
          <Text variant="hero" accessibilityRole="header">
            {headline}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Column>
        {children}
      </View>
      {bottomLink}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  compactContent: { gap: spacing.md },
});
