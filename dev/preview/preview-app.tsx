import type { QueryClient } from "@tanstack/react-query";
import { Platform, TextInput } from "react-native";

import { App } from "@/app";
import type { SessionManager } from "@/session/session-manager";

import { PhoneFrame } from "./phone-frame";
import { createPreviewAdapters } from "./preview-adapters";
import { createPreviewControls } from "./preview-controls";
import { SessionObserver } from "./session-observer";

const isBrowser = Platform.OS === "web";
const adapters = createPreviewAdapters();

if (isBrowser) {
  // BottomSheetTextInput calls this function, which react-native-web has only under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

function exposeControls(sessionManager: SessionManager, queryClient: QueryClient): void {
  globalThis.preview = createPreviewControls(adapters, sessionManager, queryClient);
}

export function PreviewApp() {
  const app = (
    <App adapters={adapters}>
      <SessionObserver onMount={exposeControls} />
    </App>
  );
  return isBrowser ? <PhoneFrame>{app}</PhoneFrame> : app;
}
