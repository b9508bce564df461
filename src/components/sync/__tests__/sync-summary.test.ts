import { summarizeSync } from "../sync-summary";

it("reports an idle phone with nothing to send as up to date", () => {
  const counts = { pending: 0, rejected: 0, conflictCount: 0, uploadCount: 0 };

  expect(summarizeSync({ phase: "idle" }, counts).title).toBe("Up to date");
});

it("reports an idle phone as not checked while its counts are unknown", () => {
  expect(summarizeSync({ phase: "idle" }, undefined).title).toBe("Not checked yet");
});
