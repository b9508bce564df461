import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/metrics";

import type { IconName } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action calls `onClose` first, so the action can open another sheet. */
export function ActionSheet({ visible, title, onClose, actions }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            chevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -layout.cardPadding },
});
