import { toInstant } from "@/domain/dates";

/** Sets the clock to `time` on 2027-01-08. Timeouts and animation frames run in real time. */
export function setClock(time: string): void {
  jest.useFakeTimers({
    now: new Date(toInstant("2027-01-08", time)),
    doNotFake: [
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "cancelAnimationFrame",
      "setImmediate",
      "clearImmediate",
      "setInterval",
      "clearInterval",
      "setTimeout",
      "clearTimeout",
    ],
  });
}
