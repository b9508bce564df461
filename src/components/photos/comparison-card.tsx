import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { Icon } from "@/components/shared/icon";
import { SurfaceView } from "@/components/shared/surface-view";
import { Touchable } from "@/components/shared/touchable";
import type { PhotoData } from "@/domain/entities";
import { radius, spacing } from "@/theme/metrics";

import { PhotoKindBadge } from "./photo-kind-badge";

interface ComparisonCardProps {
  before: PhotoData;
  after: PhotoData;
}

/** Two photos side by side. Pressing it opens the full-screen comparison. */
export function ComparisonCard({ before, after }: ComparisonCardProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel="Compare before and after"
      onPress={() => navigation.navigate("PhotoComparison", { jobId: before.jobId })}
      style={styles.card}
    >
      {[before, after].map(({ kind, remoteId }) => (
        <View key={kind} style={styles.half}>
          <MediaImage remoteId={remoteId} size="thumbnail" style={styles.image} />
          <View style={styles.badge}>
            <PhotoKindBadge kind={kind} />
          </View>
        </View>
      ))}
      <SurfaceView surface="card" style={styles.expandIcon}>
        <Icon name="open-in-full" size={16} />
      </SurfaceView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 2, borderRadius: radius.card, overflow: "hidden" },
  half: { flex: 1 },
  image: { aspectRatio: 5 / 4 },
  badge: { position: "absolute", bottom: spacing.sm, left: spacing.sm },
  expandIcon: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radius.pill,
  },
});
