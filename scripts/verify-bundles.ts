import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runScript } from "@dev/stack/run-script";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_MEGABYTES = 8;
const BYTES_PER_MEGABYTE = 1_000_000;
const RELEASE_ENTRY = "/index.ts";
const TOOLING_SOURCE_PATTERN = /^\/(bench|dev|scripts|test|src\/(.+\/)?__tests__)\//;

/** The Hermes compiler has no build for Linux on Arm, where minified JavaScript is measured. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  execFileSync(
    "npx",
    ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY, ...options],
    {
      env: { EXPO_PUBLIC_API_URL: "https://api.jackstand.example", ...process.env },
      stdio: "inherit",
    },
  );
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function verifySources(bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  // With another path format, TOOLING_SOURCE_PATTERN would match nothing.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The source map of ${bundlePath} must list ${RELEASE_ENTRY}`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} must not contain ${toolingSources.join(", ")}`);
  }
}

function verifySize(bundlePath: string): void {
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / BYTES_PER_MEGABYTE;
  console.log(`${bundlePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes >= MAX_BUNDLE_MEGABYTES) {
    throw new Error(`${bundlePath} must be smaller than ${MAX_BUNDLE_MEGABYTES} MB`);
  }
}

runScript(async () => {
  exportBundles();
  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    "metadata.json",
  );
  for (const platform of PLATFORMS) {
    verifySources(fileMetadata[platform].bundle);
    verifySize(fileMetadata[platform].bundle);
  }
});
