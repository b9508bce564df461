import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/metrics";

import { Card } from "./card";
import { Divider } from "./divider";
import { useIsInsideSheet } from "./sheet";

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two direct children. */
export function ListGroup({ children }: ListGroupProps) {
  const isInsideSheet = useIsInsideSheet();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  const content = rows.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider inset />}
      {row}
    </Fragment>
  ));

  return isInsideSheet ? (
    <View style={styles.sheetGroup}>{content}</View>
  ) : (
    <Card padded={false} gap="none">
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A sheet has the card's color, so the rows' text aligns with the sheet's title instead.
  sheetGroup: { marginHorizontal: -layout.cardPadding },
});
