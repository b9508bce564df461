import type {
  PhotoPickerAdapter,
  PhotoPickResult,
} from "@/adapters/photo-picker/photo-picker-adapter";
import { getPicture, type PictureName } from "@dev/pictures/pictures";

import { encodeBase64 } from "./base64";

interface StandInPhotoPicker extends PhotoPickerAdapter {
  /** Sets what the user picks. The camera returns the first one; with none, the user cancels. */
  setPictures(names: PictureName[]): void;
  setCameraDenied(isDenied: boolean): void;
  /** Makes the next pick arrive through `getPendingUris`, as when Android destroys the activity. */
  interruptNextPick(): void;
}

export function getPictureUri(name: PictureName): string {
  return `data:image/png;base64,${encodeBase64(getPicture(name))}`;
}

export function createStandInPhotoPicker(): StandInPhotoPicker {
  let pictureNames: PictureName[] = ["wornRotor"];
  let isCameraDenied = false;
  let interruptsNextPick = false;
  let pendingUris: string[] = [];

  async function pickPictures(selectionLimit: number): Promise<PhotoPickResult> {
    const uris = pictureNames.slice(0, selectionLimit).map(getPictureUri);
    if (interruptsNextPick) {
      interruptsNextPick = false;
      pendingUris = uris;
      return new Promise(() => undefined);
    }
    return uris.length > 0 ? { status: "picked", uris } : { status: "cancelled" };
  }

  return {
    takePhoto: async () => (isCameraDenied ? { status: "denied" } : pickPictures(1)),
    pickFromLibrary: pickPictures,
    getPendingUris: async () => pendingUris.splice(0),
    // The pictures are small PNG files already.
    resizeImage: async (uri) => ({ uri, mimeType: "image/png" }),
    setPictures(names) {
      pictureNames = names;
    },
    setCameraDenied(isDenied) {
      isCameraDenied = isDenied;
    },
    interruptNextPick() {
      interruptsNextPick = true;
    },
  };
}
