import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/metrics";

const ButtonRowContext = createContext(false);

export function useIsInsideButtonRow(): boolean {
  return useContext(ButtonRowContext);
}

interface ButtonRowProps {
  children: ReactNode;
}

/** Shares the width between buttons, and wraps those whose labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <ButtonRowContext value>
      <View style={styles.row}>{children}</View>
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: layout.cardGap },
});
