import { html, type Html } from "./html";

// User text cannot match this pattern, because `html` escapes its angle brackets and quotes.
const MEDIA_IMAGE_PATTERN = /<img data-media-id="([^"]+)" \/>/g;

/** Returns the image as a `data:` URI, or undefined when this device cannot get the file. */
export type ImageReader = (mediaId: string) => Promise<string | undefined>;

/** A reference to stored media, which `embedImages` resolves. It keeps rendering free of I/O. */
export function renderMediaImage(mediaId: string): Html {
  return html`<img data-media-id="${mediaId}" />`;
}

/**
 * Inlines every referenced image, since the iOS print renderer cannot load local files. An image
 * that `readImage` cannot supply is omitted and counted.
 */
export async function embedImages(
  markup: string,
  readImage: ImageReader,
): Promise<{ markup: string; missingImageCount: number }> {
  const mediaIds = new Set(Array.from(markup.matchAll(MEDIA_IMAGE_PATTERN), (match) => match[1]));
  const tagsByMediaId = new Map<string, string>();
  // Sequential, so that only one photo is decoded in memory at a time.
  for (const mediaId of mediaIds) {
    const dataUri = await readImage(mediaId);
    if (dataUri) tagsByMediaId.set(mediaId, html`<img src="${dataUri}" alt="" />`.markup);
  }
  return {
    markup: markup.replace(
      MEDIA_IMAGE_PATTERN,
      (_tag, mediaId: string) => tagsByMediaId.get(mediaId) ?? "",
    ),
    missingImageCount: mediaIds.size - tagsByMediaId.size,
  };
}
