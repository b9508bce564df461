import { create } from "zustand";

interface SheetState {
  /** In opening order; the last one is on top. */
  openSheetIds: string[];
}

export const useSheetStore = create<SheetState>(() => ({ openSheetIds: [] }));

/** Records a sheet as open and returns the function that removes it. */
export function registerOpenSheet(sheetId: string): () => void {
  useSheetStore.setState((state) => ({ openSheetIds: [...state.openSheetIds, sheetId] }));
  return () =>
    useSheetStore.setState((state) => ({
      openSheetIds: state.openSheetIds.filter((id) => id !== sheetId),
    }));
}
