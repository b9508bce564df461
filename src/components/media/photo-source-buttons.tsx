import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import type { PhotoSource } from "@/hooks/media/use-photo-capture";

interface PhotoSourceButtonsProps {
  /** Names the photo for a screen reader: "receipt", "before". */
  subject: string;
  disabled: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({ subject, disabled, onSelect }: PhotoSourceButtonsProps) {
  return (
    <ButtonRow>
      <Button
        label="Camera"
        accessibilityLabel={`Take ${subject} photo with camera`}
        icon="photo-camera"
        variant="tinted"
        size="small"
        disabled={disabled}
        onPress={() => onSelect("camera")}
      />
      <Button
        label="Library"
        accessibilityLabel={`Choose ${subject} photo from library`}
        icon="photo-library"
        variant="neutral"
        size="small"
        disabled={disabled}
        onPress={() => onSelect("library")}
      />
    </ButtonRow>
  );
}
