import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { runScript } from "@dev/stack/run-script";

import {
  ANDROID_PERMISSIONS,
  IOS_BACKGROUND_MODES,
  IOS_USAGE_DESCRIPTION_KEYS,
} from "./expected-permissions";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface IosConfig {
  infoPlist: { UIBackgroundModes?: string[]; [key: string]: unknown };
  entitlements: Record<string, unknown>;
}

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: IosConfig;
}

/** expo-dev-client adds this key, and a build phase that removes it from a release. */
const DEVELOPMENT_KEY = "NSLocalNetworkUsageDescription";
/** A library's default text starts with "Allow $(PRODUCT_NAME)". */
const USAGE_SENTENCE_PATTERN = /^Jackstand .+\.$/;

function introspectConfig(): NativeConfig {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"]);
  return JSON.parse(output.toString())._internal.modResults;
}

/** The manifests that Gradle merges into the app's, except those of Maven dependencies. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  return Promise.all(
    Object.keys(packages)
      .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const names = new Set(declarations.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of declarations) {
    if (attributes["tools:node"] === "remove") names.delete(attributes["android:name"]);
  }
  return [...names].map((name) => name.replace(/^android\.permission\./, ""));
}

function listDifferences(label: string, actualNames: string[], expectedNames: string[]): string[] {
  const unexpectedNames = actualNames.filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `Unexpected ${label}: ${name}`),
    ...missingNames.map((name) => `Missing ${label}: ${name}`),
  ];
}

function listIosErrors({ infoPlist, entitlements }: IosConfig): string[] {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_KEY,
  );
  return [
    ...listDifferences("Info.plist key", usageKeys, IOS_USAGE_DESCRIPTION_KEYS),
    ...listDifferences("background mode", infoPlist.UIBackgroundModes ?? [], IOS_BACKGROUND_MODES),
    ...listDifferences("entitlement", Object.keys(entitlements), []),
    ...usageKeys
      .filter((key) => !USAGE_SENTENCE_PATTERN.test(String(infoPlist[key])))
      .map((key) => `${key} must match ${USAGE_SENTENCE_PATTERN}, got "${infoPlist[key]}"`),
  ];
}

runScript(async () => {
  const { android, ios } = introspectConfig();
  const androidPermissions = mergePermissions([
    android.manifest,
    ...(await readLibraryManifests()),
  ]);
  const errors = [
    ...listDifferences("Android permission", androidPermissions, Object.keys(ANDROID_PERMISSIONS)),
    ...listIosErrors(ios),
  ];

  if (errors.length > 0) {
    throw new Error(
      ["app.config.ts does not match scripts/expected-permissions.ts.", ...errors].join("\n"),
    );
  }
});
