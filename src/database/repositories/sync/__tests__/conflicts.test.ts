import { updateRecord } from "@/database/records";
import { buildClient } from "@test/builders/clients";
import { buildConflictResolution } from "@test/builders/conflicts";
import { buildJob, buildTask } from "@test/builders/jobs";
import { setUpConflictFixture } from "@test/fixtures/conflict-fixture";

import {
  countConflicts,
  keepReplacedVersions,
  listJobConflicts,
  listUnreviewedConflicts,
} from "../conflicts";

const { database, createClientConflict, createConflict } = setUpConflictFixture();

it("lists only the conflicts that belong to a job", async () => {
  const { current: job } = await createConflict("job", buildJob(), buildJob());
  await createConflict("task", buildTask({ jobId: job.id }), buildTask({ jobId: job.id }));
  await createClientConflict();

  const conflicts = await listJobConflicts(database.reader, job.id);

  expect(conflicts.map(({ olderVersion }) => olderVersion.entity).sort()).toEqual(["job", "task"]);
});

it("does not ask for a review of two devices' reviews", async () => {
  await createConflict("conflictResolution", buildConflictResolution(), buildConflictResolution());

  expect((await countConflicts(database.reader)).unreviewed).toBe(0);
});

describe("keepReplacedVersions", () => {
  it("keeps only the prior version of a record that is written twice", async () => {
    const { id, revision } = await database.createRecord("client", buildClient());

    await database.write((tx) =>
      keepReplacedVersions(tx, async () => {
        await updateRecord(tx, "client", id, { notes: "First" });
        await updateRecord(tx, "client", id, { notes: "Second" });
      }),
    );

    expect(await listUnreviewedConflicts(database.reader)).toMatchObject([{ id: revision }]);
  });
});
