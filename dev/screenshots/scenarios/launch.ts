import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "launch-error",
    account: "signedOut",
    prepare: (page) =>
      page.evaluate(async () => {
        const { secureStore } = preview.standIns;
        const { getItem } = secureStore;
        secureStore.getItem = () => Promise.reject(new Error("Secure store is unavailable"));
        await Promise.allSettled([preview.restartApp()]);
        secureStore.getItem = getItem;
      }),
  },
];
