/** Converts a ratio to a whole percentage from 0 to 100. NaN, as from 0 / 0, gives 0. */
export function toProgressPercent(progress: number): number {
  if (Number.isNaN(progress)) return 0;
  return Math.round(Math.min(1, Math.max(0, progress)) * 100);
}
