import type { SessionManager } from "@/session/session-manager";
import {
  deleteStoredSession,
  saveStoredSession,
  type StoredSession,
} from "@/session/stored-session";
import type { StandIns } from "@dev/stand-ins/stand-ins";

import { resetOverlayStores } from "./overlay-stores";

export interface PreviewControls {
  standIns: StandIns;
  /** Remounts the app on `session`, or signed out, and resolves after its first sync. */
  restartApp(session?: StoredSession): Promise<void>;
}

declare global {
  /** Controls the preview from the browser's console and from Playwright. */
  var preview: PreviewControls;
}

export function createPreviewControls(
  standIns: StandIns,
  sessionManager: SessionManager,
): PreviewControls {
  return {
    standIns,
    async restartApp(session) {
      await sessionManager.closeSession();
      resetOverlayStores();
      standIns.network.setOnline(true);
      standIns.location.resetState();
      if (session) {
        await saveStoredSession(standIns.secureStore, session);
      } else {
        await deleteStoredSession(standIns.secureStore);
      }

      await sessionManager.restoreSession();
      const state = sessionManager.store.getState();
      if (state.status === "failed") {
        throw state.error;
      }
      if (state.status === "signedIn") {
        await state.syncScheduler.requestSync();
      }
    },
  };
}
