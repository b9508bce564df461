import { devicePhotoPicker } from "../device-photo-picker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const imagePicker = jest.requireMock("expo-image-picker");
const { ImageManipulator } = jest.requireMock("expo-image-manipulator");

const PICKED_RESULT = { canceled: false, assets: [{ uri: "file:///cache/picked.heic" }] };

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: "file:///cache/resized" });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

beforeEach(() => jest.clearAllMocks());

describe("picking", () => {
  it("reports a denied camera without opening it", async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoPicker.takePhoto()).toEqual({ status: "denied" });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it("reports a cancelled library", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickFromLibrary(1)).toEqual({ status: "cancelled" });
  });

  it.each([
    ["a picked photo", PICKED_RESULT, ["file:///cache/picked.heic"]],
    ["an error", { code: "ERR_FAILED", message: "Failed" }, []],
    ["nothing", null, []],
  ])("converts a pending result of %s", async (_name, pendingResult, expectedUris) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await devicePhotoPicker.getPendingUris()).toEqual(expectedUris);
  });
});

describe("resizeImage", () => {
  it.each([
    ["a landscape image by its width", 4032, 3024, [[{ width: 2048 }]]],
    ["a portrait image by its height", 3024, 4032, [[{ height: 2048 }]]],
    ["a small image without enlarging it", 800, 600, []],
  ])("bounds %s", async (_name, width, height, expectedCalls) => {
    const { resize } = mockSourceImage(width, height);

    await devicePhotoPicker.resizeImage("file:///a", {
      maxEdgePixels: 2048,
      mimeType: "image/jpeg",
    });

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it("saves in the requested format", async () => {
    const { saveAsync } = mockSourceImage(400, 400);

    await devicePhotoPicker.resizeImage("file:///a", { maxEdgePixels: 600, mimeType: "image/png" });

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "png" }));
  });
});
