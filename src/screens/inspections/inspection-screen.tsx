import { InspectionView } from "@/components/inspections/inspection-view";
import { QueryView } from "@/components/shared/query-view";
import { useInspection } from "@/hooks/inspections/use-inspections";
import type { RootScreenProps } from "@/navigation/types";

export function InspectionScreen({ route }: RootScreenProps<"Inspection">) {
  const inspectionQuery = useInspection(route.params);

  return (
    <QueryView
      query={inspectionQuery}
      screenTitle="Inspection"
      notFoundTitle="Inspection not found"
    >
      {(detail) => <InspectionView detail={detail} />}
    </QueryView>
  );
}
