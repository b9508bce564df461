import { useNavigation } from "@react-navigation/native";

import { RecordCard } from "@/components/shared/record-card";
import { formatDateTime } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import type { DiagnosticScan } from "@/domain/entities";
import { listScanCodes } from "@/domain/obd/scans";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import { getScanOriginLabel, getScanTone } from "./scan-presentation";

interface ScanCardProps {
  scan: DiagnosticScan;
  today: LocalDate;
}

export function ScanCard({ scan: { id, data, syncState }, today }: ScanCardProps) {
  const navigation = useNavigation();

  return (
    <RecordCard
      tone={getScanTone(data)}
      title={listScanCodes(data).join(", ") || "No codes"}
      subtitle={joinDetails([
        formatDateTime(data.at, today),
        getScanOriginLabel(data) ?? formatOdometer(data.odometer ?? 0),
      ])}
      unsynced={syncState !== "synced"}
      onPress={() => navigation.navigate("ScanDetail", { scanId: id })}
    />
  );
}
