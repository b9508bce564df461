import { useNavigation } from "@react-navigation/native";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { FieldFrame } from "@/components/shared/form/field-frame";
import type { FieldProps } from "@/components/shared/form/field-props";
import { registerPendingValue } from "@/components/shared/form/pending-values";
import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { CaptureTarget, ImageProfile } from "@/domain/media/media";
import { usePhotoCapture } from "@/hooks/media/use-photo-capture";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { CameraPermissionBanner } from "./camera-permission-banner";
import { MediaImage } from "./media-image";
import { PhotoSourceButtons } from "./photo-source-buttons";

interface PhotoFieldProps<TValues extends FieldValues, TParsed> extends FieldProps<
  TValues,
  TParsed
> {
  profile?: ImageProfile;
  /** Where the photo goes if Android restarts the app while the picker is open. */
  target?: CaptureTarget;
}

/** One optional image. The field's value is its media id, or "". */
export function PhotoField<TValues extends FieldValues, TParsed>({
  control,
  name,
  label,
  hint,
  profile,
  target,
}: PhotoFieldProps<TValues, TParsed>) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { capturePhotos, isCapturing, isCameraDenied } = usePhotoCapture();
  const remoteId: string = field.value;
  const subject = label.toLowerCase();

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Card gap="md" style={[styles.box, { borderColor: colors.inputBorder }]}>
        {remoteId ? (
          <Row>
            <Touchable
              accessibilityLabel={`View ${subject}`}
              onPress={() => navigation.navigate("ImageViewer", { remoteId, title: label })}
              style={styles.preview}
            >
              <MediaImage
                remoteId={remoteId}
                size={profile === "logo" ? "full" : "thumbnail"}
                accessibilityLabel={label}
                compact
                style={styles.image}
              />
              <Column grow>
                <Text variant="bodyStrong">{label} attached</Text>
                <Text variant="caption" color="muted">
                  Tap to view
                </Text>
              </Column>
            </Touchable>
            <IconButton
              icon="delete"
              color="muted"
              accessibilityLabel={`Remove ${subject}`}
              onPress={() => field.onChange("")}
            />
          </Row>
        ) : (
          <PhotoSourceButtons
            subject={subject}
            disabled={isCapturing}
            onSelect={(source) =>
              registerPendingValue(
                control,
                capturePhotos({ source, profile, target, attachImage: field.onChange }),
              )
            }
          />
        )}
      </Card>
      {isCameraDenied && <CameraPermissionBanner />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.input },
  preview: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  image: { width: 64, height: 64, borderRadius: radius.smallButton },
});
