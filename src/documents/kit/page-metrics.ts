const PIXELS_PER_POINT = 96 / 72;

/** US Letter, in points. */
export const PAGE_POINTS = { width: 612, height: 792, margin: 42 } as const;

/** The area inside the margins, in CSS pixels. */
export const CONTENT_PIXELS = {
  width: Math.round((PAGE_POINTS.width - 2 * PAGE_POINTS.margin) * PIXELS_PER_POINT),
  height: Math.round((PAGE_POINTS.height - 2 * PAGE_POINTS.margin) * PIXELS_PER_POINT),
} as const;
