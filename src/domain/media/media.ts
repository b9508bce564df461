import type { PhotoKind } from "@/domain/entities";
import type { InspectionKey } from "@/domain/inspections/inspections";

/** Where the photos of an open picker belong. It is stored, so that they survive an app restart. */
export type CaptureTarget =
  | { type: "jobPhoto"; jobId: string; kind: PhotoKind }
  | { type: "inspectionPhoto"; inspectionKey: InspectionKey; itemName: string }
  | { type: "expenseReceipt"; expenseId?: string; jobId?: string };

/** How an image is stored. A logo is a PNG so that it keeps its transparency. */
export const IMAGE_PROFILES = {
  photo: { maxEdgePixels: 2048, mimeType: "image/jpeg" },
  logo: { maxEdgePixels: 600, mimeType: "image/png" },
} as const;

export type ImageProfile = keyof typeof IMAGE_PROFILES;

export const THUMBNAIL_EDGE_PIXELS = 480;
