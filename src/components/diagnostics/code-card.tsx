import { Badge } from "@/components/shared/badge";
import { Card } from "@/components/shared/card";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import { formatShortDate, formatTime } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { DiagnosticScanData } from "@/domain/entities";
import { describeTroubleCode } from "@/domain/obd/code-descriptions";
import { formatFreezeFrameSummary } from "@/domain/obd/freeze-frame";
import { getCodeStatuses, listScanCodes } from "@/domain/obd/scans";
import { joinDetails } from "@/utils/text";

import { CODE_STATUS_PRESENTATIONS } from "./scan-presentation";

/** "Sep 14", or the time of a scan made today. */
function formatScanLabel({ at }: DiagnosticScanData, today: LocalDate): string {
  const date = toLocalDate(at);
  return date === today ? formatTime(at) : formatShortDate(date, today);
}

interface CodeCardProps {
  code: string;
  scan: DiagnosticScanData;
  previousScan?: DiagnosticScanData;
  today: LocalDate;
  onPress: () => void;
}

export function CodeCard({ code, scan, previousScan, today, onPress }: CodeCardProps) {
  const [status, ...otherStatuses] = getCodeStatuses(scan, code);
  const { tone, badgeLabel } = CODE_STATUS_PRESENTATIONS[status];
  const isNew = previousScan && !listScanCodes(previousScan).includes(code);
  const previousLabel = previousScan && formatScanLabel(previousScan, today);
  const comparison = previousLabel && `${isNew ? "Not" : "Seen"} in the ${previousLabel} scan`;
  const conditions =
    scan.freezeFrame?.troubleCode === code && formatFreezeFrameSummary(scan.freezeFrame);
  const caption = joinDetails([
    conditions || comparison,
    otherStatuses.length > 0 && `Also ${otherStatuses.join(" and ")}`,
  ]);

  return (
    <Card tone={tone} gap="xs" onPress={onPress}>
      <SplitRow
        trailing={<Badge label={isNew && status === "pending" ? "New" : badgeLabel} tone={tone} />}
      >
        <Text variant="heading">{code}</Text>
      </SplitRow>
      <Text variant="bodyStrong">{describeTroubleCode(code).summary}</Text>
      {caption !== "" && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}
