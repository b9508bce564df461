import * as Print from "expo-print";
import { Platform } from "react-native";

import { devicePrint } from "../device-print";

const mockMoveFile = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...segments) {
    const uri = segments.join("/");
    return { uri, move: (destination, options) => mockMoveFile(uri, destination.uri, options) };
  },
}));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const document = { fileName: "INV-1.pdf", markup: "<body></body>" };
const { printAsync, printToFileAsync } = jest.mocked(Print);

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/uuid.pdf", numberOfPages: 1 });
});

it("renames the PDF, replacing an earlier copy", async () => {
  const { uri } = await devicePrint.createPdf(document);

  expect(uri).toBe("file:///cache/INV-1.pdf");
  expect(mockMoveFile).toHaveBeenLastCalledWith("file:///cache/Print/uuid.pdf", uri, {
    overwrite: true,
  });
});

it("adds the pagination script on iOS only", async () => {
  await devicePrint.createPdf(document);

  expect(printToFileAsync.mock.lastCall?.[0]?.html?.includes("<script>")).toBe(
    Platform.OS === "ios",
  );
});

it("resolves when the user closes the preview without printing", async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));

  await expect(devicePrint.previewPdf(document)).resolves.toBeUndefined();
});

it("rejects when the preview fails", async () => {
  printAsync.mockRejectedValue(new Error("No view controller"));

  await expect(devicePrint.previewPdf(document)).rejects.toThrow("No view controller");
});
