import type { ReactNode } from "react";

import { ListGroup } from "@/components/shared/list-group";
import { PagedList } from "@/components/shared/paged-list";
import { Section } from "@/components/shared/section";
import type { TripFilter } from "@/database/repositories/expenses/mileage-log";
import { formatDate } from "@/domain/date-format";
import { useTrips } from "@/hooks/mileage/use-trips";
import { useToday } from "@/hooks/time/use-today";
import { groupBy } from "@/utils/collections";

import { TripRow } from "./trip-row";

interface TripListProps {
  filter: TripFilter;
  header: ReactNode;
  empty: ReactNode;
}

/** One card per day, latest first. */
export function TripList({ filter, header, empty }: TripListProps) {
  const today = useToday();
  const tripsQuery = useTrips(filter);
  const days = tripsQuery.data && [...groupBy(tripsQuery.data, ({ date }) => date)];

  return (
    <PagedList
      query={{ ...tripsQuery, data: days }}
      keyExtractor={([date]) => date}
      renderItem={([date, trips]) => (
        <Section title={formatDate(date, today)}>
          <ListGroup>
            {trips.map((trip) => (
              <TripRow key={trip.id} trip={trip} />
            ))}
          </ListGroup>
        </Section>
      )}
      header={header}
      empty={!tripsQuery.isPlaceholderData && empty}
    />
  );
}
