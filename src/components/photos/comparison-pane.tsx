import { useState } from "react";

import { EmptyState } from "@/components/shared/empty-state";
import type { Photo } from "@/domain/entities";

import { PhotoGallery } from "./photo-gallery";

interface ComparisonPaneProps {
  kind: "before" | "after";
  jobPhotos: Photo[];
}

/** One half of the comparison. It pages and zooms independently of the other half. */
export function ComparisonPane({ kind, jobPhotos }: ComparisonPaneProps) {
  const [index, setIndex] = useState(0);
  const photos = jobPhotos.filter(({ data }) => data.kind === kind);

  if (photos.length === 0) {
    return (
      <EmptyState
        icon="photo-camera"
        title={`No ${kind} photo`}
        message="Add one on the job's Photos tab."
      />
    );
  }
  return (
    <PhotoGallery
      subject={`${kind} photo`}
      photos={photos}
      index={Math.min(index, photos.length - 1)}
      onIndexChange={setIndex}
    />
  );
}
