import type { ReactNode } from "react";

import type { Tone } from "@/theme/colors";

import { Card } from "./card";
import { Column } from "./column";
import { Icon } from "./icon";
import { Row } from "./row";
import { SplitRow } from "./split-row";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";
import { UnsyncedMark } from "./unsynced-mark";

interface RecordCardProps {
  tone?: Tone;
  title: string;
  subtitle?: string;
  plate?: string;
  value?: string;
  /** "figure" for an amount, "bodyStrong" for a time or date. */
  valueVariant?: "figure" | "bodyStrong";
  badge?: ReactNode;
  leading?: ReactNode;
  unsynced?: boolean;
  onPress: () => void;
  /** Replaces the label that the card takes from its text. */
  accessibilityLabel?: string;
  /** An IconButton beside the summary. */
  action?: ReactNode;
  /** Buttons under the summary. */
  footer?: ReactNode;
}

/** One job, invoice or quote in a list. */
export function RecordCard({
  title,
  subtitle,
  plate,
  value,
  valueVariant = "figure",
  badge,
  leading,
  unsynced = false,
  ...cardProps
}: RecordCardProps) {
  return (
    <Card {...cardProps}>
      <Row gap="md">
        {leading}
        <Column grow gap={badge ? "xs" : "none"}>
          <SplitRow trailing={value ? <Text variant={valueVariant}>{value}</Text> : null}>
            <Row gap="xs">
              <Text variant="title" numberOfLines={2}>
                {title}
              </Text>
              {unsynced && <UnsyncedMark />}
            </Row>
          </SplitRow>
          <SplitRow trailing={badge}>
            <SubtitleLine text={subtitle} plate={plate} numberOfLines={3} />
          </SplitRow>
        </Column>
        {!value && !badge && <Icon name="chevron-right" size={20} color="muted" />}
      </Row>
    </Card>
  );
}
