import { randomUUID } from "node:crypto";

import { buildClient } from "@test/builders/clients";

import { createDemoRecord } from "../demo-record";
import { buildDemoVersions } from "../demo-versions";

const now = new Date("2027-01-08T17:00:00.000Z");
const client = createDemoRecord("client", "dana", buildClient({ name: "Dana Ruiz" }));
const renamedClient = createDemoRecord("client", "dana", buildClient({ name: "Dana Ruiz-Hall" }));
const [seededVersion] = buildDemoVersions([client], [], now);

describe("buildDemoVersions", () => {
  it("returns nothing for an account that is already seeded", () => {
    expect(buildDemoVersions([client], [seededVersion], now)).toEqual([]);
  });

  it("replaces a seeded record whose data changed with a descendant version", () => {
    expect(buildDemoVersions([renamedClient], [seededVersion], now)).toMatchObject([
      { ancestorRevisions: [seededVersion.revision], data: { name: "Dana Ruiz-Hall" } },
    ]);
  });

  it("skips a record that was edited in the app", () => {
    const editedVersion = { ...seededVersion, revision: randomUUID() };

    expect(buildDemoVersions([renamedClient], [editedVersion], now)).toEqual([]);
  });
});
