import type { PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

/** The status bar and home indicator of a 390 x 844 phone. */
export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function StandInSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
