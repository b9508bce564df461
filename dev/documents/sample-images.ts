import { getPicture } from "@dev/pictures/pictures";

import { SAMPLE_LOGO_ID } from "./sample";

export const SAMPLE_SIGNATURE_PNG = "";

export async function readSampleImage(mediaId: string): Promise<string> {
  const picture = getPicture(mediaId === SAMPLE_LOGO_ID ? "logo" : "wornRotor");
  return `data:image/png;base64,${Buffer.from(picture).toString("base64")}`;
}
