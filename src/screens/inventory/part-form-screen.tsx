import { PartForm } from "@/components/inventory/part-form";
import { QueryView } from "@/components/shared/query-view";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function PartFormScreen({ navigation, route }: RootScreenProps<"PartForm">) {
  const { partId, draft } = route.params;
  const partQuery = useRecord("part", partId);

  if (!partId) {
    return (
      <PartForm
        draft={draft}
        onSaved={({ id }) => navigation.replace("PartDetail", { partId: id })}
      />
    );
  }

  return (
    <QueryView query={partQuery} screenTitle="Edit part" notFoundTitle="Part not found">
      {(part) => <PartForm part={part} onSaved={() => navigation.goBack()} />}
    </QueryView>
  );
}
