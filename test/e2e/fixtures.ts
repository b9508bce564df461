import { test as baseTest, expect, type Page } from "@playwright/test";

import { launchChromium } from "@dev/browser/chromium";
import { openPreview } from "@dev/browser/preview-page";
import { type Stack, startTemporaryStack } from "@dev/stack/stack";

/** Includes the server's first build. */
const STACK_TIMEOUT_MS = 900_000;

interface TestFixtures {
  /** Opens the app on a new phone. An error on its page fails the test. */
  openPhone: () => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const stack = await startTemporaryStack();
      await provideFixture(stack);
      await stack.stop();
    },
    { scope: "worker", timeout: STACK_TIMEOUT_MS },
  ],

  openPhone: async ({ stack }, provideFixture) => {
    const browser = await launchChromium();
    const pageErrors: string[] = [];
    await provideFixture(() =>
      openPreview(browser, stack.previewUrl, { onError: (message) => pageErrors.push(message) }),
    );
    await browser.close();
    expect(pageErrors).toEqual([]);
  },
});
