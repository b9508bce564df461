import { useState } from "react";

import { CameraPermissionBanner } from "@/components/media/camera-permission-banner";
import { Button } from "@/components/shared/button";
import type { IconName } from "@/components/shared/icon";
import { MenuButton } from "@/components/shared/menu-button";
import { Sheet } from "@/components/shared/sheet";
import type { PhotoKind } from "@/domain/entities";
import { PHOTO_KIND_LABELS, PHOTO_KINDS } from "@/domain/media/photos";
import { useJobPhotoCapture } from "@/hooks/photos/use-job-photos";

interface JobCameraButtonProps {
  jobId: string;
}

const KIND_DETAILS: Record<PhotoKind, { icon: IconName; description: string }> = {
  before: { icon: "car-crash", description: "How you found it" },
  after: { icon: "task-alt", description: "The finished work" },
  other: { icon: "photo-camera", description: "VIN, odometer or a part label" },
};

export function JobCameraButton({ jobId }: JobCameraButtonProps) {
  const { capturePhotos, isCapturing, isCameraDenied, dismissDenial } = useJobPhotoCapture(jobId);
  const [selectedKind, setSelectedKind] = useState<PhotoKind>("before");

  function takePhoto(kind: PhotoKind) {
    setSelectedKind(kind);
    void capturePhotos({ source: "camera", kind });
  }

  function openLibrary() {
    dismissDenial();
    void capturePhotos({ source: "library", kind: selectedKind });
  }

  return (
    <>
      <MenuButton
        icon="photo-camera"
        variant="filled"
        accessibilityLabel="Take a photo"
        disabled={isCapturing}

        title="Take a photo"

        actions={PHOTO_KINDS.map((kind) => ({
          ...KIND_DETAILS[kind],
          label: PHOTO_KIND_LABELS[kind],
          onPress: () => takePhoto(kind),
        }))}
      />
      <Sheet
        visible={isCameraDenied}
        title="Add a photo"
        onClose={dismissDenial}
        footer={<Button label="Choose from library" icon="photo-library" onPress={openLibrary} />}
      >
        <CameraPermissionBanner />
      </Sheet>
    </>
  );
}
