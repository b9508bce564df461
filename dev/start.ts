import { DEMO_CREDENTIALS, seedAccount } from "./demo/demo-account";
import { buildDemoBusiness } from "./demo/demo-business";
import { DATABASE_URL } from "./stack/postgres";
import { runScript } from "./stack/run-script";
import { DEV_PORTS, startStack } from "./stack/stack";

runScript(async () => {
  const stack = await startStack(DATABASE_URL, DEV_PORTS);
  try {
    await seedAccount(stack.serverUrl, DEMO_CREDENTIALS, buildDemoBusiness());
  } catch (error) {
    await stack.stop();
    throw error;
  }

  console.log(`
Jackstand is running. Press Ctrl+C to stop it.

  App preview     ${stack.previewUrl}
  Second device   ${stack.previewUrl}/?storage=memory
  Server          ${stack.serverUrl}
  Fake Stripe     ${stack.fakeStripeUrl}
  Mail catcher    prints each e-mail here, such as a password reset code
  Test login      ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
`);
});
