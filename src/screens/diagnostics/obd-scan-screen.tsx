import { ConnectionView } from "@/components/diagnostics/connection-view";
import { ScanResultView } from "@/components/diagnostics/scan-result-view";
import { QueryView } from "@/components/shared/query-view";
import { useRecord } from "@/hooks/database/use-record";
import { useScanController } from "@/hooks/diagnostics/use-scan-controller";
import { useScanJob } from "@/hooks/diagnostics/use-scans";
import type { RootScreenProps } from "@/navigation/types";

export function ObdScanScreen({ navigation, route }: RootScreenProps<"ObdScan">) {
  const target = route.params;
  const vehicleQuery = useRecord("vehicle", target.vehicleId);
  const { data: job } = useScanJob(target);
  const { state, controller } = useScanController(target);

  return (
    <QueryView query={vehicleQuery} screenTitle="OBD2 scan" notFoundTitle="Vehicle not found">
      {(vehicle) =>
        state.status === "complete" ? (
          <ScanResultView
            key={state.scan.id}
            state={state}
            vehicle={vehicle}
            job={job}
            onClearCodes={controller.clearCodes}
          />
        ) : (
          <ConnectionView
            state={state}
            vehicle={vehicle}
            controller={controller}
            onEnterCodes={() => navigation.replace("ScanEntry", target)}
          />
        )
      }
    </QueryView>
  );
}
