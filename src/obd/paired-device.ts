import type { BluetoothDevice } from "@/adapters/bluetooth/bluetooth-adapter";
import type { SecureStoreAdapter } from "@/adapters/secure-store/secure-store-adapter";

// A device id is valid on one phone only, so the pairing is not a synced setting.
export const PAIRED_DEVICE_KEY = "pairedObdDevice";

export async function loadPairedDevice(
  store: SecureStoreAdapter,
): Promise<BluetoothDevice | undefined> {
  const json = await store.getItem(PAIRED_DEVICE_KEY);
  return json ? JSON.parse(json) : undefined;
}

export function savePairedDevice(
  store: SecureStoreAdapter,
  { id, name }: BluetoothDevice,
): Promise<void> {
  return store.setItem(PAIRED_DEVICE_KEY, JSON.stringify({ id, name }));
}

export function deletePairedDevice(store: SecureStoreAdapter): Promise<void> {
  return store.deleteItem(PAIRED_DEVICE_KEY);
}
