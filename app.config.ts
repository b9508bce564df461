import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

import { version } from "./package.json";

const APPLICATION_ID = "app.jackstand.mobile";

// Libraries declare these by default. On iOS, `false` in a plugin's options removes a permission.
// scripts/expected-permissions.ts lists those that remain.
const UNUSED_ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_CONTACTS",
];

const CAMERA_PERMISSION =
  "Jackstand uses the camera to scan VIN barcodes and to photograph your work and your receipts.";

// A release build would crash at launch without the URL, and both systems block plain HTTP in one.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got ${apiUrl}`);
}

const config: ExpoConfig = {
  name: "Jackstand",
  slug: "jackstand",
  scheme: "jackstand",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: "#2563EB",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: "#2563EB",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    [
      "expo-calendar",
      {
        calendarPermission: "Jackstand keeps your booked visits in a calendar of its own.",
        remindersPermission: false,
      },
    ],
    ["expo-camera", { cameraPermission: CAMERA_PERMISSION, microphonePermission: false }],
    [
      "expo-contacts",
      { contactsPermission: "Jackstand fills in a client's details from the contact you choose." },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        photosPermission: "Jackstand adds the photos you choose to a job, an expense or your logo.",
      },
    ],
    [
      "expo-location",
      {
        // A trip starts in the foreground, so recording needs no "always" permission.
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission:
          "Jackstand uses your location to measure the trips you start and to order your stops.",
        // App Store Connect rejects a build without this key, as expo-location links CoreMotion.
        motionUsagePermission: "Jackstand does not read your motion or fitness activity.",
      },
    ],
    ["expo-notifications", { icon: "./assets/adaptive-icon.png", color: "#2563EB" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#111827",
        dark: { backgroundColor: "#030712" },
      },
    ],
    "expo-sqlite",
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Jackstand uses Bluetooth to read trouble codes through your OBD2 adapter.",
      },
    ],
  ],
};

/**
 * The Bluetooth plugin declares the location permissions again, capped at Android 11. Trips need
 * them on every version, so only expo-location's declarations are kept.
 */
function removeCappedLocationPermissions(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    delete manifestConfig.modResults.manifest["uses-permission-sdk-23"];
    return manifestConfig;
  });
}

/** expo-notifications adds the push entitlement, but every notification is local. */
function removePushEntitlement(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
}

/** expo-task-manager adds the "fetch" mode, but the only background task records a trip. */
function removeBackgroundFetchMode(baseConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(baseConfig, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
}

// Plugins that are applied here edit the native files after those in `config.plugins`.
export default removeBackgroundFetchMode(
  removePushEntitlement(removeCappedLocationPermissions(config)),
);
