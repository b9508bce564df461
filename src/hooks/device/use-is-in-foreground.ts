import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** iOS's "inactive" state, as behind a system dialog, counts as the foreground. */
export function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== "background";
}
