import type { SheetAction } from "./action-sheet";
import { IconButton } from "./icon-button";
import { MenuButton } from "./menu-button";

interface RecordMenuProps {
  /** The record's name, as the title of the menu. */
  title: string;
  editLabel: string;
  onEdit: () => void;
  actions: readonly (SheetAction | false)[];
}

/** The header actions of a detail screen: an edit button, and a menu of the other `actions`. */
export function RecordMenu({ title, editLabel, onEdit, actions }: RecordMenuProps) {
  return (
    <>
      <IconButton icon="edit" accessibilityLabel={editLabel} onPress={onEdit} />
      <MenuButton title={title} actions={actions} />
    </>
  );
}
