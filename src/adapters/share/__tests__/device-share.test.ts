import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { deviceShare } from "../device-share";

jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const file = { uri: "file:///INV-1.pdf", mimeType: "application/pdf", fileName: "INV-1.pdf" };

it("shares a file without claiming an outcome", async () => {
  jest.mocked(Sharing.isAvailableAsync).mockResolvedValue(true);

  expect(await deviceShare.shareFile(file)).toBe("unknown");
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: file.mimeType }),
  );
});

it("reports a device without a share sheet as unavailable", async () => {
  jest.mocked(Sharing.isAvailableAsync).mockResolvedValue(false);

  expect(await deviceShare.shareFile(file)).toBe("unavailable");
});

it("reports a dismissed text share as cancelled", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });

  expect(await deviceShare.shareText("Hi")).toBe("cancelled");
});
