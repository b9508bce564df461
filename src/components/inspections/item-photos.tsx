import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { CameraPermissionBanner } from "@/components/media/camera-permission-banner";
import { MediaImage } from "@/components/media/media-image";
import { PhotoSourceButtons } from "@/components/media/photo-source-buttons";
import { Column } from "@/components/shared/column";
import { FieldFrame } from "@/components/shared/form/field-frame";
import { Row } from "@/components/shared/row";
import { Touchable } from "@/components/shared/touchable";
import type { InspectionItemDetail, InspectionKey } from "@/domain/inspections/inspections";
import { useInspectionPhotoCapture } from "@/hooks/inspections/use-inspection-photos";
import { radius } from "@/theme/metrics";

interface ItemPhotosProps {
  inspectionKey: InspectionKey;
  item: InspectionItemDetail;
}

export function ItemPhotos({ inspectionKey, item }: ItemPhotosProps) {
  const navigation = useNavigation();
  const { capturePhotos, isCapturing, isCameraDenied } = useInspectionPhotoCapture(
    inspectionKey,
    item.name,
  );

  return (
    <FieldFrame label="Photos">
      <Column gap="sm">
        {item.photos.length > 0 && (
          <Row wrap gap="sm">
            {item.photos.map(({ id, remoteId }, index) => (
              <Touchable
                key={id}
                accessibilityLabel={`View photo ${index + 1}`}
                onPress={() =>
                  navigation.navigate("PhotoViewer", { jobId: inspectionKey.jobId, photoId: id })
                }
              >
                <MediaImage remoteId={remoteId} size="thumbnail" compact style={styles.thumbnail} />
              </Touchable>
            ))}
          </Row>
        )}
        <PhotoSourceButtons
          subject="inspection"
          disabled={isCapturing}
          onSelect={(source) => void capturePhotos(source)}
        />
        {isCameraDenied && <CameraPermissionBanner />}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radius.smallButton },
});
