import { create } from "zustand";

import type { MirrorProblem } from "@/sync/calendar-mirror";

interface CalendarMirrorState {
  /** What prevented the latest update of the device calendar. */
  problem?: MirrorProblem;
}

export const useCalendarMirrorStore = create<CalendarMirrorState>(() => ({}));

export function setMirrorProblem(problem: MirrorProblem | undefined): void {
  useCalendarMirrorStore.setState({ problem });
}
