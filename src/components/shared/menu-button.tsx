import { type ComponentProps, useState } from "react";

import { ActionSheet, type SheetAction } from "./action-sheet";
import { IconButton } from "./icon-button";

interface MenuButtonProps extends Partial<Omit<ComponentProps<typeof IconButton>, "onPress">> {
  /** The title of the menu. */
  title: string;
  /** `false` entries are omitted. */
  actions: readonly (SheetAction | false)[];
}

/** An IconButton that opens an ActionSheet. */
export function MenuButton({
  title,
  actions,
  icon = "more-vert",
  accessibilityLabel = "More actions",
  ...buttonProps
}: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        {...buttonProps}
        icon={icon}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions.filter((action) => action !== false)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
