import { getPicture, PICTURE_NAMES } from "@dev/pictures/pictures";
import { renderPng } from "@dev/pictures/png";

const STROKE_POINT_COUNT = 900;
const STROKE_RADIUS = 0.035;

/** A row of loops that shrink from left to right, as base64. */
export function renderSampleSignature(): string {
  const points = Array.from({ length: STROKE_POINT_COUNT }, (_, index) => {
    const progress = index / STROKE_POINT_COUNT;
    const angle = progress * 44;
    const y = Math.cos(angle) * (0.8 - 0.6 * progress) * (0.65 + 0.35 * Math.cos(progress * 11));
    return { x: 5 * progress - 2.6 + 0.3 * Math.sin(angle) - 0.3 * y, y };
  });
  const png = renderPng(330, 110, (x, y) =>
    points.some((point) => (point.x - x) ** 2 + (point.y - y) ** 2 < STROKE_RADIUS ** 2)
      ? [17, 24, 39]
      : [255, 255, 255],
  );
  return Buffer.from(png).toString("base64");
}

/** A media id that is not the name of a picture prints as a worn rotor. */
export async function readSampleImage(mediaId: string): Promise<string> {
  const picture = getPicture(PICTURE_NAMES.find((name) => name === mediaId) ?? "wornRotor");
  return `data:image/png;base64,${Buffer.from(picture).toString("base64")}`;
}
