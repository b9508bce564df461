declare const CanvasKitInit: () => Promise<unknown>;

const SCRIPT_URL = "/canvaskit/canvaskit.js";

/**
 * Defines the `CanvasKit` global that Skia's browser build draws with. It uses a script element,
 * because importing Skia's own loader breaks the Android and iOS bundles of this entry.
 */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = SCRIPT_URL;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${SCRIPT_URL}.`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
