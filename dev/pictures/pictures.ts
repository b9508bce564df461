import { type Color, renderPng } from "./png";

const { abs, atan2, cos, floor, hypot, max, min, PI, round, sin } = Math;

function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = min(1, max(0, fraction));
  const mixChannel = (index: number) => from[index] + (to[index] - from[index]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function scaleColor([red, green, blue]: Color, factor: number): Color {
  return [red * factor, green * factor, blue * factor];
}

/** Draws `color` over `background` where the signed `distance` is negative, with a smooth edge. */
function fillShape(background: Color, color: Color, distance: number): Color {
  return mixColors(background, color, 0.5 - distance * 200);
}

/** A repeatable pseudo-random number from 0 to 1. */
function getNoise(seed: number): number {
  return abs(sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Distance from the polar point to the nearest of `count` points spaced evenly on a circle. */
function getDistanceToPattern(
  radius: number,
  angle: number,
  circleRadius: number,
  count: number,
): number {
  const step = (2 * PI) / count;
  const offset = angle - round(angle / step) * step;
  return hypot(radius * cos(offset) - circleRadius, radius * sin(offset));
}

function shadeRotor(x: number, y: number, isWorn: boolean): Color {
  const radius = hypot(x, y);
  const angle = atan2(y, x);
  const light = 1 - 0.16 * (x + y);
  const grooves = (getNoise(floor(radius * 110)) - 0.5) * (isWorn ? 0.4 : 0.06);
  const sheen = 0.86 + 0.2 * cos(2 * angle - 1.4) + grooves;
  const steel: Color = isWorn ? [138, 122, 108] : [200, 205, 212];
  const hub: Color = isWorn ? [134, 76, 42] : [74, 78, 86];
  const caliper: Color = isWorn ? [84, 74, 68] : [176, 38, 36];
  const studDistance = getDistanceToPattern(radius, angle + 0.3, 0.27, 5);
  const caliperDistance = hypot(radius - 0.74, max(0, abs(angle + 0.35) - 0.42) * radius) - 0.2;

  let color = mixColors([14, 15, 18], [66, 66, 70], (radius - 0.8) * 0.9 + y * 0.2);
  color = fillShape(color, scaleColor(hub, light), radius - 0.86);
  color = fillShape(color, scaleColor(steel, sheen), radius - 0.83);
  color = fillShape(color, scaleColor(hub, 0.45), radius - 0.46);
  color = fillShape(color, scaleColor(hub, light ** 3), radius - 0.42);
  color = fillShape(color, [20, 20, 22], min(studDistance - 0.055, radius - 0.15));
  color = fillShape(color, scaleColor(steel, light), min(studDistance - 0.036, radius - 0.11));
  color = mixColors(color, [8, 8, 10], 0.7 - caliperDistance * 12);
  return fillShape(
    color,
    scaleColor(caliper, 0.7 + min(0.4, -caliperDistance * 6)),
    caliperDistance,
  );
}

function hasReceiptInk(x: number, y: number): boolean {
  const line = floor(y * 11);
  const isGlyph = y * 11 - line < 0.42 && getNoise(floor(x * 60) + line * 97) > 0.22;
  if (line === -11) return abs(x) < 0.34 && getNoise(floor(x * 30)) > 0.15;
  if (line === -9 || line === -8) return isGlyph && abs(x) < 0.3;
  if (line === -6 || line === 3) return y * 11 - line < 0.1 && abs(x) < 0.5;
  if (line === 8 || line === 9) return abs(x) < 0.38 && getNoise(floor(x * 80)) > 0.45;
  const isDescription = x > -0.5 && x < getNoise(line) * 0.35 - 0.2;
  return line > -6 && line < 7 && isGlyph && (isDescription || (x > 0.32 && x < 0.5));
}

function shadeReceipt(x: number, y: number): Color {
  const [paperX, paperY] = [x + y * 0.04, y - x * 0.04];
  const paperDistance = max(abs(paperX) - 0.6, abs(paperY) - 1.15);
  const bench = scaleColor([112, 84, 58], 0.92 + getNoise(floor(x * 40)) * 0.12);
  const paper: Color = hasReceiptInk(paperX, paperY) ? [64, 64, 72] : [246, 244, 236];
  return fillShape(mixColors(bench, [30, 22, 16], 0.5 - paperDistance * 8), paper, paperDistance);
}

/** A hexagonal nut. */
function shadeLogo(x: number, y: number): Color {
  const background: Color = [194, 65, 12];
  const hexagonDistance = max(abs(y), abs(x) * 0.866 + abs(y) * 0.5) - 0.58;
  return fillShape(background, [255, 255, 255], max(hexagonDistance, 0.3 - hypot(x, y)));
}

export const PICTURE_NAMES = [
  "wornRotor",
  "wornRotorCloseUp",
  "newRotor",
  "receipt",
  "logo",
] as const;

export type PictureName = (typeof PICTURE_NAMES)[number];

const RENDERERS = {
  wornRotor: () => renderPng(720, 540, (x, y) => shadeRotor(x, y, true)),
  wornRotorCloseUp: () => renderPng(720, 540, (x, y) => shadeRotor(0.4 + x / 2, y / 2 - 0.3, true)),
  newRotor: () => renderPng(720, 540, (x, y) => shadeRotor(x, y, false)),
  receipt: () => renderPng(480, 640, shadeReceipt),
  logo: () => renderPng(192, 192, shadeLogo),
};

const renderedPictures: Partial<Record<PictureName, Uint8Array<ArrayBuffer>>> = {};

/** Returns the bytes of a PNG file. */
export function getPicture(name: PictureName): Uint8Array<ArrayBuffer> {
  return (renderedPictures[name] ??= RENDERERS[name]());
}
