import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { JOB_STATUS_TONES } from "@/components/jobs/job-status-badge";
import { Badge } from "@/components/shared/badge";
import { Column } from "@/components/shared/column";
import { MoveButtons } from "@/components/shared/move-buttons";
import { NumberMarker } from "@/components/shared/number-marker";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { formatTime } from "@/domain/date-format";
import { isJobDone } from "@/domain/jobs/jobs";
import { layout, spacing } from "@/theme/metrics";
import { joinDetails } from "@/utils/text";

interface RouteStopRowProps {
  stop: Stop;
  stopCount: number;
  /** A stop that precedes `stop` although it is booked later. */
  conflictingStop?: Stop;
  onMove: (offset: -1 | 1) => void;
}

function formatAddressProblem({ address, coordinates, isAddressUnknown }: Stop) {
  if (coordinates) return undefined;
  if (!address) return "No address";
  return isAddressUnknown ? "Address not found" : "Not on the map yet";
}

export function RouteStopRow({ stop, stopCount, conflictingStop, onMove }: RouteStopRowProps) {
  const navigation = useNavigation();
  const { id, title, stopNumber, status, address } = stop;
  const time = isJobDone(status) ? "Done" : formatTime(stop.start);
  const addressProblem = formatAddressProblem(stop);

  function editStop() {
    if (stop.kind === "job") navigation.navigate("JobForm", { jobId: id });
    else navigation.navigate("AppointmentForm", { appointmentId: id });
  }

  return (
    <Row gap="none" style={styles.row}>
      <Touchable feedback="highlight" onPress={editStop} style={styles.content}>
        <NumberMarker value={stopNumber} tone={JOB_STATUS_TONES[status]} />
        <Column grow gap="xs" align="flex-start">
          <Column>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {joinDetails([time, address.split(",")[0]])}
            </Text>
          </Column>
          {conflictingStop && (
            <Badge label={`Booked before stop ${conflictingStop.stopNumber}`} tone="warning" />
          )}
          {addressProblem && <Badge label={addressProblem} tone="neutral" />}
        </Column>
      </Touchable>
      <MoveButtons
        itemName={title}
        isFirst={stopNumber === 1}
        isLast={stopNumber === stopCount}
        onMove={onMove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: layout.cardPadding,
    paddingVertical: spacing.md,
  },
});
