import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { Button } from "@/components/shared/button";
import { HeaderHeading } from "@/components/shared/header-heading";
import { QueryView } from "@/components/shared/query-view";
import { RecordMenu } from "@/components/shared/record-menu";
import { Screen } from "@/components/shared/screen";
import { Text } from "@/components/shared/text";
import { BlueprintContent } from "@/components/templates/blueprint-content";
import type { Blueprint } from "@/domain/entities";
import { formatBlueprintPrice, formatBlueprintSummary } from "@/domain/jobs/blueprints";
import { useRecord } from "@/hooks/database/use-record";
import { useDuplicateBlueprint } from "@/hooks/templates/use-blueprints";
import type { RootScreenProps } from "@/navigation/types";

export function BlueprintDetailScreen({ navigation, route }: RootScreenProps<"BlueprintDetail">) {
  const { blueprintId } = route.params;
  const blueprintQuery = useRecord("blueprint", blueprintId);
  const duplicateBlueprint = useDuplicateBlueprint();
  const deleteAction = useDeleteAction({
    entity: "blueprint",
    id: blueprintId,
    noun: "Blueprint",
    description: "Jobs that started from it keep their tasks and prices.",
  });

  function showCopy({ id }: Blueprint) {
    navigation.replace("BlueprintDetail", { blueprintId: id });
  }

  return (
    <QueryView query={blueprintQuery} screenTitle="Blueprint" notFoundTitle="Blueprint not found">
      {({ data }) => (
        <Screen
          title="Blueprint"
          actions={
            <RecordMenu
              title={data.title}
              editLabel="Edit blueprint"
              onEdit={() => navigation.navigate("BlueprintForm", { blueprintId })}
              actions={[
                {
                  label: "Duplicate",
                  icon: "content-copy",
                  onPress: () => duplicateBlueprint.mutate(blueprintId, { onSuccess: showCopy }),
                },
                deleteAction,
              ]}
            />
          }
          headerContent={
            <HeaderHeading
              title={data.title}
              subtitle={formatBlueprintSummary(data)}
              trailing={<Text variant="heading">{formatBlueprintPrice(data)}</Text>}
            />
          }
          footer={
            <Button
              label="Start a job"
              icon="add"
              onPress={() => navigation.navigate("JobForm", { blueprintId })}
            />
          }
        >
          <ConflictBanner recordId={blueprintId} />
          <BlueprintContent blueprint={data} />
        </Screen>
      )}
    </QueryView>
  );
}
