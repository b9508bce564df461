import type { ReactNode } from "react";

import { useIsLargeText } from "@/theme/use-is-large-text";

import { Column } from "./column";
import { Row } from "./row";
import { SplitRow } from "./split-row";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";

interface HeaderHeadingProps {
  title: string;
  subtitle?: string;
  plate?: string;
  /** A second muted line, such as a VIN. */
  detail?: string;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderHeading({
  title,
  subtitle,
  plate,
  detail,
  badge,
  trailing,
}: HeaderHeadingProps) {
  const isLargeText = useIsLargeText();
  const subtitleLines = (
    <>
      <SubtitleLine text={subtitle} plate={plate} />
      <SubtitleLine text={detail} />
    </>
  );

  return (
    <Column gap="xs">
      <Row gap="md">
        <Column grow gap="xs">
          <SplitRow trailing={badge}>
            <Text accessibilityRole="header" variant="heading" numberOfLines={3}>
              {title}
            </Text>
          </SplitRow>
          {!isLargeText && subtitleLines}
        </Column>
        {trailing}
      </Row>
      {isLargeText && subtitleLines}
    </Column>
  );
}
