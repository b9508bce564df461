import type { PhotoData, PhotoKind } from "@/domain/entities";

export const PHOTO_KINDS = ["before", "after", "other"] as const satisfies PhotoKind[];

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  before: "Before",
  after: "After",
  other: "Other",
};

/** The fields of a photo that the user can change. */
export type PhotoInput = Pick<PhotoData, "kind" | "caption">;

/** "Before photo", or "Before photo: Scored rotor" */
export function formatPhotoLabel({ kind, caption }: PhotoInput): string {
  const label = `${PHOTO_KIND_LABELS[kind]} photo`;
  return caption ? `${label}: ${caption}` : label;
}
