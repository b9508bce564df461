import { getRecord } from "@/database/records";
import { RuleError } from "@/domain/rule-error";
import { createConflictRecord } from "@/domain/sync/record-versions";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { setUpConflictFixture } from "@test/fixtures/conflict-fixture";

import { findConflictDetail, reviewConflict, undoConflictReview } from "../conflict-review";
import { countConflicts } from "../conflicts";
import { countUnsyncedRecords, markRecordRejected } from "../sync-queue";

const { database, createClientConflict, createConflict } = setUpConflictFixture();

function submitReview(conflictId, outcome) {
  return database.write((tx) => reviewConflict(tx, { conflictId, outcome }));
}

describe("findConflictDetail", () => {
  it("names the records that a version refers to", async () => {
    const client = await database.createRecord("client", buildClient());
    const { conflictId } = await createConflict(
      "job",
      buildJob({ clientId: client.id }),
      buildJob(),
    );

    const detail = await findConflictDetail(database.reader, conflictId);

    expect(detail?.differences).toMatchObject([
      { label: "Client", olderValues: [{ text: "Dana Ruiz" }] },
    ]);
  });
});

describe("reviewConflict", () => {
  it("keeps the current version without writing it again", async () => {
    const { conflictId, current } = await createClientConflict();

    await submitReview(conflictId, "kept_current");

    expect(await getRecord(database.reader, "client", current.id)).toEqual(current);
  });

  it("marks the conflict as reviewed", async () => {
    const { conflictId } = await createClientConflict();

    await submitReview(conflictId, "kept_current");

    expect(await countConflicts(database.reader)).toEqual({ unreviewed: 0, reviewed: 1 });
  });

  it("restores the older version as a successor of the current one", async () => {
    const { conflictId, current } = await createClientConflict();

    await submitReview(conflictId, "restored_older");

    expect(await getRecord(database.reader, "client", current.id)).toMatchObject({
      ancestorRevisions: expect.arrayContaining([current.revision]),
      data: { notes: "Older" },
    });
  });

  it("restores an edit that lost to a deletion", async () => {
    const { conflictId, current } = await createClientConflict();
    await database.deleteRecord("client", current.id);

    await submitReview(conflictId, "restored_older");

    expect((await getRecord(database.reader, "client", current.id)).deletedAt).toBeNull();
  });

  it("keeps an invoice's number when the restored version had none", async () => {
    const { conflictId, current } = await createConflict(
      "invoice",
      buildInvoice({ number: undefined }),
      buildInvoice({ number: "INV-00007" }),
    );

    await submitReview(conflictId, "restored_older");

    expect((await getRecord(database.reader, "invoice", current.id)).data.number).toBe("INV-00007");
  });

  it("refuses to restore a version of an approved quote", async () => {
    const { conflictId, current } = await createConflict("quote", buildQuote(), buildQuote());
    await database.createRecord("quoteApproval", buildQuoteApproval({ quoteId: current.id }));

    await expect(submitReview(conflictId, "restored_older")).rejects.toThrow(RuleError);
  });

  it("removes a reviewed conflict from the queue if the server rejected it", async () => {
    const { conflictId, older } = await createClientConflict();
    await database.write((tx) => markRecordRejected(tx, createConflictRecord(older), "Too large"));

    await submitReview(conflictId, "kept_current");

    expect((await countUnsyncedRecords(database.reader)).rejected).toBe(0);
  });
});

describe("undoConflictReview", () => {
  let clientId;

  beforeEach(async () => {
    const { conflictId, current } = await createClientConflict();
    const previous = await submitReview(conflictId, "restored_older");
    clientId = current.id;

    await database.write((tx) =>
      undoConflictReview(tx, { conflictId, outcome: "restored_older" }, previous),
    );
  });

  it("returns the record to the version that the restore replaced", async () => {
    expect((await getRecord(database.reader, "client", clientId)).data.notes).toBe("Current");
  });

  it("marks the conflict as unreviewed", async () => {
    expect(await countConflicts(database.reader)).toEqual({ unreviewed: 1, reviewed: 0 });
  });
});
