// All values are in density-independent pixels.

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radius = {
  card: 12,
  button: 12,
  input: 10,
  smallButton: 8,
  tag: 6,
  sheet: 20,
  pill: 999,
} as const;

export const layout = {
  gutter: 16,
  cardGap: 10,
  cardPadding: 14,
  stripeWidth: 4,
  touchTarget: 48,
  buttonHeight: 52,
  floatingButtonSize: 56,
} as const;

/** The `hitSlop` that extends a control of the given height to a full touch target. */
export function getVerticalHitSlop(height: number): { top: number; bottom: number } {
  const extension = Math.max(0, (layout.touchTarget - height) / 2);
  return { top: extension, bottom: extension };
}
