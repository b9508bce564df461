import { useState } from "react";

import { RateRow } from "@/components/mileage/rate-row";
import { RateSheet } from "@/components/mileage/rate-sheet";
import { ListGroup } from "@/components/shared/list-group";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { getYear, type LocalDate } from "@/domain/dates";
import { listRateHistory } from "@/domain/expenses/mileage-rates";
import { useOwnerRates, useRatePeriod } from "@/hooks/mileage/use-mileage-rates";
import { useToday } from "@/hooks/time/use-today";

export function MileageRatesScreen() {
  const currentYear = getYear(useToday());
  const ratesQuery = useOwnerRates();
  const [editedDate, setEditedDate] = useState<LocalDate>();
  const editedPeriod = useRatePeriod(editedDate);

  return (
    <Screen title="Mileage rates">
      <QueryView query={ratesQuery}>
        {(ownerRates) => (
          <Section title="Per business mile">
            <ListGroup>
              {listRateHistory(currentYear, ownerRates).map((period) => (
                <RateRow
                  key={period.startDate}
                  period={period}
                  onPress={() => setEditedDate(period.startDate)}
                />
              ))}
            </ListGroup>
            <Text variant="caption" color="muted">
              Each trip uses the rate on the day it started. The rate already covers fuel and
              repairs. Parking and tolls are deductible on top.
            </Text>
          </Section>
        )}
      </QueryView>
      {editedPeriod && <RateSheet period={editedPeriod} onClose={() => setEditedDate(undefined)} />}
    </Screen>
  );
}
