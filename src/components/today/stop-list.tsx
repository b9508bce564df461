import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import type { JobListItem } from "@/database/repositories/jobs";
import { findCurrentStop } from "@/domain/jobs";

import { StopCard } from "./stop-card";

interface StopListProps {
  stops: JobListItem[];
}

export function StopList({ stops }: StopListProps) {
  const navigation = useNavigation();
  const currentStop = findCurrentStop(stops);

  if (stops.length === 0) {
    return (
      <EmptyState
        icon="event-available"
        title="No jobs today"
        message="Today's stops line up here in order."
      >
        <Button
          label="Schedule a job"
          icon="add"
          onPress={() => navigation.navigate("JobForm", {})}
        />
      </EmptyState>
    );
  }

  return stops.map((job, index) => (
    <StopCard key={job.id} job={job} stopNumber={index + 1} isCurrent={job === currentStop} />
  ));
}
