/** Each `android.permission.*` that a release build may declare, with its purpose. */
export const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: "Orders the day's stops from where you are.",
  ACCESS_FINE_LOCATION: "Measures the trips that you start.",
  ACCESS_NETWORK_STATE: "Starts a sync when the connection returns.",
  ACCESS_WIFI_STATE: "Tells whether Wi-Fi is connected.",
  BLUETOOTH: "Connects to an OBD2 adapter on Android 11 and earlier.",
  BLUETOOTH_ADMIN: "Finds an OBD2 adapter on Android 11 and earlier.",
  BLUETOOTH_CONNECT: "Connects to an OBD2 adapter.",
  BLUETOOTH_SCAN: "Finds an OBD2 adapter.",
  CAMERA: "Scans VIN barcodes, and photographs work and receipts.",
  FOREGROUND_SERVICE: "Keeps a trip recording while another app is in front.",
  FOREGROUND_SERVICE_LOCATION: "Keeps a trip recording on Android 14 and later.",
  INTERNET: "Syncs with the server and loads the map.",
  POST_NOTIFICATIONS: "Tells you when a vehicle is due for service.",
  READ_CALENDAR: "Finds the visits that are already in the Jackstand calendar.",
  READ_CONTACTS: "Fills in a client from the contact that you choose.",
  RECEIVE_BOOT_COMPLETED: "Schedules service reminders again after a restart.",
  VIBRATE: "Confirms a save or a scan with a short vibration.",
  WRITE_CALENDAR: "Adds visits to the Jackstand calendar.",
  WRITE_EXTERNAL_STORAGE: "Lets the camera open on Android 9 and earlier.",
};

/** The sentences, which iOS shows in its prompts, are in app.config.ts. */
export const IOS_USAGE_DESCRIPTION_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

export const IOS_BACKGROUND_MODES = ["location"];
