import { useState } from "react";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { ListRow } from "@/components/shared/list-row";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { formatIntervals } from "@/domain/maintenance/service-format";
import { useRecord } from "@/hooks/database/use-record";
import {
  useAddStarterTemplates,
  useMaintenanceTemplates,
} from "@/hooks/maintenance/use-maintenance-templates";

import { MaintenanceTemplateSheet } from "./maintenance-template-sheet";
import { getServiceIcon } from "./service-presentation";
import { ADD_STARTERS_LABEL, StarterTemplatesOffer } from "./starter-templates-offer";

interface MaintenanceTemplateListProps {
  search: string;
  onClearSearch: () => void;
}

export function MaintenanceTemplateList({ search, onClearSearch }: MaintenanceTemplateListProps) {
  const templatesQuery = useMaintenanceTemplates(search);
  const addStarters = useAddStarterTemplates();
  const [editedId, setEditedId] = useState<string>();
  const { data: editedTemplate } = useRecord("maintenanceTemplate", editedId);
  const closeSheet = () => setEditedId(undefined);

  return (
    <>
      <PagedList
        grouped
        query={templatesQuery}
        header={Boolean(templatesQuery.data?.length) && <StarterTemplatesOffer />}
        renderItem={({ id, data, syncState }) => (
          <ListRow
            icon={getServiceIcon(data.service)}
            title={data.name}
            subtitle={formatIntervals(data)}
            unsynced={syncState !== "synced"}
            onPress={() => setEditedId(id)}
          />
        )}
        empty={
          search ? (
            <NoMatchState
              title="No templates match"
              message="Try part of the service name."
              onClearSearch={onClearSearch}
            />
          ) : (
            <EmptyState
              icon="event-repeat"
              title="Know what's due, and when"
              message="A template repeats a service by miles or days. Start with typical intervals."
            >
              <Button
                label={ADD_STARTERS_LABEL}
                icon="library-add"
                loading={addStarters.isPending}
                onPress={() => addStarters.mutate()}
              />
            </EmptyState>
          )
        }
      />
      {editedTemplate && (
        <MaintenanceTemplateSheet
          template={editedTemplate}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
