import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: "../../test-results",
  reporter: "list",
  // The first test also waits for Metro's first build.
  timeout: 720_000,
  // Each worker starts a server and a Metro of its own.
  workers: 1,
  use: { screenshot: "only-on-failure" },
});
