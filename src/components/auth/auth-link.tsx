import { StyleSheet } from "react-native";

import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { layout } from "@/theme/metrics";

interface AuthLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

export function AuthLink({ prompt, label, onPress }: AuthLinkProps) {
  return (
    <Touchable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.link}
    >
      <Text color="muted" align="center">
        {prompt}{" "}
        <Text variant="bodyStrong" color="link">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: "center", minHeight: layout.touchTarget },
});
