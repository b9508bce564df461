import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/metrics";

import { Card } from "./card";
import { Row } from "./row";
import { Skeleton } from "./skeleton";

const ROW_COUNT = 4;

export function SkeletonList() {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} gap="md">
          <Row justify="space-between">
            <Skeleton width="45%" height={18} />
            <Skeleton width="20%" height={18} />
          </Row>
          <Skeleton width="65%" height={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: layout.cardGap },
});
