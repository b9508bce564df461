import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ActivityBar } from "@/components/shared/activity-bar";
import { Text } from "@/components/shared/text";
import type { TimeEntry } from "@/domain/entities";
import { formatTimeEntryTitle, formatTimerOverlap } from "@/domain/schedule/time-entries";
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
    <ActivityBar
      icon="timer"
      figure={<ElapsedTime start={timer.data.start} variant="title" color="onPrimary" />}
      title={title}
      openLabel="Open timer"
      onOpen={openTimer}
      stopLabel="Stop timer"
      onStop={() => stopTimer.mutate(timer.id)}
    />
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
});
