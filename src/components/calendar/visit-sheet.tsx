import { useNavigation } from "@react-navigation/native";

import { getVisitSummary } from "@/components/schedule/visit-summary";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Column } from "@/components/shared/column";
import { DetailLine } from "@/components/shared/detail-line";
import { Row } from "@/components/shared/row";
import { Sheet } from "@/components/shared/sheet";
import { UnsyncedMark } from "@/components/shared/unsynced-mark";
import type { VisitListItem } from "@/database/repositories/schedule/visits";
import { formatDateTimeInterval } from "@/domain/schedule/calendar";
import { useToday } from "@/hooks/time/use-today";

import { OverlapBanner } from "./overlap-banner";
import { getVisitBadge } from "./visit-badge";

interface VisitSheetProps {
  visit: VisitListItem;
  onReschedule: () => void;
  onClose: () => void;
}

export function VisitSheet({ visit, onReschedule, onClose }: VisitSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { id, kind, jobId } = visit;

  function openJob(linkedJobId: string) {
    onClose();
    navigation.navigate("JobDetail", { jobId: linkedJobId });
  }

  function openAppointment() {
    onClose();
    navigation.navigate("AppointmentForm", { appointmentId: id });
  }

  const buttons = (
    <ButtonRow>
      <Button label="Reschedule" variant="tinted" onPress={onReschedule} />
      {kind === "appointment" && (
        <Button label="Edit" variant={jobId ? "tinted" : "primary"} onPress={openAppointment} />
      )}
      {jobId !== undefined && <Button label="Open job" onPress={() => openJob(jobId)} />}
    </ButtonRow>
  );

  return (
    <Sheet visible title={visit.title} onClose={onClose} footer={buttons}>
      <Column gap="md">
        <Row gap="sm">
          <Badge {...getVisitBadge(visit)} />
          {visit.syncState !== "synced" && <UnsyncedMark />}
        </Row>
        <DetailLine icon="schedule" label="Time" value={formatDateTimeInterval(visit, today)} />
        <DetailLine icon="person" label="Client" value={getVisitSummary(visit).subtitle} />
        <DetailLine icon="place" label="Address" value={visit.address} />
        <OverlapBanner interval={visit} visitId={id} />
      </Column>
    </Sheet>
  );
}
