import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { useLatestScan } from "@/hooks/diagnostics/use-scans";
import { useToday } from "@/hooks/time/use-today";

import { ScanCard } from "./scan-card";

interface JobScanSectionProps {
  jobId: string;
  vehicleId: string;
  /** False once the job is closed: a saved scan is still shown. */
  canScan?: boolean;
}

/** The latest scan of one vehicle on a job. */
export function JobScanSection({ jobId, vehicleId, canScan = true }: JobScanSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: scan } = useLatestScan({ vehicleId, jobId });
  const startScan = () => navigation.navigate("ObdScan", { vehicleId, jobId });

  if (scan) {
    return (
      <Section
        title="Trouble codes"
        action={canScan ? { label: "Scan again", onPress: startScan } : undefined}
      >
        <ScanCard scan={scan} today={today} />
      </Section>
    );
  }
  if (!canScan) return null;
  return (
    <Section title="Trouble codes">
      <ListGroup>
        <ListRow
          icon="bluetooth"
          title="Scan OBD2"
          subtitle="Each code becomes a task."
          onPress={startScan}
        />
      </ListGroup>
    </Section>
  );
}
