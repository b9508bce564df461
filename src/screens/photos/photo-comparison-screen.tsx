import { ViewerScreen } from "@/components/media/viewer-screen";
import { ComparisonPane } from "@/components/photos/comparison-pane";
import { QueryView } from "@/components/shared/query-view";
import { useJobPhotos } from "@/hooks/photos/use-job-photos";
import type { RootScreenProps } from "@/navigation/types";

export function PhotoComparisonScreen({ route }: RootScreenProps<"PhotoComparison">) {
  const photosQuery = useJobPhotos(route.params.jobId);

  return (
    <QueryView query={photosQuery} screenTitle="Before and after">
      {(photos) => (
        <ViewerScreen title="Before and after">
          <ComparisonPane kind="before" jobPhotos={photos} />
          <ComparisonPane kind="after" jobPhotos={photos} />
        </ViewerScreen>
      )}
    </QueryView>
  );
}
