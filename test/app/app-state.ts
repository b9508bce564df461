import { AppState, type AppStateStatus } from "react-native";

/** Notifies every listener that was added since the mock was last cleared. */
export function setAppState(appState: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener(appState);
  }
}

export function clearAppStateListeners(): void {
  jest.mocked(AppState.addEventListener).mockClear();
}
