import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/entities";
import { layout, spacing } from "@/theme/metrics";

import { PhotoCaption } from "./photo-caption";
import { PhotoPager } from "./photo-pager";
import { PhotoStepper } from "./photo-stepper";

interface PhotoGalleryProps {
  /** Names the photos for a screen reader: "photo", "before photo". */
  subject: string;
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** A pager with the current photo's tag, time and caption under it. `photos` must not be empty. */
export function PhotoGallery({ subject, photos, ...position }: PhotoGalleryProps) {
  return (
    <View style={styles.gallery}>
      <PhotoPager photos={photos} {...position} />
      <View style={styles.caption}>
        <PhotoCaption
          photo={photos[position.index].data}
          stepper={<PhotoStepper subject={subject} photoCount={photos.length} {...position} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  caption: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
});
