import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPickerAdapter, PhotoPickResult } from "./photo-picker-adapter";

const JPEG_QUALITY = 0.8;

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

function convertResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  return result.canceled ? { status: "cancelled" } : { status: "picked", uris: listUris(result) };
}

async function renderWithinBounds(uri: string, maxEdgePixels: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePixels) {
      return original;
    }
    const size = width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } finally {
    // A decoded camera photo occupies tens of megabytes of native memory until it is released.
    context.release();
  }
}

export const devicePhotoPicker: PhotoPickerAdapter = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: "denied" };
    }
    return convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
  },

  async pickFromLibrary(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return convertResult(result);
  },

  async getPendingUris() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? listUris(result) : [];
  },

  async resizeImage(uri, { maxEdgePixels, mimeType }) {
    const image = await renderWithinBounds(uri, maxEdgePixels);
    try {
      const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
      const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY });
      return { uri: savedImage.uri, mimeType };
    } finally {
      image.release();
    }
  },
};
