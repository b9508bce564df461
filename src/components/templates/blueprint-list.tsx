import { useNavigation } from "@react-navigation/native";

import { getServiceIcon } from "@/components/maintenance/service-presentation";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { ListRow } from "@/components/shared/list-row";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { formatBlueprintPrice, formatBlueprintSummary } from "@/domain/jobs/blueprints";
import { STARTER_BLUEPRINT_IDS } from "@/domain/jobs/starter-blueprints";
import { useAddStarterBlueprints, useBlueprints } from "@/hooks/templates/use-blueprints";

import { StarterBlueprintsOffer } from "./starter-blueprints-offer";

interface BlueprintListProps {
  search: string;
  onClearSearch: () => void;
}

export function BlueprintList({ search, onClearSearch }: BlueprintListProps) {
  const navigation = useNavigation();
  const blueprintsQuery = useBlueprints(search);
  const addStarters = useAddStarterBlueprints();

  return (
    <PagedList
      grouped
      query={blueprintsQuery}
      header={Boolean(blueprintsQuery.data?.length) && <StarterBlueprintsOffer />}
      renderItem={({ id, data, syncState }) => (
        <ListRow
          icon={getServiceIcon(data.title)}
          title={data.title}
          subtitle={formatBlueprintSummary(data)}
          value={formatBlueprintPrice(data)}
          unsynced={syncState !== "synced"}
          onPress={() => navigation.navigate("BlueprintDetail", { blueprintId: id })}
        />
      )}
      empty={
        search ? (
          <NoMatchState
            title="No blueprints match"
            message="Try part of the service name."
            onClearSearch={onClearSearch}
          />
        ) : (
          <EmptyState
            icon="checklist"
            title="Set up a service once"
            message="A blueprint fills in a job's tasks, notes and price. The starter set uses your hourly rate."
          >
            <Button
              label={`Add ${STARTER_BLUEPRINT_IDS.length} common services`}
              icon="library-add"
              loading={addStarters.isPending}
              onPress={() => addStarters.mutate()}
            />
          </EmptyState>
        )
      }
    />
  );
}
