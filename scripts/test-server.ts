import { spawnSync } from "node:child_process";

import { createDatabaseIfMissing, DATABASE_URL } from "@dev/stack/postgres";
import { runScript } from "@dev/stack/run-script";

runScript(async () => {
  // `#[sqlx::test]` creates a database per test, but requires the one in DATABASE_URL to exist.
  await createDatabaseIfMissing(DATABASE_URL);

  const { error, status } = spawnSync(
    "cargo",
    ["test", "--manifest-path", "server/Cargo.toml", ...process.argv.slice(2)],
    { env: { ...process.env, DATABASE_URL }, stdio: "inherit" },
  );
  if (error) {
    throw new Error(`Cannot run cargo (${error.message}). Install Rust from https://rustup.rs.`);
  }
  process.exitCode = status ?? 1;
});
