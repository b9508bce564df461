import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";

import type { Page } from "@playwright/test";

import { launchChromium } from "@dev/browser/chromium";
import { openPreview, setOnline } from "@dev/browser/preview-page";
import { runScript } from "@dev/stack/run-script";
import {
  DEV_PORTS,
  getStackUrls,
  isStackRunning,
  type StackUrls,
  startTemporaryStack,
} from "@dev/stack/stack";

import type { Scenario } from "./scenario";
import { createScenarioSession } from "./scenario-session";

const THEMES = ["light", "dark"] as const;
const REGULAR_SIZE = { fileSuffix: "", viewport: { width: 390, height: 844 } };
const SMALL_SIZE = { fileSuffix: "-small", viewport: { width: 360, height: 640 } };
const STABILITY_INTERVAL_MS = 200;
const MAX_STABILITY_CHECK_COUNT = 25;

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: "string", default: "screenshots" },
    scale: { type: "string", default: "2" },
    small: { type: "boolean", default: false },
    "both-sizes": { type: "boolean", default: false },
    theme: { type: "string" },
    "font-scale": { type: "string" },
    height: { type: "string" },
  },
});
const themes = THEMES.filter((theme) => (options.theme ?? theme) === theme);
const initialSize = options.small ? SMALL_SIZE : REGULAR_SIZE;
const sizes = options["both-sizes"] ? [REGULAR_SIZE, SMALL_SIZE] : [initialSize];

async function loadScenarios(): Promise<Scenario[]> {
  const directory = path.resolve("dev/screenshots/scenarios");
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    readdirSync(directory).map((name) => import(pathToFileURL(path.join(directory, name)).href)),
  );
  const namePattern = new RegExp(namePatterns.join("|"));
  return modules.flatMap(({ scenarios }) => scenarios).filter(({ name }) => namePattern.test(name));
}

/** Waits until queries and animations stop changing the DOM. A running timer never does. */
async function waitForStableContent(page: Page): Promise<void> {
  let previousHtml = "";
  for (let checkCount = 0; checkCount < MAX_STABILITY_CHECK_COUNT; checkCount += 1) {
    const { html, isDatabaseBusy } = await page.evaluate(async () => {
      await document.fonts.ready;
      // Chromium delivers color scheme and layout events with the next frame.
      await new Promise(requestAnimationFrame);
      return { html: document.body.innerHTML, isDatabaseBusy: preview.isDatabaseBusy() };
    });
    if (html === previousHtml && !isDatabaseBusy) {
      return;
    }
    previousHtml = html;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
  }
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(options.output, `${name}.png`);
  await page.screenshot({ path: filePath });
  console.log(filePath);
}

async function captureScenario(page: Page, scenario: Scenario, serverUrl: string): Promise<void> {
  const session = await createScenarioSession(serverUrl, scenario.account ?? "demo");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.emulateMedia({ colorScheme: themes[0] });
  await page.setViewportSize(initialSize.viewport);
  await page.evaluate((storedSession) => preview.restartApp(storedSession), session);
  await setOnline(page, !scenario.offline);
  await scenario.prepare?.(page);
  const fontScale = Number(options["font-scale"] ?? scenario.fontScale ?? 1);
  await page.evaluate((value) => preview.setFontScale(value), fontScale);

  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    for (const { fileSuffix, viewport } of sizes) {
      await page.setViewportSize({
        ...viewport,
        height: Number(options.height ?? viewport.height),
      });
      await waitForStableContent(page);
      await saveScreenshot(page, `${scenario.name}-${theme}${fileSuffix}`);
    }
  }
}

function reportError(source: string, error: unknown): void {
  console.error(`${source}: ${String(error).slice(0, 800)}`);
  process.exitCode = 1;
}

async function captureScenarios(scenarios: Scenario[], stack: StackUrls): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await openPreview(browser, `${stack.previewUrl}/?storage=memory`, {
      deviceScaleFactor: Number(options.scale),
      onError: (message) => reportError("Page error", message),
    });
    for (const scenario of scenarios) {
      try {
        await captureScenario(page, scenario, stack.serverUrl);
      } catch (error) {
        reportError(`Scenario ${scenario.name} failed`, error);
        await saveScreenshot(page, `${scenario.name}-failed`);
      }
    }
  } finally {
    await browser.close();
  }
}

runScript(async () => {
  if (themes.length === 0) {
    throw new Error(`--theme must be "light" or "dark", got "${options.theme}"`);
  }
  const scenarios = await loadScenarios();
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches ${namePatterns.join(" or ")}`);
  }

  const devStack = getStackUrls(DEV_PORTS);
  const temporaryStack = (await isStackRunning(devStack)) ? undefined : await startTemporaryStack();
  try {
    await captureScenarios(scenarios, temporaryStack ?? devStack);
  } finally {
    await temporaryStack?.stop();
  }
});
