import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";

export function NoStopsState() {
  const navigation = useNavigation();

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
