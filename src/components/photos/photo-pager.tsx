import { useEffect, useRef, useState } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { ZoomableView } from "@/components/media/zoomable-view";
import type { Photo } from "@/domain/entities";
import { formatPhotoLabel } from "@/domain/media/photos";

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Fills its parent with one zoomable photo; a swipe moves to the next. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [pageWidth, setPageWidth] = useState(0);
  const [isZoomedById, setIsZoomedById] = useState<Record<string, boolean>>({});

  // Follows a change of `index` that a swipe did not cause.
  useEffect(() => {
    if (Math.round(scrollOffsetRef.current / pageWidth) !== index) {
      scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
    }
  }, [index, pageWidth]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (visibleIndex !== index && visibleIndex in photos) onIndexChange(visibleIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomedById[photos[index].id]}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      // A native scroll view clamps an offset that is set before its content has been laid out.
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false })
      }
      onScroll={handleScroll}
      style={styles.fill}
    >
      {photos.map(({ id, data }, pageIndex) => (
        <View
          key={id}
          aria-hidden={pageIndex !== index}
          style={[styles.page, { width: pageWidth }]}
        >
          {/* Only the adjacent pages hold a decoded full-size image. */}
          {Math.abs(pageIndex - index) <= 1 && (
            <ZoomableView
              onZoomChange={(isZoomed) =>
                setIsZoomedById((current) => ({ ...current, [id]: isZoomed }))
              }
            >
              <MediaImage
                remoteId={data.remoteId}
                size="full"
                accessibilityLabel={formatPhotoLabel(data)}
                style={styles.fill}
              />
            </ZoomableView>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: "100%" },
});
