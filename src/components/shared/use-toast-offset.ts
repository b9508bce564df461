import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { setToastOffset } from "@/stores/toast-store";

/** Keeps toasts `bottomOffset` above the window's bottom edge while the calling screen is focused. */
export function useToastOffset(bottomOffset: number): void {
  // Read from context because start-up and crash screens render outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!navigation || navigation.isFocused()) setToastOffset(bottomOffset);
    return navigation?.addListener("focus", () => setToastOffset(bottomOffset));
  }, [navigation, bottomOffset]);
}
