import type { PhotoKind } from "@/domain/entities";
import type { PictureName } from "@dev/pictures/pictures";

import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";
import { getDemoMediaId } from "./media";

const BRAKE_PHOTOS: { picture: PictureName; kind: PhotoKind; time: string; caption: string }[] = [
  { picture: "wornRotor", kind: "before", time: "09:12", caption: "Right front" },
  { picture: "wornRotorCloseUp", kind: "before", time: "09:14", caption: "Deep scoring" },
  { picture: "newRotor", kind: "after", time: "09:40", caption: "New rotor" },
];

export function buildDemoPhotos(): DemoRecord[] {
  return BRAKE_PHOTOS.map(({ picture, time, ...details }) =>
    createDemoRecord("photo", picture, {
      ...details,
      jobId: getDemoId("job", "danaBrakes"),
      remoteId: getDemoMediaId(picture),
      takenAt: getDemoTimestamp(0, time),
    }),
  );
}
