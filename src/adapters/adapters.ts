import type { BarcodeScannerAdapter } from "./barcode-scanner/barcode-scanner-adapter";
import type { BluetoothAdapter } from "./bluetooth/bluetooth-adapter";
import type { BrowserAdapter } from "./browser/browser-adapter";
import type { CalendarAdapter } from "./calendar/calendar-adapter";
import type { ContactsAdapter } from "./contacts/contacts-adapter";
import type { DatePickerAdapter } from "./date-picker/date-picker-adapter";
import type { DocumentPickerAdapter } from "./document-picker/document-picker-adapter";
import type { FilesAdapter } from "./files/files-adapter";
import type { HapticsAdapter } from "./haptics/haptics-adapter";
import type { KeepAwakeAdapter } from "./keep-awake/keep-awake-adapter";
import type { LinkingAdapter } from "./linking/linking-adapter";
import type { LocationAdapter } from "./location/location-adapter";
import type { MapViewAdapter } from "./map-view/map-view-adapter";
import type { MessagingAdapter } from "./messaging/messaging-adapter";
import type { NetworkAdapter } from "./network/network-adapter";
import type { NotificationsAdapter } from "./notifications/notifications-adapter";
import type { PhotoPickerAdapter } from "./photo-picker/photo-picker-adapter";
import type { PrintAdapter } from "./print/print-adapter";
import type { SafeAreaAdapter } from "./safe-area/safe-area-adapter";
import type { SecureStoreAdapter } from "./secure-store/secure-store-adapter";
import type { ServerAdapter } from "./server/server-adapter";
import type { ShareAdapter } from "./share/share-adapter";
import type { SqliteConnection } from "./sqlite/sqlite-adapter";

/**
 * Everything that the app needs from its host. A new capability takes one line here, one in
 * `createDeviceAdapters` and one in `createStandIns`.
 */
export interface Adapters {
  contacts: ContactsAdapter;
  /** Returns a random UUID. */
  createId: () => string;
  DatePicker: DatePickerAdapter;
  /** Removes the account's database file, which must be closed. */
  deleteDatabase: (accountId: string) => Promise<void>;
  /** Identifies this device in the account's session list. */
  deviceName: string;
  haptics: HapticsAdapter;
  linking: LinkingAdapter;
  messaging: MessagingAdapter;
  network: NetworkAdapter;
  openDatabase: (accountId: string) => Promise<SqliteConnection>;
  SafeAreaProvider: SafeAreaAdapter;
  secureStore: SecureStoreAdapter;
  server: ServerAdapter;
  print: PrintAdapter;
  share: ShareAdapter;
  files: FilesAdapter;
  photoPicker: PhotoPickerAdapter;
  keepAwake: KeepAwakeAdapter;
  browser: BrowserAdapter;
  location: LocationAdapter;
  bluetooth: BluetoothAdapter;
  barcodeScanner: BarcodeScannerAdapter;
  MapView: MapViewAdapter;
  notifications: NotificationsAdapter;
  calendar: CalendarAdapter;
  documentPicker: DocumentPickerAdapter;
}
