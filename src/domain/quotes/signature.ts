export interface Point {
  x: number;
  y: number;
}

/** The points of one continuous touch, in dp. Never empty. */
export type Stroke = Point[];

interface SignatureLayout {
  width: number;
  height: number;
  /** In the image's pixel coordinates. */
  strokes: Stroke[];
}

/** A mark smaller than this, in dp, is an accidental touch. */
const MIN_SIGNATURE_SIZE = 20;

// In pixels: sharp when printed two inches wide, and small enough to sync inline.
const MAX_CONTENT_WIDTH = 480;
const MAX_CONTENT_HEIGHT = 160;
const IMAGE_PADDING = 6;

function getBounds(strokes: readonly Stroke[]): Point & { width: number; height: number } {
  const xValues = strokes.flat().map((point) => point.x);
  const yValues = strokes.flat().map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isSignatureDrawn(strokes: readonly Stroke[]): boolean {
  const { width, height } = getBounds(strokes);
  return Math.max(width, height) >= MIN_SIGNATURE_SIZE;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildStrokePath(stroke: Stroke): string {
  const curves = stroke.slice(1).map((point, index) => {
    const previous = stroke[index];
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    return `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(stroke[0])}${curves.join("")}L${formatPoint(stroke[stroke.length - 1])}`;
}

/** Returns SVG path data, smoothed through the midpoints. A one-point stroke draws a dot. */
export function buildSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(buildStrokePath).join("");
}

/** Crops the image to `strokes`, which must pass `isSignatureDrawn`, and scales them to fit it. */
export function calculateSignatureLayout(strokes: readonly Stroke[]): SignatureLayout {
  const bounds = getBounds(strokes);
  const scale = Math.min(MAX_CONTENT_WIDTH / bounds.width, MAX_CONTENT_HEIGHT / bounds.height);
  return {
    width: Math.round(bounds.width * scale) + 2 * IMAGE_PADDING,
    height: Math.round(bounds.height * scale) + 2 * IMAGE_PADDING,
    strokes: strokes.map((stroke) =>
      stroke.map(({ x, y }) => ({
        x: (x - bounds.x) * scale + IMAGE_PADDING,
        y: (y - bounds.y) * scale + IMAGE_PADDING,
      })),
    ),
  };
}
