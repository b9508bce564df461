import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { getMirrorState, setMirrorEnabled } from "@/database/repositories/schedule/calendar-mirror";
import { calendarMirror } from "@/database/schema/calendar-mirror";
import { useDatabase } from "@/hooks/database/database-provider";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useIsMirrorEnabled(): boolean {
  const { data: state } = useLocalQuery({
    queryKey: ["calendarMirror"],
    tables: [calendarMirror],
    queryFn: getMirrorState,
  });
  return state === "enabled";
}

/** Enabling asks for the calendar permission first, and changes nothing if it is denied. */
export function useSetMirrorEnabled(): UseMutationResult<"saved" | "denied", Error, boolean> {
  const { calendar } = useAdapters();
  const database = useDatabase();
  return useMutation({
    mutationFn: async (isEnabled: boolean) => {
      if (isEnabled && !(await calendar.requestPermission())) return "denied";
      await database.write((tx) => setMirrorEnabled(tx, isEnabled));
      return "saved";
    },
    onError: (error) => showWriteError(error),
  });
}
