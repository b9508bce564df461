import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { RecordCard } from "@/components/shared/record-card";
import { Section } from "@/components/shared/section";
import { formatShortDate } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { describeTroubleCode } from "@/domain/obd/code-descriptions";
import { useLatestScan } from "@/hooks/diagnostics/use-scans";
import { formatCount, joinDetails } from "@/utils/text";

import { getScanTone } from "./scan-presentation";

interface TroubleCodesSectionProps {
  vehicleId: string;
  today: LocalDate;
}

/** A vehicle's active codes: the stored codes of its latest scan. */
export function TroubleCodesSection({ vehicleId, today }: TroubleCodesSectionProps) {
  const navigation = useNavigation();
  const { data: scan } = useLatestScan({ vehicleId });
  if (scan === undefined) return null;

  if (scan === null) {
    return (
      <Section
        title="Trouble codes"
        action={{
          label: "Enter codes",
          onPress: () => navigation.navigate("ScanEntry", { vehicleId }),
        }}
      >
        <ListGroup>
          <ListRow
            icon="bluetooth"
            iconTone="neutral"
            title="Not scanned yet"
            subtitle="Tap Scan OBD2 to read its codes."
          />
        </ListGroup>
      </Section>
    );
  }

  const { at, codes, pendingCodes = [] } = scan.data;
  const scanDate = toLocalDate(at);
  const dateLabel = scanDate === today ? "today" : formatShortDate(scanDate, today);
  const openScan = () => navigation.navigate("ScanDetail", { scanId: scan.id });

  return (
    <Section
      title="Trouble codes"
      action={{ label: "Scans", onPress: () => navigation.navigate("ScanHistory", { vehicleId }) }}
    >
      {codes.map((code) => (
        <RecordCard
          key={code}
          tone="danger"
          title={code}
          subtitle={joinDetails([describeTroubleCode(code).summary, `scanned ${dateLabel}`])}
          onPress={openScan}
        />
      ))}
      {codes.length === 0 && (
        <RecordCard
          tone={getScanTone(scan.data)}
          title="No active codes"
          subtitle={joinDetails([
            `Scanned ${dateLabel}`,
            pendingCodes.length > 0 && formatCount(pendingCodes.length, "pending code"),
          ])}
          onPress={openScan}
        />
      )}
    </Section>
  );
}
