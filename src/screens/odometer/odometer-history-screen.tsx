import { useState } from "react";

import { OdometerEntrySheet } from "@/components/odometer/odometer-entry-sheet";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { HeaderFigure } from "@/components/shared/header-figure";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { formatFullDate } from "@/domain/date-format";
import {
  exceedsNextReading,
  formatOdometerOrigin,
  type OdometerEntry,
} from "@/domain/vehicles/odometer";
import { formatMiles, formatVehicleName } from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";
import { useOdometerHistory } from "@/hooks/odometer/use-odometer-history";
import type { RootScreenProps } from "@/navigation/types";
import { joinDetails } from "@/utils/text";

export function OdometerHistoryScreen({ route }: RootScreenProps<"OdometerHistory">) {
  const { vehicleId } = route.params;
  const { data: vehicle } = useRecord("vehicle", vehicleId);
  const historyQuery = useOdometerHistory(vehicleId);
  const history = historyQuery.data ?? [];
  const currentEntry = history.at(0);
  const [selection, setSelection] = useState<{ entry?: OdometerEntry }>();
  const selectedEntry = history.find(({ id }) => id === selection?.entry?.id) ?? selection?.entry;

  function renderEntry(entry: OdometerEntry, index: number) {
    const isOutOfSequence = exceedsNextReading(history, index);
    const note = isOutOfSequence ? "Above the next reading" : formatOdometerOrigin(entry);
    return (
      <ListRow
        key={entry.id}
        title={formatMiles(entry.odometer)}
        subtitle={joinDetails([formatFullDate(entry.date), note])}
        trailing={isOutOfSequence ? <Badge label="Check" tone="warning" /> : undefined}
        onPress={() => setSelection({ entry })}
      />
    );
  }

  return (
    <Screen
      title="Odometer"
      headerContent={
        vehicle &&
        currentEntry && (
          <HeaderFigure
            label={formatVehicleName(vehicle.data)}
            value={formatMiles(currentEntry.odometer)}
            caption={`As of ${formatFullDate(currentEntry.date)}`}
          />
        )
      }
      footer={<Button label="Add reading" icon="add" onPress={() => setSelection({})} />}
    >
      <QueryView query={historyQuery}>
        {(entries) =>
          entries.length > 0 ? (
            <Section title="Readings">
              <ExpandableListGroup items={entries} renderItem={renderEntry} />
            </Section>
          ) : (
            <EmptyState
              icon="speed"
              title="No readings yet"
              message="Add one to see which services are due by mileage."
            />
          )
        }
      </QueryView>
      {selection && (
        <OdometerEntrySheet
          vehicleId={vehicleId}
          entry={selectedEntry}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}
