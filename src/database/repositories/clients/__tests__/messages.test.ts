import { createRecord } from "@/database/records";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import { buildClient } from "@test/builders/clients";
import { buildSentMessage } from "@test/builders/messages";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import {
  findMessageDraft,
  getMessageTemplate,
  listSentMessages,
  saveMessageTemplate,
} from "../messages";

const database = setUpDatabase();

function saveTemplate({ subject = "Subject", body }) {
  return database.write((tx) => saveMessageTemplate(tx, "on_my_way", { subject, body }));
}

async function readDraftBody({ client = {}, values = {} } = {}) {
  const { id } = await database.createRecord("client", buildClient(client));
  const draft = await findMessageDraft(database.reader, {
    kind: "on_my_way",
    clientId: id,
    values,
  });
  return draft?.body;
}

describe("findMessageDraft", () => {
  it.each([
    [{ name: "Dana Ruiz" }, "Hi Dana,"],
    [{ name: "Ruiz, Dana" }, "Hi Dana,"],
    [{ name: "Acme, Inc" }, "Hi Acme, Inc,"],
    [{ name: "Dr. Okafor" }, "Hi Dr. Okafor,"],
    [{ name: "Harbor Plumbing", type: "commercial" }, "Hi Harbor Plumbing,"],
    [{ name: "Pat Nguyen", type: "commercial", company: "Harbor Plumbing" }, "Hi Pat,"],
  ])("greets %j with %s", async (client, expected) => {
    expect(await readDraftBody({ client })).toContain(expected);
  });

  it("stays grammatical without a vehicle", async () => {
    expect(await readDraftBody()).toContain("your vehicle.");
  });

  it("inserts a value literally into the owner's template", async () => {
    await saveTemplate({ body: "For {job}" });

    expect(await readDraftBody({ values: { job: "$& {client}" } })).toBe("For $& {client}");
  });
});

describe("saveMessageTemplate", () => {
  it("returns to the default when the default text is saved", async () => {
    await saveTemplate({ body: "Custom" });

    await saveTemplate(MESSAGE_DEFINITIONS.on_my_way);

    expect((await getMessageTemplate(database.reader, "on_my_way")).isCustom).toBe(false);
  });

  it("stores new text after a reset", async () => {
    await saveTemplate({ body: "First" });
    await saveTemplate(MESSAGE_DEFINITIONS.on_my_way);

    await saveTemplate({ body: "Second" });

    expect(await readDraftBody()).toBe("Second");
  });
});

it("lists one record's messages, newest first", async () => {
  const entries = [
    { recordId: "invoice", at: "2027-01-01T10:00:00.000Z" },
    { recordId: "invoice", at: "2027-01-02T10:00:00.000Z" },
    { recordId: "quote", at: "2027-01-03T10:00:00.000Z" },
  ];
  await database.write(async (tx) => {
    for (const entry of entries) await createRecord(tx, "sentMessage", buildSentMessage(entry));
  });

  const messages = await listSentMessages(database.reader, { recordId: "invoice" }, FIRST_PAGE);

  expect(messages.map(({ data }) => data.at)).toEqual([entries[1].at, entries[0].at]);
});
