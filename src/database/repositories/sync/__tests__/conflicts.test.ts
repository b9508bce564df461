import type { Database } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  getRecord,
  saveRecord,
  updateRecord,
} from "@/database/records";
import { RuleError } from "@/domain/rule-error";
import { createConflictRecord, toSyncRecord } from "@/domain/sync/record-versions";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildConflictResolution } from "@test/builders/conflicts";
import { buildJob, buildTask } from "@test/builders/jobs";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { openTestDatabase } from "@test/storage/test-database";

import { findConflictDetail, reviewConflict, undoConflictReview } from "../conflict-review";
import {
  countConflicts,
  keepReplacedVersions,
  listJobConflicts,
  listUnreviewedConflicts,
  saveConflicts,
} from "../conflicts";
import { countUnsyncedRecords, markRecordRejected } from "../sync-queue";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addConflict(entity, olderData, currentData) {
  return database.write(async (tx) => {
    const older = toSyncRecord(entity, await createRecord(tx, entity, olderData));
    await saveConflicts(tx, [older]);
    const current = await saveRecord(tx, entity, older.id, currentData);
    return { conflictId: older.revision, older, current };
  });
}

function addClientConflict() {
  return addConflict("client", buildClient({ notes: "Older" }), buildClient({ notes: "Current" }));
}

function submitReview(conflictId, outcome) {
  return database.write((tx) => reviewConflict(tx, { conflictId, outcome }));
}

it("lists the conflicts of a job and of its tasks, and no others", async () => {
  const { current: job } = await addConflict("job", buildJob(), buildJob());
  await addConflict("task", buildTask({ jobId: job.id }), buildTask({ jobId: job.id }));
  await addClientConflict();

  const conflicts = await listJobConflicts(database.reader, job.id);

  expect(conflicts.map(({ olderVersion }) => olderVersion.entity).sort()).toEqual(["job", "task"]);
});

it("does not ask for a review of two devices' reviews", async () => {
  await addConflict("conflictResolution", buildConflictResolution(), buildConflictResolution());

  expect((await countConflicts(database.reader)).unreviewed).toBe(0);
});

it("names the records that a version refers to", async () => {
  const client = await database.write((tx) => createRecord(tx, "client", buildClient()));
  const { conflictId } = await addConflict("job", buildJob({ clientId: client.id }), buildJob());

  const detail = await findConflictDetail(database.reader, conflictId);

  expect(detail?.differences).toMatchObject([
    { label: "Client", olderValues: [{ text: "Dana Ruiz" }] },
  ]);
});

it("keeps the current version without writing it again", async () => {
  const { conflictId, current } = await addClientConflict();

  await submitReview(conflictId, "kept_current");

  expect(await getRecord(database.reader, "client", current.id)).toEqual(current);
  expect(await countConflicts(database.reader)).toEqual({ unreviewed: 0, reviewed: 1 });
});

it("restores the older version as a successor of the current one", async () => {
  const { conflictId, current } = await addClientConflict();

  await submitReview(conflictId, "restored_older");

  expect(await getRecord(database.reader, "client", current.id)).toMatchObject({
    ancestorRevisions: expect.arrayContaining([current.revision]),
    data: { notes: "Older" },
  });
});

it("restores an edit that lost to a deletion", async () => {
  const { conflictId, current } = await addClientConflict();
  await database.write((tx) => deleteRecord(tx, "client", current.id));

  await submitReview(conflictId, "restored_older");

  expect((await getRecord(database.reader, "client", current.id)).deletedAt).toBeNull();
});

it("keeps an invoice's number when the restored version had none", async () => {
  const { conflictId, current } = await addConflict(
    "invoice",
    buildInvoice({ number: undefined }),
    buildInvoice({ number: "INV-00007" }),
  );

  await submitReview(conflictId, "restored_older");

  expect((await getRecord(database.reader, "invoice", current.id)).data.number).toBe("INV-00007");
});

it("refuses to restore a version of an approved quote", async () => {
  const { conflictId, current } = await addConflict("quote", buildQuote(), buildQuote());
  await database.write((tx) =>
    createRecord(tx, "quoteApproval", buildQuoteApproval({ quoteId: current.id })),
  );

  await expect(submitReview(conflictId, "restored_older")).rejects.toThrow(RuleError);
});

it("undoes a restore", async () => {
  const { conflictId, current } = await addClientConflict();
  const previous = await submitReview(conflictId, "restored_older");

  await database.write((tx) =>
    undoConflictReview(tx, { conflictId, outcome: "restored_older" }, previous),
  );

  expect((await getRecord(database.reader, "client", current.id)).data.notes).toBe("Current");
  expect(await countConflicts(database.reader)).toEqual({ unreviewed: 1, reviewed: 0 });
});

it("removes a reviewed conflict from the queue if the server rejected it", async () => {
  const { conflictId, older } = await addClientConflict();
  await database.write((tx) => markRecordRejected(tx, createConflictRecord(older), "Too large"));

  await submitReview(conflictId, "kept_current");

  expect((await countUnsyncedRecords(database.reader)).rejected).toBe(0);
});

describe("keepReplacedVersions", () => {
  it("keeps only the prior version of a record that is written twice", async () => {
    const { id, revision } = await database.write((tx) =>
      createRecord(tx, "client", buildClient()),
    );

    await database.write((tx) =>
      keepReplacedVersions(tx, async () => {
        await updateRecord(tx, "client", id, { notes: "First" });
        await updateRecord(tx, "client", id, { notes: "Second" });
      }),
    );

    expect(await listUnreviewedConflicts(database.reader)).toMatchObject([{ id: revision }]);
  });
});
