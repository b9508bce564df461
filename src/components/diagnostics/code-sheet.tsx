import { Badge } from "@/components/shared/badge";
import { Banner } from "@/components/shared/banner";
import { Column } from "@/components/shared/column";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { Row } from "@/components/shared/row";
import { Section } from "@/components/shared/section";
import { Sheet } from "@/components/shared/sheet";
import { Text } from "@/components/shared/text";
import type { DiagnosticScanData } from "@/domain/entities";
import { describeTroubleCode } from "@/domain/obd/code-descriptions";
import { formatFreezeFrameReadings } from "@/domain/obd/freeze-frame";
import { getCodeStatuses } from "@/domain/obd/scans";

import { NumberedSteps } from "./numbered-steps";
import { CODE_STATUS_PRESENTATIONS } from "./scan-presentation";

interface CodeSheetProps {
  code: string;
  scan: DiagnosticScanData;
  onClose: () => void;
}

export function CodeSheet({ code, scan, onClose }: CodeSheetProps) {
  const { summary, system, isManufacturerSpecific, checks } = describeTroubleCode(code);
  const statuses = getCodeStatuses(scan, code).map((status) => CODE_STATUS_PRESENTATIONS[status]);
  const readings =
    scan.freezeFrame?.troubleCode === code ? formatFreezeFrameReadings(scan.freezeFrame) : [];

  return (
    <Sheet visible title={code} onClose={onClose}>
      <Column gap="sm">
        <Text variant="title">{summary}</Text>
        <Row wrap gap="sm">
          {statuses.map(({ title, tone }) => (
            <Badge key={title} label={title} tone={tone} />
          ))}
          <Badge label={system} tone="info" />
        </Row>
        <Text color="muted">{statuses.at(0)?.explanation}</Text>
      </Column>
      {checks.length > 0 ? (
        <Section title="What to check">
          <NumberedSteps steps={checks} />
        </Section>
      ) : (
        <Banner
          tone="info"
          message={
            isManufacturerSpecific
              ? "This code means something different on each make. Look it up in the service manual."
              : "This is a less common code. Look it up in the service manual."
          }
        />
      )}
      {readings.length > 0 && (
        <Section title="Freeze frame: when it set">
          {readings.map(({ pid, label, text }) => (
            <KeyValueRow key={pid} label={label} value={text} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
