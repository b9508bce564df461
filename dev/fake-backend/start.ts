import { runScript } from "@dev/stack/run-script";

import { startFakeBackend } from "./fake-backend";

runScript(async () => {
  const { url } = await startFakeBackend(Number(process.env.SERVER_PORT ?? 3000));
  console.log(`Fake backend listening on ${url}`);
});
