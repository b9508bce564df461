import { View } from "react-native";

import { Icon } from "./icon";

/** Marks a record whose latest change has not reached the server. */
export function UnsyncedMark() {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel="Not synced yet">
      <Icon name="cloud-upload" size={16} color="muted" />
    </View>
  );
}
