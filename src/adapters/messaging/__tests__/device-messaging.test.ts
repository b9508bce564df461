import { openURL } from "expo-linking";
import * as MailComposer from "expo-mail-composer";
import * as Sms from "expo-sms";
import { Platform } from "react-native";

import { deviceMessaging } from "../device-messaging";

jest.mock("expo-file-system", () => ({
  File: class {
    contentUri = "content://files/invoice.pdf";
  },
}));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const attachments = [
  { uri: "file:///invoice.pdf", mimeType: "application/pdf", fileName: "invoice.pdf" },
];

beforeEach(() => jest.clearAllMocks());

describe("deviceMessaging.composeSms", () => {
  it("reports a device without SMS as unavailable", async () => {
    Sms.isAvailableAsync.mockResolvedValue(false);

    expect(await deviceMessaging.composeSms({ recipient: "9165550142" })).toBe("unavailable");
  });

  it("attaches a file by the URI that the platform's composer can read", async () => {
    Sms.isAvailableAsync.mockResolvedValue(true);
    Sms.sendSMSAsync.mockResolvedValue({ result: "sent" });

    await deviceMessaging.composeSms({ recipient: "9165550142", attachments });

    const uri = Platform.select({
      ios: "file:///invoice.pdf",
      android: "content://files/invoice.pdf",
    });
    expect(Sms.sendSMSAsync).toHaveBeenCalledWith("9165550142", "", {
      attachments: [{ uri, mimeType: "application/pdf", filename: "invoice.pdf" }],
    });
  });
});

describe("deviceMessaging.composeMail", () => {
  const recipient = "dana@example.com";

  it("trusts a sent status only on iOS", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);
    MailComposer.composeAsync.mockResolvedValue({ status: "sent" });

    expect(await deviceMessaging.composeMail({ recipient, attachments })).toBe(
      Platform.select({ ios: "sent", android: "unknown" }),
    );
  });

  it("opens a mailto URL on Android for a message without attachments", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);
    MailComposer.composeAsync.mockResolvedValue({ status: "sent" });

    await deviceMessaging.composeMail({ recipient });

    expect(openURL).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  it("falls back to a mailto URL when the composer has no account", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(false);

    await deviceMessaging.composeMail({ recipient, subject: "Oil & filter", body: "Due" });

    expect(openURL).toHaveBeenCalledWith(
      "mailto:dana@example.com?subject=Oil%20%26%20filter&body=Due",
    );
  });

  it("reports unavailable instead of dropping an attachment", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(false);

    expect(await deviceMessaging.composeMail({ recipient, attachments })).toBe("unavailable");
  });
});
