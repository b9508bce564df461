import { JOB_STATUS_TONES } from "@/components/jobs/job-status-badge";
import { useOpenVisit } from "@/components/schedule/use-open-visit";
import { getVisitSummary } from "@/components/schedule/visit-summary";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { MenuButton } from "@/components/shared/menu-button";
import { NumberMarker } from "@/components/shared/number-marker";
import { RecordCard } from "@/components/shared/record-card";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { formatTime } from "@/domain/date-format";

import { useStopActions } from "./use-stop-actions";

interface StopCardProps {
  stop: Stop;
  /** The current stop shows its plate and its actions. The others have the actions in a menu. */
  isCurrent: boolean;
  hasTimeConflict: boolean;
}

export function StopCard({ stop, isCurrent, hasTimeConflict }: StopCardProps) {
  const openVisit = useOpenVisit();
  const actions = useStopActions(stop);
  const { subtitle, plate } = getVisitSummary(stop);
  const tone = JOB_STATUS_TONES[stop.status];

  const buttons = (
    <ButtonRow>
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="neutral"
          size="small"
          onPress={onPress}
        />
      ))}
      <Button
        label={stop.jobId ? "Open job" : "Open appointment"}
        size="small"
        onPress={() => openVisit(stop)}
      />
    </ButtonRow>
  );
  const menuButton = actions.length > 0 && (
    <MenuButton
      color="muted"
      accessibilityLabel={`Actions for stop ${stop.stopNumber}`}
      title={stop.title}
      actions={actions}
    />
  );

  return (
    <RecordCard
      tone={tone}
      title={stop.title}
      subtitle={hasTimeConflict ? stop.client?.data.name : subtitle}
      value={formatTime(stop.start)}
      valueVariant="bodyStrong"
      badge={hasTimeConflict && <Badge label="Booked earlier" tone="warning" />}
      leading={<NumberMarker value={stop.stopNumber} tone={tone} />}
      unsynced={stop.syncState !== "synced"}
      onPress={() => openVisit(stop)}
      {...(isCurrent ? { plate, footer: buttons } : { action: menuButton })}
    />
  );
}
