import { getDocumentAsync } from "expo-document-picker";

import { deviceDocumentPicker } from "../device-document-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ size: 2, bytes: async () => new Uint8Array([1, 2]) })),
}));

it("returns nothing when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeUndefined();
});

it("measures the cached copy when the provider reports no size", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "Clients.csv", uri: "file:///cache/4f1c.csv", lastModified: 0 }],
  });

  expect(await deviceDocumentPicker.pickDocument()).toMatchObject({
    fileName: "Clients.csv",
    byteCount: 2,
  });
});
