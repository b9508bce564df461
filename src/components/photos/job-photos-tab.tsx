import { useState } from "react";

import { CameraPermissionBanner } from "@/components/media/camera-permission-banner";
import { PhotoSourceButtons } from "@/components/media/photo-source-buttons";
import { Card } from "@/components/shared/card";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { PhotoKind } from "@/domain/entities";
import { PHOTO_KIND_LABELS, PHOTO_KINDS } from "@/domain/media/photos";
import { useJobPhotoCapture, useJobPhotos } from "@/hooks/photos/use-job-photos";
import { groupBy } from "@/utils/collections";

import { ComparisonCard } from "./comparison-card";
import { PhotoGrid } from "./photo-grid";

interface JobPhotosTabProps {
  jobId: string;
}

const EMPTY_MESSAGES: Record<PhotoKind, string> = {
  before: "Show the problem, and any damage that was there when you arrived.",
  after: "Show the finished work from the same angle.",
  other: "The VIN, the odometer, a part label: anything worth keeping.",
};

export function JobPhotosTab({ jobId }: JobPhotosTabProps) {
  const photosQuery = useJobPhotos(jobId);
  const { capturePhotos, isCapturing, isCameraDenied } = useJobPhotoCapture(jobId);
  const [activeKind, setActiveKind] = useState<PhotoKind>();

  const photosByKind = groupBy(photosQuery.data ?? [], (photo) => photo.data.kind);
  const firstBefore = photosByKind.get("before")?.[0].data;
  const firstAfter = photosByKind.get("after")?.[0].data;

  function renderSection(kind: PhotoKind) {
    const photos = photosByKind.get(kind);
    return (
      <Section key={kind} title={PHOTO_KIND_LABELS[kind]}>
        {isCameraDenied && kind === activeKind && <CameraPermissionBanner />}
        <Card gap="md">
          {photos ? (
            <PhotoGrid photos={photos} />
          ) : (
            <Text variant="caption" color="muted">
              {EMPTY_MESSAGES[kind]}
            </Text>
          )}
          <PhotoSourceButtons
            subject={kind}
            disabled={isCapturing}
            onSelect={(source) => {
              setActiveKind(kind);
              void capturePhotos({ source, kind });
            }}
          />
        </Card>
      </Section>
    );
  }

  return (
    <QueryView query={photosQuery}>
      {() => (
        <>
          {firstBefore && firstAfter && <ComparisonCard before={firstBefore} after={firstAfter} />}
          {PHOTO_KINDS.map(renderSection)}
        </>
      )}
    </QueryView>
  );
}
