import type { QueryClient } from "@tanstack/react-query";

import type { SessionManager } from "@/session/session-manager";
import {
  deleteStoredSession,
  saveStoredSession,
  type StoredSession,
} from "@/session/stored-session";
import type { StandIns } from "@dev/stand-ins/stand-ins";

import { type DatabaseFault, isDatabaseBusy, setDatabaseFault } from "./database-instrumentation";
import { setFontScale } from "./font-scale";
import { resetOverlayStores } from "./overlay-stores";

interface PreviewControls {
  standIns: StandIns;
  isDatabaseBusy(): boolean;
  /** Drops cached query results, so that the mounted screens load again. */
  resetQueries(): void;
  /** Remounts the app on `session`, or signed out, and resolves after its first sync. */
  restartApp(session?: StoredSession): Promise<void>;
  /** Applies to a tab opened with `?storage=memory`, until the next `restartApp`. */
  setDatabaseFault(fault: DatabaseFault | undefined): void;
  /** Applies until the next `restartApp`. */
  setFontScale(fontScale: number): void;
}

declare global {
  /** Controls the preview from the browser's console and from Playwright. */
  var preview: PreviewControls;
}

function resetStandIns(standIns: StandIns): void {
  standIns.barcodeScanner.setCameraState("ready");
  standIns.calendar.setPermitted(true);
  standIns.files.setStorageFull(false);
  standIns.location.resetState();
  standIns.messaging.setResult("sent");
  standIns.network.setOnline(true);
  standIns.notifications.setPermission("undetermined");
  standIns.photoPicker.setCameraDenied(false);
}

export function createPreviewControls(
  standIns: StandIns,
  sessionManager: SessionManager,
  queryClient: QueryClient,
): PreviewControls {
  return {
    standIns,
    isDatabaseBusy,
    setDatabaseFault,
    setFontScale,
    resetQueries() {
      // SetupGate unmounts the navigator while its query has no result.
      void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== "setupStatus" });
    },
    async restartApp(session) {
      setDatabaseFault(undefined);
      setFontScale(1);
      await sessionManager.closeSession();
      resetOverlayStores();
      resetStandIns(standIns);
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
