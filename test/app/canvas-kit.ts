import { TextDecoder } from "node:util";

import initializeCanvasKit, { type CanvasKit } from "canvaskit-wasm/full";

import { splitIntoChunks } from "@/utils/collections";

const CHANNEL_COUNT = 4;

let canvasKit: CanvasKit;

/** Lets Skia draw off screen. It must finish before the test file first uses Skia. */
export async function loadCanvasKit(): Promise<void> {
  // CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
  Object.assign(globalThis, { TextDecoder });
  canvasKit = await initializeCanvasKit();
  Object.assign(globalThis, { CanvasKit: canvasKit });
}

/** Returns each pixel as `[red, green, blue, alpha]`, row by row. */
export function decodePngPixels(pngBase64: string): number[][] {
  const image = canvasKit.MakeImageFromEncoded(Uint8Array.from(Buffer.from(pngBase64, "base64")));
  const channels = image?.readPixels(0, 0, {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  if (!channels) throw new Error("pngBase64 is not a decodable image.");
  return splitIntoChunks([...channels], CHANNEL_COUNT);
}
