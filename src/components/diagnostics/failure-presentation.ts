import { Platform } from "react-native";

import type { IconName } from "@/components/shared/icon";
import type { ScanFailure } from "@/obd/scan-state";

interface FailurePresentation {
  icon: IconName;
  title: string;
  message: string;
  /** Offered in addition to a retry and manual entry. */
  extraAction?: "openSettings" | "changeDevice" | "clearCodes";
}

export const FAILURE_PRESENTATIONS: Record<ScanFailure, FailurePresentation> = {
  bluetoothOff: {
    icon: "bluetooth-disabled",
    title: "Bluetooth is off",
    message: "Turn it on, then scan again.",
  },
  bluetoothUnsupported: {
    icon: "bluetooth-disabled",
    title: "No Bluetooth LE on this phone",
    message: "Read the codes with a handheld scanner and enter them here.",
  },
  permissionDenied: {
    icon: "lock",
    title: "Bluetooth access is off",
    message:
      Platform.OS === "android"
        ? "Allow Nearby devices in Settings, or Location on an older phone, then scan again."
        : "Let Jackstand use Bluetooth in Settings, then scan again.",
    extraAction: "openSettings",
  },
  locationOff: {
    icon: "location-off",
    title: "Location is off",
    message:
      "This phone finds Bluetooth adapters only with Location on. Turn it on and scan again.",
  },
  noAdapter: {
    icon: "bluetooth-searching",
    title: "No adapter found",
    message:
      "Push it fully into the port and check that its light is on. It must be a Bluetooth LE (4.0) adapter: Bluetooth Classic and Wi-Fi ones don't show up.",
  },
  connectionFailed: {
    icon: "bluetooth-searching",
    title: "Can't reach the adapter",
    message: "Check that it's plugged in and lit, and close any other app that uses it.",
    extraAction: "changeDevice",
  },
  incompatibleDevice: {
    icon: "device-unknown",
    title: "That device won't work",
    message: "Choose an ELM327 adapter for Bluetooth LE. Its name often has OBD or Link in it.",
    extraAction: "changeDevice",
  },
  ignitionOff: {
    icon: "vpn-key",
    title: "The vehicle isn't answering",
    message: "Turn the ignition on so that the dash lights up, then scan again.",
    extraAction: "changeDevice",
  },
  disconnected: {
    icon: "link-off",
    title: "The connection dropped",
    message: "The scan didn't finish. Push the adapter in firmly, stay close and scan again.",
  },
  timeout: {
    icon: "hourglass-empty",
    title: "The adapter stopped answering",
    message: "Unplug it for five seconds, plug it back in and scan again.",
    extraAction: "changeDevice",
  },
  readFailed: {
    icon: "error-outline",
    title: "Couldn't read the codes",
    message:
      "The answer was garbled, so the vehicle may still have codes. Reseat the adapter and scan again.",
    extraAction: "changeDevice",
  },
  vehicleChanged: {
    icon: "directions-car",
    title: "That's a different vehicle",
    message:
      "The adapter has moved since the scan, so nothing was cleared. Plug it back in and scan again.",
  },
  clearRefused: {
    icon: "block",
    title: "The codes weren't cleared",
    message: "The vehicle refused. Stop the engine, leave the ignition on and clear them again.",
    extraAction: "clearCodes",
  },
};
