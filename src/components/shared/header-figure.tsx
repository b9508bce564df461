import type { ReactNode } from "react";
import { View } from "react-native";

import { SplitRow } from "./split-row";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";

interface HeaderFigureProps {
  label?: string;
  value: string;
  caption?: string;
  badge?: ReactNode;
}

/** A screen's most important number. It shrinks to stay on one line. */
export function HeaderFigure({ label, value, caption, badge }: HeaderFigureProps) {
  return (
    <View>
      <SplitRow trailing={badge}>
        <SubtitleLine text={label} />
      </SplitRow>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <SubtitleLine text={caption} />
    </View>
  );
}
