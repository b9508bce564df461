import { useState } from "react";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { DiagnosticScanData } from "@/domain/entities";
import { CODE_STATUSES, getCodeStatuses, listScanCodes } from "@/domain/obd/scans";
import { useLatestScan } from "@/hooks/diagnostics/use-scans";
import { useToday } from "@/hooks/time/use-today";

import { CodeCard } from "./code-card";
import { CodeSheet } from "./code-sheet";
import { CODE_STATUS_PRESENTATIONS } from "./scan-presentation";

interface CodeSectionsProps {
  scan: DiagnosticScanData;
}

/** Lists each code once, under its first status. */
export function CodeSections({ scan }: CodeSectionsProps) {
  const today = useToday();
  const { data: previousScan } = useLatestScan({ vehicleId: scan.vehicleId, before: scan.at });
  const [selectedCode, setSelectedCode] = useState<string>();
  const codes = listScanCodes(scan);

  if (codes.length === 0) {
    const hasIncompleteMonitor = scan.readinessMonitors?.some(({ ready }) => !ready);
    return (
      <ListGroup>
        <ListRow
          icon="check-circle"
          iconTone="success"
          title="No trouble codes"
          subtitle={
            hasIncompleteMonitor
              ? "Some self-tests haven't run, so a code may still return."
              : "Nothing is stored in the vehicle."
          }
        />
      </ListGroup>
    );
  }

  return (
    <>
      {CODE_STATUSES.map((status) => {
        const sectionCodes = codes.filter((code) => getCodeStatuses(scan, code)[0] === status);
        if (sectionCodes.length === 0) return null;
        return (
          <Section key={status} title={CODE_STATUS_PRESENTATIONS[status].title}>
            {sectionCodes.map((code) => (
              <CodeCard
                key={code}
                code={code}
                scan={scan}
                previousScan={previousScan?.data}
                today={today}
                onPress={() => setSelectedCode(code)}
              />
            ))}
          </Section>
        );
      })}
      {selectedCode !== undefined && (
        <CodeSheet code={selectedCode} scan={scan} onClose={() => setSelectedCode(undefined)} />
      )}
    </>
  );
}
