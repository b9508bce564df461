import { Stack } from "@/navigation/stack";
import { ImageViewerScreen } from "@/screens/photos/image-viewer-screen";
import { PhotoComparisonScreen } from "@/screens/photos/photo-comparison-screen";
import { PhotoViewerScreen } from "@/screens/photos/photo-viewer-screen";

export type PhotoParamList = {
  ImageViewer: { remoteId: string; title: string };
  PhotoComparison: { jobId: string };
  PhotoViewer: { jobId: string; photoId: string };
};

// The back gesture would compete with paging and panning.
export const photoRoutes = (
  <Stack.Group screenOptions={{ animation: "fade", gestureEnabled: false }}>
    <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
    <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </Stack.Group>
);
