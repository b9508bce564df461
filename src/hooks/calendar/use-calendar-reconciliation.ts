import { getTableName } from "drizzle-orm";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { visitTables } from "@/database/repositories/schedule/visits";
import { calendarMirror } from "@/database/schema/calendar-mirror";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useToday } from "@/hooks/time/use-today";
import { useActiveSession } from "@/session/session-provider";
import { setMirrorProblem } from "@/stores/calendar-mirror-store";
import { reconcileCalendar } from "@/sync/calendar-mirror";

/** Commits that follow each other within this time, as the pages of a pull do, share one run. */
const DEBOUNCE_MS = 300;

const TABLE_NAMES = [...visitTables, calendarMirror].map((table) => getTableName(table));

/** Updates the device calendar at launch, after a change, at midnight, and on leaving or returning. */
export function useCalendarReconciliation(): void {
  const adapters = useAdapters();
  const { accountId, database } = useActiveSession();
  const today = useToday();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function updateCalendar() {
      reconcileCalendar({ accountId, adapters, database }, today)
        .then(setMirrorProblem)
        .catch(() => setMirrorProblem("failed"));
    }

    updateCalendar();
    const unsubscribe = database.subscribe((changedTableNames) => {
      if (!TABLE_NAMES.some((tableName) => changedTableNames.has(tableName))) return;
      clearTimeout(timeout);
      timeout = setTimeout(updateCalendar, DEBOUNCE_MS);
    });

    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [accountId, adapters, database, today, isInForeground]);
}
