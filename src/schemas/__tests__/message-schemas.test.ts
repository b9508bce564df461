import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import { listKeys } from "@/utils/collections";

import {
  createMessageTemplateSchema,
  sendMessageSchema,
  toSendMessageFormValues,
} from "../message-schemas";

const TEXT = { subject: "Subject", body: "Body" };
const phone = "(512) 555-0142";
const email = "dana@example.com";

describe("createMessageTemplateSchema", () => {
  it.each(listKeys(MESSAGE_DEFINITIONS))("accepts the default %s", (kind) => {
    expect(
      createMessageTemplateSchema(kind).safeParse(MESSAGE_DEFINITIONS[kind]).error,
    ).toBeUndefined();
  });

  it("names a placeholder that the kind does not supply", () => {
    const { error } = createMessageTemplateSchema("quote").safeParse({
      ...TEXT,
      body: "{balance}",
    });

    expect(error?.issues[0].message).toMatch(/^\{balance\} can't be filled in/);
  });

  it("requires the link in a payment link message", () => {
    const { error } = createMessageTemplateSchema("payment_link").safeParse(TEXT);

    expect(error?.issues[0].message).toMatch(/^Keep \{link\}/);
  });
});

it("validates only the recipient of the selected channel", () => {
  const values = { ...TEXT, channel: "sms", phone, email: "invalid" };

  expect(sendMessageSchema.parse(values)).toEqual({ ...TEXT, channel: "sms", recipient: phone });
});

it.each([
  [{ phone, email }, true, "email"],
  [{ phone, email }, false, "sms"],
  [{ phone }, true, "sms"],
  [{ email }, false, "email"],
  [{}, true, "share"],
])("defaults the channel for %j with attachment %s to %s", (contact, hasAttachment, expected) => {
  expect(toSendMessageFormValues({ ...TEXT, ...contact }, hasAttachment).channel).toBe(expected);
});
