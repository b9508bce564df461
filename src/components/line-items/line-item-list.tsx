import { StyleSheet, View } from "react-native";

import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Row } from "@/components/shared/row";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import {
  calculateLineMarginPercent,
  formatLineItemDetail,
  groupLinesByVehicle,
  type LineGroup,
} from "@/domain/billing/line-items";
import { formatPercent } from "@/domain/decimal";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type { LineItem, VehicleSnapshot } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import type { TextColor } from "@/theme/colors";
import { layout } from "@/theme/metrics";
import { joinDetails } from "@/utils/text";

interface LineItemListProps {
  lineItems: readonly LineItem[];
  /** With two or more, the lines are grouped by vehicle. */
  vehicles?: readonly VehicleSnapshot[];
  /** Must stay false on any screen that is handed to a client. */
  showsMargin?: boolean;
  onLinePress?: (index: number) => void;
}

interface GroupHeadingProps {
  group: LineGroup;
}

function GroupHeading({ group: { vehicle, subtotalCents } }: GroupHeadingProps) {
  const title = vehicle
    ? joinDetails([
        formatUnitNumber(vehicle.unitNumber) ?? vehicle.plate,
        formatVehicleName(vehicle),
      ])
    : "General";

  return (
    <View accessible accessibilityRole="header" style={styles.heading}>
      <SplitRow
        trailing={
          <Text variant="captionStrong" color="muted" tabular>
            {formatMoney(subtotalCents)}
          </Text>
        }
      >
        <Row gap="sm">
          <Icon name={vehicle ? "directions-car" : "list-alt"} size={18} color="muted" />
          <Text variant="captionStrong" color="muted">
            {title}
          </Text>
        </Row>
      </SplitRow>
    </View>
  );
}

function getMarginCaption(line: LineItem): { text: string; color: TextColor } | undefined {
  if (line.unitPriceCents === 0) return { text: "No charge", color: "warning" };
  const marginPercent = calculateLineMarginPercent(line);
  if (marginPercent === null) return undefined;
  return {
    text: `${formatPercent(marginPercent)} margin`,
    color: line.unitCostCents > line.unitPriceCents ? "danger" : "success",
  };
}

export function LineItemList({
  lineItems,
  vehicles = [],
  showsMargin = false,
  onLinePress,
}: LineItemListProps) {
  const groups = groupLinesByVehicle(lineItems, vehicles);
  const showsHeadings = groups.some(({ vehicle }) => vehicle !== undefined);
  if (groups.length === 0) return null;

  return (
    <Column gap="sm">
      {groups.map((group) => (
        <ListGroup key={group.vehicle?.vehicleId ?? "general"}>
          {showsHeadings && <GroupHeading group={group} />}
          {group.entries.map(({ line, index }) => {
            const caption = showsMargin ? getMarginCaption(line) : undefined;
            return (
              <ListRow
                key={index}
                title={line.description}
                subtitle={formatLineItemDetail(line)}
                value={formatMoney(calculateLineTotalCents(line))}
                valueCaption={caption?.text}
                valueCaptionColor={caption?.color}
                onPress={onLinePress && (() => onLinePress(index))}
              />
            );
          })}
        </ListGroup>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: layout.cardPadding, paddingVertical: layout.cardGap },
});
