import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";

interface PhotoStepperProps {
  /** Names the photos for a screen reader: "photo", "before photo". */
  subject: string;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** A pager's position, with buttons that do what a swipe does. */
export function PhotoStepper({ subject, index, photoCount, onIndexChange }: PhotoStepperProps) {
  if (photoCount < 2) return null;
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${subject}`}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text variant="control" tabular>
        {index + 1} of {photoCount}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${subject}`}
        disabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}
