import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/shared/column";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { formatDateTime } from "@/domain/date-format";
import type { PhotoData } from "@/domain/entities";
import { useToday } from "@/hooks/time/use-today";
import { layout } from "@/theme/metrics";

import { PhotoKindBadge } from "./photo-kind-badge";

interface PhotoCaptionProps {
  photo: PhotoData;
  stepper: ReactNode;
}

export function PhotoCaption({ photo, stepper }: PhotoCaptionProps) {
  const today = useToday();
  return (
    <Column>
      <Row justify="space-between" wrap style={styles.summary}>
        <Row>
          <PhotoKindBadge kind={photo.kind} />
          <Text variant="caption" color="muted">
            {formatDateTime(photo.takenAt, today)}
          </Text>
        </Row>
        {stepper}
      </Row>
      <Text color={photo.caption ? "text" : "muted"} numberOfLines={3}>
        {photo.caption ?? "No caption"}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: layout.touchTarget, alignContent: "center" },
});
