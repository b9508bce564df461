import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import { useConflicts } from "@/hooks/sync/use-conflicts";

import { ConflictRow } from "./conflict-row";

const MAX_ROW_COUNT = 4;

export function ConflictsSection() {
  const navigation = useNavigation();
  const { data: conflicts = [] } = useConflicts("unreviewed");
  if (conflicts.length === 0) return null;

  return (
    <Section
      title="Changed on two devices"
      action={{
        label: "See all",
        onPress: () => navigation.navigate("Conflicts", { filter: "unreviewed" }),
      }}
    >
      <ListGroup>
        {conflicts.slice(0, MAX_ROW_COUNT).map((conflict) => (
          <ConflictRow key={conflict.id} conflict={conflict} />
        ))}
      </ListGroup>
    </Section>
  );
}
