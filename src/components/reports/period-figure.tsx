import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/shared/column";
import { PeriodStepper, type PeriodStepperProps } from "@/components/shared/period-stepper";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { formatMoney } from "@/domain/money";
import { spacing } from "@/theme/metrics";
import { formatFigure } from "@/utils/text";

interface PeriodFigureProps extends Omit<PeriodStepperProps, "maxDate"> {
  label: string;
  /** Undefined while it loads. */
  amountCents: number | undefined;
  badge?: ReactNode;
  onPress?: () => void;
}

/** A report's header figure, with arrows that step through periods up to today's. */
export function PeriodFigure({ amountCents, badge, onPress, ...stepperProps }: PeriodFigureProps) {
  const figure = (
    <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
      {formatFigure(amountCents, formatMoney)}
    </Text>
  );

  return (
    <Column style={styles.container}>
      <PeriodStepper {...stepperProps} maxDate={stepperProps.today} />
      <Row wrap gap="sm" justify="space-between">
        {onPress ? (
          <Touchable accessibilityHint="Lists the records behind this amount" onPress={onPress}>
            {figure}
          </Touchable>
        ) : (
          figure
        )}
        {badge}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
});
