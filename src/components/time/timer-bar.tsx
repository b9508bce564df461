import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/shared/icon";
import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { TimeEntry } from "@/domain/entities";
import { formatTimeEntryTitle, formatTimerOverlap } from "@/domain/time-entries";
import { useRecord } from "@/hooks/database/use-record";
import { useRunningTimers, useStopTimer } from "@/hooks/time/use-time-entries";
import { layout, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { ElapsedTime } from "./elapsed-time";

/** One row per running timer, above the tabs. */
export function TimerBar() {
  const { tones } = useTheme();
  const { data: timers = [] } = useRunningTimers();

  return (
    <>
      {timers.length > 1 && (
        <View style={[styles.warning, { backgroundColor: tones.warning.tint }]}>
          <Text role="alert" variant="captionStrong" tone="warning">
            {formatTimerOverlap(timers.length)}
          </Text>
        </View>
      )}
      {timers.map((timer) => (
        <TimerBarRow key={timer.id} timer={timer} />
      ))}
    </>
  );
}

interface TimerBarRowProps {
  timer: TimeEntry;
}

function TimerBarRow({ timer }: TimerBarRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: job } = useRecord("job", timer.data.jobId);
  const stopTimer = useStopTimer();
  const title = formatTimeEntryTitle(timer.data, job?.data.title);

  function openTimer() {
    if (job && !job.deletedAt) {
      navigation.navigate("JobDetail", { jobId: job.id });
    } else {
      navigation.navigate("Time");
    }
  }

  return (
    <Row gap="none" style={[styles.row, { backgroundColor: colors.primary }]}>
      <Touchable
        accessibilityLabel={`Open timer: ${title}`}
        onPress={openTimer}
        style={styles.summary}
      >
        <Icon name="timer" size={20} color="onPrimary" />
        <ElapsedTime
          start={timer.data.start}
          variant="title"
          color="onPrimary"
          style={styles.digits}
        />
        <Text color="onPrimary" numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
      <IconButton
        icon="stop-circle"
        color="onPrimary"
        accessibilityLabel={`Stop timer: ${title}`}
        onPress={() => stopTimer.mutate(timer.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  row: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingLeft: layout.gutter,
  },
  digits: { flexShrink: 0 },
});
