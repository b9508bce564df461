import { useState } from "react";

import { ViewerScreen } from "@/components/media/viewer-screen";
import { PhotoDetailsSheet } from "@/components/photos/photo-details-sheet";
import { PhotoGallery } from "@/components/photos/photo-gallery";
import { IconButton } from "@/components/shared/icon-button";
import { QueryView } from "@/components/shared/query-view";
import type { Photo } from "@/domain/entities";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useJobPhotos } from "@/hooks/photos/use-job-photos";
import type { RootScreenProps } from "@/navigation/types";

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<"PhotoViewer">) {
  const { data, isError, refetch } = useJobPhotos(route.params.jobId);
  const deletePhoto = useDeleteRecord("photo", "Photo deleted");
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [isEditing, setIsEditing] = useState(false);

  function renderViewer(photos: Photo[]) {
    const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
    const index = photos.indexOf(photo);

    function deleteCurrentPhoto() {
      deletePhoto.mutate(photo.id);
      if (photos.length === 1) navigation.goBack();
      else setPhotoId((photos[index + 1] ?? photos[index - 1]).id);
    }

    return (
      <ViewerScreen
        title="Photos"
        actions={
          <>
            <IconButton
              icon="edit"
              accessibilityLabel="Edit photo"
              onPress={() => setIsEditing(true)}
            />
            <IconButton
              icon="delete"
              accessibilityLabel="Delete photo"
              onPress={deleteCurrentPhoto}
            />
          </>
        }
      >
        <PhotoGallery
          subject="photo"
          photos={photos}
          index={index}
          onIndexChange={(nextIndex) => setPhotoId(photos[nextIndex].id)}
        />
        {isEditing && (
          <PhotoDetailsSheet key={photo.id} photo={photo} onClose={() => setIsEditing(false)} />
        )}
      </ViewerScreen>
    );
  }

  return (
    <QueryView
      query={{ data: data?.length === 0 ? null : data, isError, refetch }}
      screenTitle="Photos"
      notFoundTitle="Photo not found"
    >
      {renderViewer}
    </QueryView>
  );
}
