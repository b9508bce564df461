import type { ApiClient } from "@/api/api-client";
import { uploadMedia } from "@/api/media-api";
import { getPicture, PICTURE_NAMES, type PictureName } from "@dev/pictures/pictures";

import { type DemoRecord, getDemoId } from "./demo-record";

export function getDemoMediaId(name: PictureName): string {
  return getDemoId("photo", `media:${name}`);
}

/** Uploads each picture whose media id occurs in `records`. */
export async function uploadDemoMedia(client: ApiClient, records: DemoRecord[]): Promise<void> {
  const serializedRecords = JSON.stringify(records);
  for (const name of PICTURE_NAMES) {
    if (serializedRecords.includes(getDemoMediaId(name))) {
      const body = new FormData();
      body.append("file", new Blob([getPicture(name)], { type: "image/png" }));
      await uploadMedia(client, getDemoMediaId(name), body);
    }
  }
}
