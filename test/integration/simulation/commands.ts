import fc from "fast-check";

export const DEVICE_COUNT = 3;
/** Few records, so that devices often change the same one. */
const RECORD_COUNT = 3;

/** What happens to a request. A `delayed` one fails for its sender and reaches the server later. */
export type NetworkFault = "none" | "requestDropped" | "responseDropped" | "repeated" | "delayed";

export type DeviceCommand = { deviceIndex: number } & (
  | { type: "edit" | "delete"; recordIndex: number; elapsedMs: number }
  | { type: "advanceSync"; faults: NetworkFault[]; isNewestFirst: boolean }
  | { type: "setClock"; offsetDays: number }
  | { type: "completeSync" | "kill" | "backUpPhone" | "restorePhone" }
);

export type Command =
  DeviceCommand | { type: "deliverDelayedRequest" | "backUpServer" | "restoreServer" };

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const fault = fc.oneof(
  { weight: 3, arbitrary: fc.constant("none") },
  {
    weight: 1,
    arbitrary: fc.constantFrom("requestDropped", "responseDropped", "repeated", "delayed"),
  },
);

const writeCommand = fc.record({
  type: fc.constantFrom("edit", "edit", "delete"),
  deviceIndex,
  recordIndex: fc.nat(RECORD_COUNT - 1),
  // Writes 0 ms apart tie on updatedAt.
  elapsedMs: fc.constantFrom(1000, 0),
});

const advanceSyncCommand = fc.record({
  type: fc.constant("advanceSync"),
  deviceIndex,
  faults: fc.array(fault, { minLength: 1, maxLength: 4 }),
  isNewestFirst: fc.boolean(),
});

const completeSyncCommand = fc.record({ type: fc.constant("completeSync"), deviceIndex });

const clockCommand = fc.record({
  type: fc.constant("setClock"),
  deviceIndex,
  offsetDays: fc.constantFrom(0, -1, 1),
});

const phoneCommand = fc.record({
  type: fc.constantFrom("kill", "backUpPhone", "restorePhone"),
  deviceIndex,
});

const serverCommand = fc.record({
  type: fc.constantFrom("deliverDelayedRequest", "backUpServer", "restoreServer"),
});

export const commandSequence: fc.Arbitrary<Command[]> = fc.array(
  fc.oneof(
    { weight: 7, arbitrary: writeCommand },
    { weight: 7, arbitrary: advanceSyncCommand },
    { weight: 2, arbitrary: completeSyncCommand },
    { weight: 1, arbitrary: clockCommand },
    { weight: 2, arbitrary: phoneCommand },
    { weight: 2, arbitrary: serverCommand },
  ),
  { maxLength: 60, size: "max" },
);
