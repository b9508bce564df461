import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import type { ReceivedMail } from "@dev/stack/mail-catcher";

import { type RunningBackend, startRealServer } from "./real-server";

/** Defines the same tests against the fake backend and the real server, so the two cannot drift. */
export function describeBackends(
  defineTests: (getUrl: () => string, getSentMail: () => ReceivedMail[]) => void,
): void {
  describe.each([
    ["fake backend", startFakeBackend],
    ["real server", startRealServer],
  ])("%s", (_name, startBackend) => {
    let backend: RunningBackend;
    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend.close());

    defineTests(
      () => backend.url,
      () => backend.sentMail,
    );
  });
}
