import { StyleSheet } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { ViewerScreen } from "@/components/media/viewer-screen";
import { ZoomableView } from "@/components/media/zoomable-view";
import type { RootScreenProps } from "@/navigation/types";

/** Shows one image that is not a job photo, such as a receipt. */
export function ImageViewerScreen({ route }: RootScreenProps<"ImageViewer">) {
  const { remoteId, title } = route.params;
  return (
    <ViewerScreen title={title}>
      <ZoomableView>
        <MediaImage
          remoteId={remoteId}
          size="full"
          accessibilityLabel={title}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </ViewerScreen>
  );
}
