import { Badge } from "@/components/shared/badge";
import type { PhotoKind } from "@/domain/entities";
import { PHOTO_KIND_LABELS } from "@/domain/media/photos";
import type { Tone } from "@/theme/colors";

interface PhotoKindBadgeProps {
  kind: PhotoKind;
}

const KIND_TONES: Record<PhotoKind, Tone> = {
  before: "warning",
  after: "success",
  other: "neutral",
};

export function PhotoKindBadge({ kind }: PhotoKindBadgeProps) {
  return <Badge label={PHOTO_KIND_LABELS[kind]} tone={KIND_TONES[kind]} />;
}
