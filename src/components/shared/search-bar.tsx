import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { StyleSheet, TextInput, View } from "react-native";

import { layout, radius, spacing } from "@/theme/metrics";
import { getMaxFontScale, typography } from "@/theme/typography";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { useTheme } from "@/theme/use-theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { useIsInsideSheet } from "./sheet";

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Replaced by "Search" with large text, which would clip it. */
  placeholder: string;
  accessibilityLabel: string;
  autoFocus?: boolean;
  /** For a search that runs on the return key instead of on each keystroke. */
  onSubmitEditing?: () => void;
}

export function SearchBar({ value, onChangeText, placeholder, ...inputProps }: SearchBarProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const Input = useIsInsideSheet() ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={22} color="muted" />
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={getMaxFontScale("input")}
        onChangeText={onChangeText}
        placeholder={isLargeText ? "Search" : placeholder}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        value={value}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="cancel"
          color="muted"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.input,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
