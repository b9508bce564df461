function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** The GATT services through which ELM327 adapters expose their serial port. */
export const SERIAL_SERVICE_UUIDS = [
  expandUuid("fff0"),
  expandUuid("ffe0"),
  expandUuid("18f0"),
  "e7810a71-73ae-499d-8c15-faa9aef0c3f2",
];

const ADAPTER_NAME_PATTERN =
  /obd|\belm|v-?link|vgate|veepeak|viecar|\bicar|konnwei|carista|lelink/i;

/** Many adapters advertise no service, so the name counts too. */
export function isRecognizedAdapter(name: string, serviceUuids: readonly string[]): boolean {
  return (
    ADAPTER_NAME_PATTERN.test(name) ||
    serviceUuids.some((uuid) => SERIAL_SERVICE_UUIDS.includes(uuid))
  );
}
