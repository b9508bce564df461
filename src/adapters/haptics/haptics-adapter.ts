export interface HapticsAdapter {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}
