import { IconButton } from "./icon-button";
import { Row } from "./row";

export interface MoveButtonsProps {
  /** Names the item for a screen reader. */
  itemName: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

/** Reorders a row. Unlike dragging, buttons work with gloves and with a screen reader. */
export function MoveButtons({ itemName, isFirst, isLast, onMove }: MoveButtonsProps) {
  return (
    <Row gap="none">
      <IconButton
        icon="arrow-upward"
        color="link"
        accessibilityLabel={`Move ${itemName} up`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        color="link"
        accessibilityLabel={`Move ${itemName} down`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
