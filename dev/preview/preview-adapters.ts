import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createDeviceNetwork } from "@/adapters/network/device-network";
import { deviceSecureStore } from "@/adapters/secure-store/device-secure-store";
import { createDeviceServer } from "@/adapters/server/device-server";
import {
  deleteDeviceDatabase,
  openDeviceDatabase,
  openExpoSqlite,
} from "@/adapters/sqlite/device-sqlite";
import { localStorageSecureStore } from "@dev/stand-ins/stand-in-secure-store";
import { createStandIns, type StandIns } from "@dev/stand-ins/stand-ins";

import { instrumentConnection } from "./database-instrumentation";

export function createPreviewAdapters(): StandIns {
  const standIns = createStandIns({
    createId: randomUUID,
    deleteDatabase: deleteDeviceDatabase,
    openDatabase: openDeviceDatabase,
    server: createDeviceServer(),
  });

  if (Platform.OS !== "web") {
    createDeviceNetwork().subscribe(standIns.network.setOnline);
    return { ...standIns, SafeAreaProvider, secureStore: deviceSecureStore };
  }

  window.addEventListener("online", () => standIns.network.setOnline(true));
  window.addEventListener("offline", () => standIns.network.setOnline(false));

  // A tab opened with ?storage=memory shares no state with other tabs, so it is a second device.
  if (new URLSearchParams(location.search).get("storage") === "memory") {
    return {
      ...standIns,
      deleteDatabase: async () => undefined,
      openDatabase: async () => instrumentConnection(await openExpoSqlite(":memory:")),
    };
  }
  return { ...standIns, secureStore: localStorageSecureStore };
}
