import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { Adapters } from "./adapters";
import { deviceBarcodeScanner } from "./barcode-scanner/device-barcode-scanner";
import { deviceBluetooth } from "./bluetooth/device-bluetooth";
import { deviceBrowser } from "./browser/device-browser";
import { deviceCalendar } from "./calendar/device-calendar";
import { deviceContacts } from "./contacts/device-contacts";
import { DeviceDatePicker } from "./date-picker/device-date-picker";
import { deviceDocumentPicker } from "./document-picker/device-document-picker";
import { deviceFiles } from "./files/device-files";
import { deviceHaptics } from "./haptics/device-haptics";
import { deviceKeepAwake } from "./keep-awake/device-keep-awake";
import { deviceLinking } from "./linking/device-linking";
import { deviceLocation } from "./location/device-location";
import { createDeviceMapView } from "./map-view/device-map-view";
import { deviceMessaging } from "./messaging/device-messaging";
import { createDeviceNetwork } from "./network/device-network";
import { createDeviceNotifications } from "./notifications/device-notifications";
import { devicePhotoPicker } from "./photo-picker/device-photo-picker";
import { devicePrint } from "./print/device-print";
import { deviceSecureStore } from "./secure-store/device-secure-store";
import { createDeviceServer } from "./server/device-server";
import { deviceShare } from "./share/device-share";
import { deleteDeviceDatabase, openDeviceDatabase } from "./sqlite/device-sqlite";

export function createDeviceAdapters(): Adapters {
  return {
    contacts: deviceContacts,
    createId: randomUUID,
    DatePicker: DeviceDatePicker,
    deleteDatabase: deleteDeviceDatabase,
    deviceName: Constants.deviceName ?? "Phone",
    haptics: deviceHaptics,
    linking: deviceLinking,
    messaging: deviceMessaging,
    network: createDeviceNetwork(),
    openDatabase: openDeviceDatabase,
    SafeAreaProvider,
    secureStore: deviceSecureStore,
    server: createDeviceServer(),
    print: devicePrint,
    share: deviceShare,
    files: deviceFiles,
    photoPicker: devicePhotoPicker,
    keepAwake: deviceKeepAwake,
    browser: deviceBrowser,
    location: deviceLocation,
    bluetooth: deviceBluetooth,
    barcodeScanner: deviceBarcodeScanner,
    MapView: createDeviceMapView(),
    notifications: createDeviceNotifications(),
    calendar: deviceCalendar,
    documentPicker: deviceDocumentPicker,
  };
}
