import { MINUTES_PER_HOUR } from "@/domain/dates";

export const HOUR_HEIGHT = 72;

/** Leaves each of seven day columns 45 dp on a 360 dp screen. */
export const HOUR_AXIS_WIDTH = 44;

/** The grid's cells have fixed sizes. A visit's sheet shows the same text at the full scale. */
export const GRID_MAX_FONT_SCALE = 1.2;

export function convertMinutesToHeight(minutes: number): number {
  return (minutes / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}
