import { FlatList, StyleSheet } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { Card } from "@/components/shared/card";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { DocumentKey } from "@/database/repositories/billing/printed-documents";
import type { PhotoData } from "@/domain/entities";
import { formatPhotoLabel, PHOTO_KIND_LABELS } from "@/domain/media/photos";
import { useSetPhotosIncluded } from "@/hooks/documents/use-document-photos";
import { useJobPhotos } from "@/hooks/photos/use-job-photos";
import { layout, radius, spacing } from "@/theme/metrics";

const THUMBNAIL_SIZE = 92;

interface DocumentPhotosSectionProps {
  documentKey: DocumentKey;
  jobId: string;
  includedIds: readonly string[];
}

/** Chooses which of the job's photos a document prints. Renders nothing if the job has none. */
export function DocumentPhotosSection({
  documentKey,
  jobId,
  includedIds,
}: DocumentPhotosSectionProps) {
  const { data: photos = [] } = useJobPhotos(jobId);
  const setPhotosIncluded = useSetPhotosIncluded(documentKey);
  if (photos.length === 0) return null;

  const photoIds = photos.map(({ id }) => id);
  const areAllIncluded = photoIds.every((id) => includedIds.includes(id));
  return (
    <Section
      title="Photos on the PDF"
      action={{
        label: areAllIncluded ? "Include none" : "Include all",
        onPress: () => setPhotosIncluded.mutate({ photoIds, isIncluded: !areAllIncluded }),
      }}
    >
      <Card padded={false}>
        <FlatList
          horizontal
          data={photos}
          extraData={includedIds}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <PhotoCheckbox
              photo={item.data}
              checked={includedIds.includes(item.id)}
              onChange={(isIncluded) =>
                setPhotosIncluded.mutate({ photoIds: [item.id], isIncluded })
              }
            />
          )}
        />
      </Card>
    </Section>
  );
}

interface PhotoCheckboxProps {
  photo: PhotoData;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function PhotoCheckbox({ photo, checked, onChange }: PhotoCheckboxProps) {
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={formatPhotoLabel(photo)}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
    >
      <MediaImage remoteId={photo.remoteId} size="thumbnail" compact style={styles.thumbnail} />
      <Row gap="xs">
        <Icon
          name={checked ? "check-box" : "check-box-outline-blank"}
          size={22}
          color={checked ? "link" : "muted"}
        />
        <Text variant="captionStrong">{PHOTO_KIND_LABELS[photo.kind]}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: layout.cardGap, padding: layout.cardPadding },
  checkbox: { gap: spacing.sm },
  thumbnail: { minWidth: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.smallButton },
});
