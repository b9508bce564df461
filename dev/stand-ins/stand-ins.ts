import type { Adapters } from "@/adapters/adapters";

import { createStandInBarcodeScanner } from "./stand-in-barcode-scanner";
import { createStandInBluetooth } from "./stand-in-bluetooth";
import { createStandInBrowser } from "./stand-in-browser";
import { createStandInCalendar } from "./stand-in-calendar";
import { createStandInContacts } from "./stand-in-contacts";
import { StandInDatePicker } from "./stand-in-date-picker";
import { createStandInDocumentPicker } from "./stand-in-document-picker";
import { createStandInFiles } from "./stand-in-files";
import { createStandInHaptics } from "./stand-in-haptics";
import { createStandInKeepAwake } from "./stand-in-keep-awake";
import { createStandInLinking } from "./stand-in-linking";
import { createStandInLocation } from "./stand-in-location";
import { StandInMapView } from "./stand-in-map-view";
import { createStandInMessaging } from "./stand-in-messaging";
import { createStandInNetwork } from "./stand-in-network";
import { createStandInNotifications } from "./stand-in-notifications";
import { createStandInPhotoPicker } from "./stand-in-photo-picker";
import { createStandInPrint } from "./stand-in-print";
import { StandInSafeAreaProvider } from "./stand-in-safe-area";
import { createStandInSecureStore } from "./stand-in-secure-store";
import { createStandInServer } from "./stand-in-server";
import { createStandInShare } from "./stand-in-share";

/** The adapters whose implementation differs between the preview and Jest. */
type RuntimeAdapters = Pick<Adapters, "createId" | "deleteDatabase" | "openDatabase" | "server">;

export type StandIns = ReturnType<typeof createStandIns>;

// The return type is inferred so that it includes each stand-in's controls.
export function createStandIns({
  createId,
  deleteDatabase,
  openDatabase,
  server,
}: RuntimeAdapters) {
  const files = createStandInFiles();
  const network = createStandInNetwork();
  return {
    barcodeScanner: createStandInBarcodeScanner(),
    bluetooth: createStandInBluetooth(),
    browser: createStandInBrowser(),
    calendar: createStandInCalendar(),
    contacts: createStandInContacts(),
    createId,
    DatePicker: StandInDatePicker,
    deleteDatabase,
    deviceName: "Preview phone",
    documentPicker: createStandInDocumentPicker(),
    files,
    haptics: createStandInHaptics(),
    keepAwake: createStandInKeepAwake(),
    linking: createStandInLinking(),
    location: createStandInLocation(network),
    MapView: StandInMapView,
    messaging: createStandInMessaging(),
    network,
    notifications: createStandInNotifications(),
    openDatabase,
    photoPicker: createStandInPhotoPicker(),
    print: createStandInPrint(files),
    SafeAreaProvider: StandInSafeAreaProvider,
    secureStore: createStandInSecureStore(),
    server: createStandInServer(server, network),
    share: createStandInShare(),
  } satisfies Adapters;
}
