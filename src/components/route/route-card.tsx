import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { filterOpenStops } from "@/domain/schedule/stops";
import { layout } from "@/theme/metrics";
import { formatCount } from "@/utils/text";

import { RouteMap } from "./route-map";

interface RouteCardProps {
  stops: readonly Stop[];
}

export function RouteCard({ stops }: RouteCardProps) {
  const navigation = useNavigation();
  const openCount = filterOpenStops(stops).length;
  const unstartedCount = stops.filter(({ status }) => status === "scheduled").length;
  const summary = openCount > 0 ? `${formatCount(openCount, "stop")} left` : "All done for today";

  return (
    <Card padded={false} gap="none">
      <RouteMap stops={stops} style={styles.map} />
      <Row gap="none" wrap>
        <Touchable
          accessibilityLabel={`View route, ${summary}`}
          feedback="highlight"
          onPress={() => navigation.navigate("Route", {})}
          style={styles.summary}
        >
          <Text variant="caption" color="muted">
            {summary}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Touchable>
        {unstartedCount > 1 && (
          <Button
            label="Build route"
            icon="alt-route"
            variant="link"
            size="small"
            onPress={() => navigation.navigate("Route", { buildsOnOpen: true })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  summary: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
  },
});
