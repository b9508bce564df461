import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { TimeEntry } from "@/domain/entities";
import { formatTimeTerms, getDefaultTimeTerms } from "@/domain/schedule/time-entries";
import { useSettings } from "@/hooks/settings/use-settings";
import { useStartTimer, useStopTimer } from "@/hooks/time/use-time-entries";

import { ElapsedTime } from "./elapsed-time";
import { TimeEntrySheet } from "./time-entry-sheet";

interface RunningTimerCardProps {
  timer: TimeEntry;
  caption: ReactNode;
}

export function RunningTimerCard({ timer, caption }: RunningTimerCardProps) {
  const [isEditing, setIsEditing] = useState(false);
  const stopTimer = useStopTimer();

  return (
    <Card>
      <Row>
        <Touchable
          accessibilityHint="Edits the timer"
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        >
          <SubtitleLine text={formatTimeTerms(timer.data)} />
          <ElapsedTime start={timer.data.start} variant="display" adjustsFontSizeToFit />
          {caption}
        </Touchable>
        <IconButton
          icon="stop"
          variant="round"
          tone="danger"
          accessibilityLabel="Stop timer"
          onPress={() => stopTimer.mutate(timer.id)}
        />
      </Row>
      {isEditing && <TimeEntrySheet entryId={timer.id} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

interface IdleTimerCardProps {
  jobId: string;
  caption: ReactNode;
}

export function IdleTimerCard({ jobId, caption }: IdleTimerCardProps) {
  const { data: settings } = useSettings();
  const startTimer = useStartTimer();

  return (
    <Card>
      <Row>
        <Column grow>
          <SubtitleLine
            text={settings ? formatTimeTerms(getDefaultTimeTerms(jobId, settings)) : "Timer"}
          />
          <Text variant="display" color="muted" tabular>
            0:00:00
          </Text>
          {caption}
        </Column>
        <IconButton
          icon="play-arrow"
          variant="round"
          tone="info"
          accessibilityLabel="Start timer"
          disabled={startTimer.isPending}
          onPress={() => startTimer.mutate(jobId)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
