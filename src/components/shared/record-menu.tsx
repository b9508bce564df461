import { useState } from "react";

import { ActionSheet, type SheetAction } from "./action-sheet";
import { IconButton } from "./icon-button";

interface RecordMenuProps {
  /** The record's name, as the title of the menu. */
  title: string;
  editLabel: string;
  onEdit: () => void;
  actions: readonly SheetAction[];
}

/** The header actions of a detail screen: an edit button, and a menu of the other `actions`. */
export function RecordMenu({ title, editLabel, onEdit, actions }: RecordMenuProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="edit" accessibilityLabel={editLabel} onPress={onEdit} />
      <IconButton
        icon="more-vert"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
