import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { SurfaceView } from "@/components/shared/surface-view";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { UnsyncedMark } from "@/components/shared/unsynced-mark";
import type { JobPhoto } from "@/database/repositories/media/photos";
import { formatPhotoLabel } from "@/domain/media/photos";
import { radius, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

interface PhotoGridProps {
  photos: JobPhoto[];
}

export function PhotoGrid({ photos }: PhotoGridProps) {
  const navigation = useNavigation();
  const cellWidth = useIsLargeText() ? "50%" : "33.33%";

  return (
    <View style={styles.grid}>
      {photos.map(({ id, data, isUnsynced }) => (
        <Touchable
          key={id}
          accessibilityLabel={formatPhotoLabel(data)}
          onPress={() => navigation.navigate("PhotoViewer", { jobId: data.jobId, photoId: id })}
          style={[styles.cell, { width: cellWidth }]}
        >
          <MediaImage remoteId={data.remoteId} size="thumbnail" style={styles.image} />
          {isUnsynced && (
            <SurfaceView surface="card" style={styles.unsyncedMark}>
              <UnsyncedMark />
            </SurfaceView>
          )}
          {data.caption ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {data.caption}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { gap: spacing.xs, padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radius.smallButton },
  unsyncedMark: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
});
