import { Image } from "expo-image";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { type UnavailableStatus, useMediaImage } from "@/hooks/media/use-media-image";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface MediaImageProps {
  remoteId: string | undefined;
  /** A thumbnail is cropped to fill its frame; a full image fits inside it. */
  size: "thumbnail" | "full";
  accessibilityLabel?: string;
  /** For a frame too small for text: an unavailable image shows only an icon. */
  compact?: boolean;
  /** Must give the frame a size. */
  style?: StyleProp<ViewStyle>;
}

const NOTICES: Record<UnavailableStatus, { icon: IconName; title: string; message: string }> = {
  offline: {
    icon: "cloud-off",
    title: "Needs connection",
    message: "This photo downloads when you're back online.",
  },
  notUploaded: {
    icon: "cloud-queue",
    title: "Not uploaded yet",
    message: "Open Jackstand on the phone that took it, with a connection.",
  },
  failed: {
    icon: "sync-problem",
    title: "Couldn't download",
    message: "Jackstand will try again in a few seconds.",
  },
};

export function MediaImage({
  remoteId,
  size,
  accessibilityLabel = "Photo",
  compact = false,
  style,
}: MediaImageProps) {
  const { colors } = useTheme();
  const image = useMediaImage(remoteId);
  const isThumbnail = size === "thumbnail";
  const frameStyle = [styles.frame, isThumbnail && { backgroundColor: colors.track }, style];

  if (image.status === "ready") {
    return (
      <View accessible role="img" accessibilityLabel={accessibilityLabel} style={frameStyle}>
        <Image
          source={{ uri: isThumbnail ? image.thumbnailUri : image.fullUri }}
          contentFit={isThumbnail ? "cover" : "contain"}
          // A disk cache would keep a second copy that outlives the account.
          cachePolicy="memory"
          recyclingKey={remoteId}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  if (image.status === "loading") {
    return (
      <View style={frameStyle}>
        <ActivityIndicator accessibilityLabel="Loading photo" color={colors.muted} />
      </View>
    );
  }

  const { icon, title, message } = NOTICES[image.status];
  return (
    <View accessible accessibilityLabel={`${accessibilityLabel}: ${title}`} style={frameStyle}>
      <Icon name={icon} size={isThumbnail || compact ? 22 : 40} color="label" />
      {!compact && (
        <View style={styles.notice}>
          <Text variant={isThumbnail ? "small" : "title"} color="label" align="center">
            {title}
          </Text>
          {!isThumbnail && (
            <Text variant="caption" color="muted" align="center">
              {message}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", gap: spacing.xs, overflow: "hidden" },
  notice: { gap: spacing.xs, maxWidth: 260, paddingHorizontal: spacing.sm },
});
