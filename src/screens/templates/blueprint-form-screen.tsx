import { QueryView } from "@/components/shared/query-view";
import { BlueprintForm } from "@/components/templates/blueprint-form";
import { useRecord } from "@/hooks/database/use-record";
import { useSettings } from "@/hooks/settings/use-settings";
import type { RootScreenProps } from "@/navigation/types";

export function BlueprintFormScreen({ navigation, route }: RootScreenProps<"BlueprintForm">) {
  const { blueprintId } = route.params;
  const settingsQuery = useSettings();
  const blueprintQuery = useRecord("blueprint", blueprintId);
  const title = blueprintId ? "Edit blueprint" : "New blueprint";

  return (
    <QueryView query={settingsQuery} screenTitle={title}>
      {(settings) =>
        blueprintId ? (
          <QueryView query={blueprintQuery} screenTitle={title} notFoundTitle="Blueprint not found">
            {(blueprint) => (
              <BlueprintForm
                title={title}
                blueprint={blueprint}
                settings={settings}
                onSaved={() => navigation.goBack()}
              />
            )}
          </QueryView>
        ) : (
          <BlueprintForm
            title={title}
            settings={settings}
            onSaved={({ id }) => navigation.replace("BlueprintDetail", { blueprintId: id })}
          />
        )
      }
    </QueryView>
  );
}
