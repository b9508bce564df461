import { existsSync } from "node:fs";
import path from "node:path";

import { type Browser, chromium } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // Skia needs WebGL, which SwiftShader supplies without a GPU.
  const args = ["--disable-gpu", "--enable-unsafe-swiftshader"];
  return chromium.launch({ executablePath: findChromium(), args });
}
