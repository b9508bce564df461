import { Paths } from "expo-file-system";

import { deviceFiles } from "../device-files";

describe("deviceFiles", () => {
  it.each([
    ["documents/media/a.jpg", `${Paths.document.uri}media/a.jpg`],
    ["cache/a.pdf", `${Paths.cache.uri}a.pdf`],
  ])("resolves %s against its root directory", (path, expectedUri) => {
    expect(deviceFiles.getUri(path)).toBe(expectedUri);
  });

  it("appends chunks to a new file in a new directory", async () => {
    await deviceFiles.appendToFile("cache/exports/2027/rows.csv", "a,");
    await deviceFiles.appendToFile("cache/exports/2027/rows.csv", Uint8Array.of(98));

    expect(await deviceFiles.readBase64("cache/exports/2027/rows.csv")).toBe(btoa("a,b"));
  });

  it("moves a file over an existing one", async () => {
    await deviceFiles.writeFile("cache/source.txt", "new");
    await deviceFiles.writeFile("documents/destination.txt", "old");

    await deviceFiles.moveFile("cache/source.txt", "documents/destination.txt");

    expect(await deviceFiles.readBase64("documents/destination.txt")).toBe(btoa("new"));
    expect(await deviceFiles.hasFile("cache/source.txt")).toBe(false);
  });

  it("deletes a directory with its content", async () => {
    await deviceFiles.writeFile("documents/account/photos/a.jpg", "image");

    await deviceFiles.deleteDirectory("documents/account");

    expect(await deviceFiles.hasFile("documents/account/photos/a.jpg")).toBe(false);
  });

  it("ignores the deletion of a missing directory", async () => {
    await expect(deviceFiles.deleteDirectory("documents/missing")).resolves.toBeUndefined();
  });

  it("gives React Native's FormData a file URI, name and type", () => {
    const append = jest.spyOn(FormData.prototype, "append").mockImplementation();

    deviceFiles.createFormData({
      fieldName: "file",
      path: "documents/a.jpg",
      mimeType: "image/jpeg",
    });

    expect(append).toHaveBeenCalledWith("file", {
      uri: `${Paths.document.uri}a.jpg`,
      name: "a.jpg",
      type: "image/jpeg",
    });
  });
});
